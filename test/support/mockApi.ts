import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export interface MockRequest {
  body: unknown;
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
}

type Responder = (request: MockRequest) => unknown;

/** A method and a path without its query, such as `POST /orders/order-1/accept`. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

class FailedResponse {
  constructor(
    readonly status: number | null,
    readonly body?: object,
  ) {}
}

const responders = new Map<string, Responder>();

/** Requests that had no `mockApi` route. Each one fails the test. */
export const unexpectedRequests: string[] = [];

/** A response for `mockApi`: the server does not answer. */
export const NO_CONNECTION = new FailedResponse(null);

/** A response for `mockApi`: the server answers with its error body. */
export function buildErrorResponse(
  status: number,
  code: string,
  extras: { fields?: { field: string; code: string }[]; details?: object } = {},
) {
  return new FailedResponse(status, { code, message: code, ...extras });
}

/**
 * Answers a route with a body, a failure, or a function that returns one, possibly in a promise.
 * A later call replaces the answer. Returns a Jest mock that is called with each `MockRequest`.
 */
export function mockApi(route: Route, response: Responder | object | string | null = null) {
  const responder = jest.fn((request: MockRequest): unknown =>
    typeof response === 'function' ? response(request) : response,
  );
  responders.set(route, responder);
  return responder;
}

export function resetMockApi() {
  responders.clear();
  unexpectedRequests.length = 0;
}

/** An axios adapter, so that the client's own interceptors run in tests. */
export async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const route = `${config.method?.toUpperCase()} ${config.url}`;
  const responder = responders.get(route);
  if (!responder) {
    unexpectedRequests.push(route);
    throw new AxiosError(`No mockApi() call for ${route}`, AxiosError.ERR_NETWORK, config);
  }

  const result = await responder({
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    params: config.params ?? {},
    headers: config.headers.toJSON(),
  });
  const response = { data: result, status: 200, statusText: '', headers: {}, config };
  if (!(result instanceof FailedResponse)) {
    return response;
  }
  if (result.status === null) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  const errorResponse = { ...response, status: result.status, data: result.body };
  throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, errorResponse);
}
