import type { HttpService } from '@Services/HttpService';

import type { FakeConnectivity } from './fakeConnectivity';
import { limitConcurrency } from './limitConcurrency';

/** Returns a Response, or a value to send as JSON, or a promise of either. */
type RouteHandler = (url: URL, request: Request) => unknown;

export interface FakeHttp extends HttpService {
  requests: Request[];
  stubRoute: (pathname: string, handler: RouteHandler) => void;
  getRequestUrls: (pathname: string) => URL[];
}

export function createUnavailableResponse(): Response {
  return new Response(null, { status: 503 });
}

/** A route without a stub responds with status 503. */
export function createFakeHttp(connectivity: FakeConnectivity): FakeHttp {
  const requests: Request[] = [];
  const handlers = new Map<string, RouteHandler>();
  return {
    baseUrl: 'https://api.test',
    requests,
    stubRoute: (pathname, handler) => void handlers.set(pathname, handler),
    getRequestUrls: (pathname) =>
      requests.map(({ url }) => new URL(url)).filter((url) => url.pathname === pathname),
    fetch: limitConcurrency(async (request) => {
      requests.push(request);
      if (!connectivity.isOnline()) throw new TypeError('Network request failed');
      const url = new URL(request.url);
      const handler = handlers.get(url.pathname);
      const result = handler ? await handler(url, request) : createUnavailableResponse();
      return result instanceof Response ? result : new Response(JSON.stringify(result));
    }),
  };
}
