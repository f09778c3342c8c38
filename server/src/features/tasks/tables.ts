import type { Task } from '@bpc/protocol';
import type { Flag } from '../../platform/database/schema';

export interface TaskRow extends Task {
  orgId: string;
  clientId: string;
  /** The message that is its card. */
  cardId: string | null;
  /** The message that it was made from. */
  messageId: string | null;
  contactId: string | null;
  /** Who gave it to its assignee, and when. Both are null for a task that someone took on themselves. */
  assignerId: string | null;
  assignedAt: string | null;
  unseen: Flag;
  position: string;
}

declare module '../../platform/database/schema' {
  interface Tables {
    tasks: TaskRow;
  }
}
