import type { Tasks } from '../../tasks';
import type { Events } from './events';
import { deleteOfMessages } from './store';

/** Only a room's own webhook hears of its tasks, as of its messages. The organisation's hears of none. */
export function followTasks(events: Events, tasks: Tasks): void {
  tasks.news.changed.listen(async (tx, { how, task }) => {
    const { id, conversationId } = task;
    if (!conversationId) return;
    // Filed under the task's id, so that a deleted task's title is neither kept nor sent late.
    const content = how === 'deleted' ? { data: { id, conversationId } } : { data: task, messageId: id };
    await events.tellRooms(tx, [{ type: `task.${how}`, conversationId, ...content }]);
    if (how === 'deleted') await deleteOfMessages(tx, [id]);
  });
}
