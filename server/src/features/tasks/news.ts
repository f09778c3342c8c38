import type { Task, TaskCard, TaskStatus } from '@bpc/protocol';
import type { Transaction } from '../../platform/database/database';
import { channels, type Realtime } from '../../platform/realtime/realtime';
import { Signal } from '../../platform/signal';
import { conversationChannel, type Messaging } from '../messaging';
import { toTask } from './rows';
import type { TaskRow } from './tables';

interface TaskChange {
  how: 'created' | 'updated' | 'deleted';
  task: Task;
}

const openings: Record<TaskStatus, string> = { open: 'Task', in_progress: 'Task in progress', done: 'Task done' };

/** A task's card, with its words for previews, search and push. */
export function cardOf({ id, title, assigneeId, dueDate, status }: Task): { card: TaskCard; body: string } {
  const task = { title, assigneeId, dueDate, status };
  return { card: { type: 'task_card', taskId: id, task }, body: `${openings[status]}: ${title}` };
}

function audienceOf({ conversationId, creatorId, assigneeId }: Task): string[] {
  if (conversationId) return [conversationChannel(conversationId)];
  return [creatorId, assigneeId ?? creatorId].map(channels.user);
}

/** Passes each change on: to the task's card, to the apps of those who see it, and to other features. */
export class TaskNews {
  readonly changed = new Signal<TaskChange>();

  constructor(
    private readonly realtime: Realtime,
    private readonly messaging: Messaging,
  ) {}

  async tell(tx: Transaction, how: TaskChange['how'], row: TaskRow): Promise<void> {
    const task = toTask(row);
    if (row.cardId && how !== 'created') {
      const { card, body } = cardOf(task);
      const content = how === 'deleted' ? { card: { ...card, task: null }, body: 'Task deleted' } : { card, body };
      await this.messaging.revisions.reviseCard(tx, row.cardId, () => content);
    }
    tx.afterCommit(() => {
      if (how === 'deleted') this.realtime.emit(audienceOf(task), 'tasks:changed', null);
      else this.realtime.emit(audienceOf(task), 'task:updated', task);
    });
    await this.changed.emit(tx, { how, task });
  }

  /** Has one person's apps fetch their tasks again, and tells them nothing more. */
  nudge(tx: Transaction, userId: string): void {
    tx.afterCommit(() => this.realtime.emit(channels.user(userId), 'tasks:changed', null));
  }
}
