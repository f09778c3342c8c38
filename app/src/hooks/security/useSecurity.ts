import { type AccountSecurity, routes } from '@bpc/protocol';
import { useRequest } from '@/hooks/session/useRequest';

export function useSecurity(): AccountSecurity | undefined {
  return useRequest(routes.getSecurity).data;
}
