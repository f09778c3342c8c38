import { routes } from '@bpc/protocol';
import { useRequest } from './useRequest';

/** Whether the app is open to this person. It is `unknown` only just after signing in, and being offline shuts nobody out. */
export function usePlanGate(): 'open' | 'shut' | 'unknown' {
  const { data, isFetched } = useRequest(routes.getMe, undefined, { keep: true, staleTime: Infinity });
  if (!data && !isFetched) return 'unknown';
  return data?.organisation.subscriptionStatus === 'cancelled' ? 'shut' : 'open';
}
