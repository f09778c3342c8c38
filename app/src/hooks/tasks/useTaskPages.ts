import { type List, routes, type SeenTask, type TaskList } from '@bpc/protocol';
import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { taskListKey } from '@/sync/tasks';
import { useApi } from '../session/useWorkspace';

export type TaskPages = InfiniteData<List<SeenTask>>;

/** Each once: a task that moves between two fetches can be on two pages. */
export const tasksOf = ({ pages }: TaskPages): SeenTask[] => [
  ...new Map(pages.flatMap(({ items }) => items).map((task) => [task.id, task])).values(),
];

/** One list of tasks, a page at a time, kept for starting offline. */
export function useTaskPages(view: TaskList): UseInfiniteQueryResult<SeenTask[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: taskListKey(view),
    queryFn: ({ pageParam }) => api.call(routes.listTasks, { query: { view, after: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: ({ items, more }) => (more ? items.at(-1)?.position : undefined),
    select: tasksOf,
    meta: { keep: true },
  });
}
