import { routes } from '@bpc/protocol';
import { useQuery } from '@tanstack/react-query';
import { isPassing } from '@/api/failure';
import { peopleQuery } from '@/sync/people';
import { useRequest } from './useRequest';
import { useApi } from './useWorkspace';

const askAgainMs = 5000;

/**
 * Whether the app is open to this person. It is `unknown` only just after signing in, until the plan is known and
 * there are names to show. Being offline shuts nobody out.
 */
export function usePlanGate(): 'open' | 'shut' | 'unknown' {
  const me = useRequest(routes.getMe, undefined, { keep: true, staleTime: Infinity });
  const people = useQuery({
    ...peopleQuery(useApi()),
    refetchInterval: ({ state }) => !state.data && isPassing(state.error) && askAgainMs,
    select: () => true,
  });
  if (me.data?.organisation.subscriptionStatus === 'cancelled') return 'shut';
  return [me, people].every(({ data, isFetched }) => data ?? isFetched) ? 'open' : 'unknown';
}
