import openApi from '../server/openapi.json';

const operationsByPath: Record<string, Record<string, { operationId: string }>> = openApi.paths;

const ROUTES = Object.entries(operationsByPath).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { operationId }]) => ({
    method,
    pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    endpointName: operationId.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase()),
  })),
);

/** Finds the request's operation in openapi.json. As on the server, the first matching route wins. */
export function matchRoute(method: string, url: string): { endpointName: string; pathParams: Record<string, string> } {
  const route = ROUTES.find((candidate) => candidate.method === method && candidate.pattern.test(url));
  if (!route) {
    throw new Error(`openapi.json has no route for ${method.toUpperCase()} ${url}`);
  }
  return { endpointName: route.endpointName, pathParams: { ...route.pattern.exec(url)?.groups } };
}
