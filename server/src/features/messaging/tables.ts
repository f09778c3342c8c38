import type { ConversationInfo, Message, Notify } from '@bpc/protocol';
import type { Flag } from '../../platform/database/schema';

export interface ConversationRow {
  id: string;
  orgId: string;
  kind: ConversationInfo['kind'];
  /** A direct chat's members, sorted and joined by commas, which makes it the only chat of that set. */
  directKey: string | null;
  name: string | null;
  description: string | null;
  ownerId: string | null;
  archived: Flag;
  open: Flag;
  autoJoin: Flag;
  announcement: Flag;
  /** Its messages are passed on to a system outside. */
  relayed: Flag;
  memberCount: number;
  pinnedCount: number;
  version: number;
  rev: number;
  lastSeq: number;
  /** The newest message in the timeline that is not a system line, or 0. */
  previewSeq: number;
  lastActivityAt: string;
}

export interface MembershipRow {
  conversationId: string;
  userId: string;
  joinedAt: string;
  /** The conversation's last place on joining, which orders members without trusting a clock. */
  joinSeq: number;
  notify: Notify;
  favourite: Flag;
  readSeq: number;
  /** Where "Seen by" stands, while the mark has moved off duty and not since on duty. */
  shownSeq?: number | null;
  lastReadAt: string;
  stamp: number;
}

export interface MessageRow {
  id: string;
  conversationId: string;
  senderId: string;
  clientId: string;
  seq: number;
  rev: number;
  kind: Message['kind'];
  body: string;
  threadId: string | null;
  /** It shows in the conversation's own timeline. */
  inRoom: Flag;
  /** It can be unread: it is neither deleted nor a system line. */
  countable: Flag;
  quoteId: string | null;
  pinnedAt: string | null;
  /** `MessageExtras` as JSON. */
  extras: string | null;
  createdAt: string;
  editedAt: string | null;
  deletedAt: string | null;
}

export interface MentionRow {
  /** Where it counts: the conversation's id, or a thread's. */
  place: string;
  /** A user's id, or `room`. */
  target: string;
  seq: number;
  senderId: string;
  messageId: string;
}

export interface FollowRow {
  threadId: string;
  userId: string;
  conversationId: string;
  /** 0 records an unfollow, so that the next reply does not undo it. */
  following: Flag;
  readSeq: number;
  /** As for a membership. */
  shownSeq?: number | null;
}

export interface AttachmentRow {
  /** Also its key in the file store. */
  id: string;
  ownerId: string;
  fileName: string;
  mime: string;
  sizeBytes: number;
  width: number | null;
  height: number | null;
  createdAt: string;
  /** Until then it stays even if no message holds it. Empty once it waits for none. */
  keepUntil: string;
}

interface HoldRow {
  attachmentId: string;
  messageId: string;
  conversationId: string;
  seq: number;
}

declare module '../../platform/database/schema' {
  interface Tables {
    conversations: ConversationRow;
    memberships: MembershipRow;
    messages: MessageRow;
    mentions: MentionRow;
    follows: FollowRow;
    attachments: AttachmentRow;
    holds: HoldRow;
  }
}
