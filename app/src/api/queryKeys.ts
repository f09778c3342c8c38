import type { Route, RouteInput } from '@bpc/protocol';

/** A request's key in the query cache. Without the input, it matches every request to the route. */
export function keyOf<R extends Route>(route: R, input?: Partial<RouteInput<R>>): unknown[] {
  return input ? [route.path, input] : [route.path];
}
