import { type NewTask, routes, type TaskChanges } from '@bpc/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { refetchTasks } from '@/sync/tasks';
import { useApi } from '../session/useWorkspace';

interface TaskActions {
  create: (task: NewTask) => Promise<void>;
  change: (id: string, changes: TaskChanges) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

/** Each resolves once the lists show its effect. */
export function useTaskActions(): TaskActions {
  const api = useApi();
  const queries = useQueryClient();
  const change: TaskActions['change'] = async (id, body) => {
    await api.call(routes.updateTask, { params: { id }, body });
    await refetchTasks(queries);
  };
  return {
    change,
    async create(body) {
      const made = await api.call(routes.createTask, { body });
      const { title, assigneeId, dueDate } = body;
      // A try whose answer was lost has made the task already, and the form may have changed since.
      const isAsWanted = made.title === title && made.assigneeId === assigneeId && made.dueDate === dueDate;
      await (isAsWanted ? refetchTasks(queries) : change(made.id, { title, assigneeId, dueDate }));
    },
    async remove(id) {
      await api.call(routes.deleteTask, { params: { id } });
      await refetchTasks(queries);
    },
  };
}
