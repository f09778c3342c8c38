import { routes, type SeenTask } from '@bpc/protocol';
import { useRequest } from '../session/useRequest';

/** The unfinished tasks about a contact that I may see. */
export function useContactTasks(id: string | null | undefined): SeenTask[] {
  const options = { enabled: Boolean(id), staleTime: 0 };
  return useRequest(routes.listContactTasks, { params: { id: id ?? '' } }, options).data?.items ?? [];
}
