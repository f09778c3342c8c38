import { routes, type SeenTask, type TaskList } from '@bpc/protocol';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { taskListKey } from '@/sync/tasks';
import { itemsOf, type Pages, usePages } from '../session/usePages';
import { useApi } from '../session/useWorkspace';

/** Each once: a task that moves between two fetches can be on two pages. */
const tasksOf = (pages: Pages<SeenTask>): SeenTask[] => [
  ...new Map(itemsOf(pages).map((task) => [task.id, task])).values(),
];

/** One list of tasks, a page at a time, kept for starting offline. */
export function useTaskPages(view: TaskList): UseInfiniteQueryResult<SeenTask[]> {
  const api = useApi();
  return usePages(
    taskListKey(view),
    (after) => api.call(routes.listTasks, { query: { view, after } }),
    ({ position }) => position,
    tasksOf,
  );
}
