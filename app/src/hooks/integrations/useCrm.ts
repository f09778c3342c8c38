import { type CrmStatus, type Integration, routes } from '@bpc/protocol';
import { describeFailure } from '@/api/describeFailure';
import { useRequest } from '../session/useRequest';

export type Crm = Integration & { crm: CrmStatus };

interface CrmAnswer {
  found?: Crm;
  loading: boolean;
  failure?: string;
  retry: () => void;
}

export const isCrm = (integration: Integration): integration is Crm => integration.crm !== undefined;

export function useCrm(id: string | undefined): CrmAnswer {
  const { data, error, isFetching, refetch } = useRequest(routes.listIntegrations);
  return {
    found: data?.items.filter(isCrm).find((item) => item.id === id),
    loading: isFetching,
    failure: error ? describeFailure(error) : undefined,
    retry: () => void refetch(),
  };
}
