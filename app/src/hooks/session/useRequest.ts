import type { Route, RouteAnswer, RouteInput } from '@bpc/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import type { Arguments } from '@/api/transport';
import { useApi } from './useWorkspace';

interface RequestOptions<Answer, Part> {
  /** The caller is redrawn only when this part of the answer changes. */
  select?: (answer: Answer) => Part;
  enabled?: boolean;
  /** Saves the answer on the device, for starting offline. */
  keep?: boolean;
  staleTime?: number;
  gcTime?: number;
  refetchInterval?: number;
}

/** A route's answer, cached under `keyOf(route, input)` and fetched again after each reconnection. */
export function useRequest<R extends Route, Part = RouteAnswer<R>>(
  route: R,
  input?: RouteInput<R>,
  { keep = false, ...options }: RequestOptions<RouteAnswer<R>, Part> = {},
): UseQueryResult<Part> {
  const api = useApi();
  return useQuery({
    queryKey: keyOf(route, input),
    queryFn: () => api.call(route, ...([input] as Arguments<R>)),
    meta: { keep },
    ...options,
  });
}
