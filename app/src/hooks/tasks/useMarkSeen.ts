import { routes, type SeenTask } from '@bpc/protocol';
import { useEffect, useState } from 'react';
import { useOffline } from '../session/useOffline';
import { useApi } from '../session/useWorkspace';
import { useInView } from '../shell/useInView';
import { useTaskSummary } from './useTaskSummary';

function useCanMark(): boolean {
  const offline = useOffline();
  return useInView() && !offline;
}

/** While I look at "Assigned to me", its tasks count as seen. Gives those that were new, which stay marked meanwhile. */
export function useMarkListSeen(assigned: SeenTask[] | undefined): string[] {
  const api = useApi();
  const { newestAt: upTo } = useTaskSummary();
  const canMark = useCanMark() && assigned !== undefined;
  const [newIds, setNewIds] = useState<string[]>([]);
  const arrivals = assigned?.flatMap(({ id, unseen }) => (unseen && !newIds.includes(id) ? id : [])) ?? [];
  if (arrivals.length > 0) setNewIds([...newIds, ...arrivals]);
  useEffect(() => {
    // After a failure the badge stays, and the next look tries again.
    if (canMark && upTo) api.call(routes.markTasksSeen, { body: { upTo } }).catch(() => {});
  }, [api, canMark, upTo]);
  return newIds;
}

export function useMarkTaskSeen({ id, unseen }: SeenTask): void {
  const api = useApi();
  const isDue = useCanMark() && unseen;
  useEffect(() => {
    if (isDue) api.call(routes.markTaskSeen, { params: { id } }).catch(() => {});
  }, [api, isDue, id]);
}
