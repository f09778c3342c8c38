import type { Task } from '@bpc/protocol';
import { flag } from '../../platform/database/schema';
import type { TaskRow } from './tables';

type Assignment = Pick<TaskRow, 'assigneeId' | 'assignerId' | 'assignedAt' | 'unseen'>;

export const unassigned: Assignment = { assigneeId: null, assignerId: null, assignedAt: null, unseen: 0 };

/** Every position of a task that is done starts with this, and so comes after all the others. */
export const firstDonePosition = '1';

const noDueDate = '99999999';

const newestFirst = (moment: string): string => String(Number.MAX_SAFE_INTEGER - Date.parse(moment));

/** Sorts as text: the soonest due first, then the newest, then what is done. Only hex digits, so any collation agrees. */
function positionOf({ id, status, dueDate, createdAt, updatedAt }: Task): string {
  const parts =
    status === 'done'
      ? [firstDonePosition, newestFirst(updatedAt)]
      : ['0', dueDate ?? noDueDate, newestFirst(createdAt)];
  return [...parts, id].join('').replaceAll('-', '');
}

export function assignment(assigneeId: string | null, assignerId: string, now: string): Assignment {
  if (!assigneeId || assigneeId === assignerId) return { ...unassigned, assigneeId };
  return { assigneeId, assignerId, assignedAt: now, unseen: 1 };
}

/** Fills in what follows from the rest. A task that is done asks for no attention. */
export function completeRow(row: Omit<TaskRow, 'position'>): TaskRow {
  return { ...row, position: positionOf(row), unseen: flag(row.unseen === 1 && row.status !== 'done') };
}

export function toTask(row: TaskRow): Task {
  const { id, conversationId, title, assigneeId, creatorId, dueDate, status, createdAt, updatedAt } = row;
  return { id, conversationId, title, assigneeId, creatorId, dueDate, status, createdAt, updatedAt };
}
