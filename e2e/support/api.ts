import { fillPath, type Route, type RouteAnswer, type RouteInput } from '@bpc/protocol';
import type { APIRequestContext } from '@playwright/test';

/** Makes one of the protocol's requests, and throws unless it succeeds. */
export type ApiCaller = <R extends Route>(route: R, input?: RouteInput<R>) => Promise<RouteAnswer<R>>;

export function apiCaller(http: APIRequestContext, accessToken?: string): ApiCaller {
  return async (route, input) => {
    const { params, query, body } = (input ?? {}) as { params?: object; query?: Record<string, string>; body?: object };
    const response = await http.fetch(fillPath(route, params), {
      method: route.method,
      params: query,
      data: body,
      headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
      failOnStatusCode: true,
      // A kept-alive connection does not survive a restart of the server.
      maxRetries: 1,
    });
    return route.response && response.json();
  };
}
