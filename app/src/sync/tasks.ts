import { routes, type TaskList } from '@bpc/protocol';
import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import type { SyncEngine } from './engine';

const aboutTasks: QueryFilters = { predicate: ({ queryKey }) => /\/tasks\b/.test(String(queryKey[0])) };

export const taskListKey = (view: TaskList): unknown[] => keyOf(routes.listTasks, { query: { view } });

export async function refetchTasks(client: QueryClient, filters = aboutTasks): Promise<void> {
  await client.cancelQueries(filters);
  await client.invalidateQueries(filters);
}

/** Keeps tasks current. Other people's cost a request only where they are shown. */
export function followTasks(client: QueryClient, { link, userId }: SyncEngine): void {
  link.on('task:updated', ({ id, assigneeId, creatorId, conversationId }) => {
    if (assigneeId === userId || creatorId === userId) return void refetchTasks(client);
    const keys = [keyOf(routes.getTask, { params: { id } }), keyOf(routes.listContactTasks)];
    if (conversationId) keys.push(taskListKey('room'));
    for (const queryKey of keys) void refetchTasks(client, { queryKey });
  });
  link.on('tasks:changed', () => void refetchTasks(client));
  link.on('conversation:added', () => void refetchTasks(client, { queryKey: taskListKey('room') }));
  link.on('conversation:removed', () => {
    // A list that is not on screen would keep the room's tasks on the device.
    client.removeQueries({ ...aboutTasks, type: 'inactive' });
    void refetchTasks(client);
  });
}
