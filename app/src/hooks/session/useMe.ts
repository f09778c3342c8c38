import { type Me, routes } from '@bpc/protocol';
import { useRequest } from './useRequest';

/** Undefined only until the first answer after signing in. */
export function useMe(): Me | undefined {
  return useRequest(routes.getMe, undefined, { keep: true, staleTime: Infinity }).data;
}
