import type { Organisation } from '@bpc/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { applyOrganisation } from '@/sync/organisation';

/** Shows the server's answer to a change, without waiting for the event that follows it. */
export function useApplyOrganisation(): (organisation: Organisation) => void {
  const queries = useQueryClient();
  return (organisation) => applyOrganisation(queries, organisation);
}
