"""SQL building blocks that several features share."""
