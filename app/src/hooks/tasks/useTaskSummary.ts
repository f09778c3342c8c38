import { routes, type TaskSummary } from '@bpc/protocol';
import { useRequest } from '../session/useRequest';

/** The newly assigned tasks that I have not seen. */
export function useTaskSummary(): TaskSummary {
  const { data } = useRequest(routes.summariseTasks, undefined, { keep: true, staleTime: Infinity });
  return data ?? { unseen: 0, newestAt: null };
}
