import { AxiosError } from 'axios';

class Failure {
  constructor(details) {
    Object.assign(this, details);
  }
}

/** A response with the API's error body. */
export function createErrorResponse(status, code, details) {
  return new Failure({ status, data: { code, message: code, ...details } });
}

export const NETWORK_FAILURE = new Failure({ code: AxiosError.ERR_NETWORK });
export const TIMEOUT_FAILURE = new Failure({ code: AxiosError.ECONNABORTED });

function matchRoute(route, { method, url }) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  return pattern.exec(`${method} ${url}`);
}

function toRequest({ method, url, params = {}, data, headers }) {
  const body = typeof data === 'string' ? JSON.parse(data) : data;
  return { method: method.toUpperCase(), url, params, body, headers };
}

/**
 * A scripted API behind an axios adapter. A route such as `POST /deals/:id` maps to a response, or
 * to a function of `{params, pathParams, body, headers}` that returns one or a promise of one. An
 * undefined response is a 204, and a request that matches no route gets a 404.
 */
export function createFakeServer(initialRoutes) {
  const routes = { ...initialRoutes };
  const requests = [];

  function respond(request) {
    const exactRoute = `${request.method} ${request.url}`;
    const route =
      exactRoute in routes
        ? exactRoute
        : Object.keys(routes).find((key) => matchRoute(key, request));
    if (!route) {
      return createErrorResponse(404, 'not_found');
    }
    const pathParams = { ...matchRoute(route, request).groups };
    return typeof routes[route] === 'function'
      ? routes[route]({ ...request, pathParams })
      : routes[route];
  }

  const server = {
    isReachable: true,
    setRoutes: (changedRoutes) => void Object.assign(routes, changedRoutes),
    getRequests: (route) => requests.filter((request) => matchRoute(route, request)),

    async adapter(config) {
      let result = NETWORK_FAILURE;
      if (server.isReachable) {
        requests.push(toRequest(config));
        result = await respond(requests.at(-1));
      }
      if (result instanceof Failure) {
        const response = result.status && { status: result.status, data: result.data, config };
        throw new AxiosError('scripted failure', result.code, config, null, response);
      }
      return { status: result === undefined ? 204 : 200, data: JSON.stringify(result), config };
    },
  };
  return server;
}
