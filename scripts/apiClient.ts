import { fillPath, type Route, type RouteAnswer, type RouteInput } from '@bpc/protocol';

/** Makes one of the protocol's requests, and throws unless it succeeds. */
export type Call = <R extends Route>(route: R, input?: Partial<RouteInput<R>>) => Promise<RouteAnswer<R>>;

export function apiClient(url: string, accessToken: () => string | undefined = () => undefined): Call {
  return async <R extends Route>(route: R, input = {}) => {
    const { params, query, body } = input as { params?: object; query?: Record<string, string>; body?: object };
    const token = accessToken();
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}${fillPath(route, params)}?${new URLSearchParams(query).toString()}`, {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${route.method} ${route.path} answered ${text}`);
    return (route.response ? JSON.parse(text) : undefined) as RouteAnswer<R>;
  };
}
