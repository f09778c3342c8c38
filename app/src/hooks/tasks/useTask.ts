import { routes, type SeenTask } from '@bpc/protocol';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { isRefusedAs } from '@/api/failure';
import { keyOf } from '@/api/queryKeys';
import { itemsOf, type Pages } from '../session/usePages';
import { useRequest } from '../session/useRequest';

interface OneTask {
  task: SeenTask | undefined;
  gone: boolean;
  request: UseQueryResult<SeenTask>;
}

/** One task. Its row in a list stands in for it at first, and offline. */
export function useTask(id: string): OneTask {
  const lists = useQueryClient().getQueriesData<Pages<SeenTask>>({ queryKey: keyOf(routes.listTasks) });
  const request = useRequest(routes.getTask, { params: { id } }, { gcTime: 0 });
  const gone = isRefusedAs(request.error, 'not_found', 'invalid');
  const [listed] = lists
    .flatMap(([, pages]) => (pages ? itemsOf(pages).filter((task) => task.id === id) : []))
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
  return { request, gone, task: gone ? undefined : (request.data ?? listed) };
}
