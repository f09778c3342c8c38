import type { ActivityItem } from '@bpc/protocol';

export interface DraftRow {
  userId: string;
  /** The thread's id, or the conversation's. */
  place: string;
  conversationId: string;
  body: string;
  deviceId: string;
}

export interface ScheduledRow {
  id: string;
  userId: string;
  conversationId: string;
  /** The message's content as JSON. */
  content: string;
  sendAt: string;
  failure: string | null;
  /** As JSON, the ids of those addressed who come back on duty at `sendAt`. */
  heldFor?: string | null;
}

export interface SaveRow {
  userId: string;
  messageId: string;
  conversationId: string;
  savedAt: string;
  remindAt: string | null;
}

export interface ActivityRow {
  userId: string;
  /** The kind and its subject, a message or a thread, so that a newer event replaces the older. */
  id: string;
  kind: ActivityItem['kind'];
  conversationId: string;
  messageId: string;
  at: string;
}

/** A mention of a whole room is one row, which stands in the activity of all who were members then. */
export interface RoomMentionRow extends Omit<ActivityRow, 'userId' | 'kind'> {
  /** The conversation's, at the time. Whoever joins later has a higher `joinSeq`. */
  lastSeq: number;
}

declare module '../../platform/database/schema' {
  interface Tables {
    drafts: DraftRow;
    scheduled: ScheduledRow;
    saves: SaveRow;
    activity: ActivityRow;
    roomMentions: RoomMentionRow;
    /** Who does not get one: its sender, those whom the message had named already, and those who dismissed it. */
    roomMentionSkips: { id: string; userId: string };
  }
}
