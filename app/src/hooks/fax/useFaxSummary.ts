import { type FaxSummary, routes } from '@bpc/protocol';
import { useRequest } from '../session/useRequest';

export function useFaxSummary(): FaxSummary {
  const { data } = useRequest(routes.summariseFaxes, undefined, { keep: true, staleTime: Infinity });
  return data ?? { unseen: 0, any: false };
}
