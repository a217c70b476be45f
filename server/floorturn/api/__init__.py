"""The HTTP layer around the features: the route list, error mapping, middleware and the web build."""
