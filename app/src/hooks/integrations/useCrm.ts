import { type CrmStatus, type Integration, type List, routes } from '@bpc/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRequest } from '../session/useRequest';

export type Crm = Integration & { crm: CrmStatus };

export const isCrm = (integration: Integration): integration is Crm => integration.crm !== undefined;

export function useCrm(id: string | undefined): { found?: Crm; request: UseQueryResult<List<Integration>> } {
  const request = useRequest(routes.listIntegrations);
  return { request, found: request.data?.items.filter(isCrm).find((item) => item.id === id) };
}
