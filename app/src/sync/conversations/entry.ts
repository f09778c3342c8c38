import {
  type Conversation,
  type ConversationInfo,
  mentionsPerson,
  type Message,
  type NewMessage,
  showsInRoom,
  type Standing,
  totalCounts,
  type UnreadThread,
} from '@bpc/protocol';

/** An unread message that came after the server last counted. */
interface Arrival {
  rev: number;
  seq: number;
  /** Null when it counts in the conversation's own timeline. */
  threadId: string | null;
  mention: boolean;
}

/** What the app knows of one conversation. Each part only moves forward, so answers and events can cross. */
export interface Entry {
  info: ConversationInfo;
  head: Pick<Conversation, 'rev' | 'lastSeq' | 'lastActivityAt' | 'lastMessage'>;
  standing: Standing;
  arrivals: Arrival[];
  /** Read marks that the server has not confirmed, by the conversation's or a thread's id. */
  marks: Record<string, number>;
}

export function withInfo(entry: Entry, info: ConversationInfo): Entry {
  return info.version > entry.info.version ? { ...entry, info } : entry;
}

export function withStanding(entry: Entry, standing: Standing): Entry {
  const newer = (standing.rev - entry.standing.rev || standing.stamp - entry.standing.stamp) >= 0;
  return newer ? { ...entry, standing, arrivals: entry.arrivals.filter(({ rev }) => rev > standing.rev) } : entry;
}

export function withSnapshot(entry: Entry | undefined, conversation: Conversation): Entry {
  const { rev, lastSeq, lastActivityAt, lastMessage, ...rest } = conversation;
  const { conversationId, stamp, notify, favourite, readSeq, lastReadAt, timeline, unreadThreads, ...others } = rest;
  const { unreadCount, mentionCount, ...info } = others;
  const head = { rev, lastSeq, lastActivityAt, lastMessage };
  const own = { conversationId, rev, stamp, notify, favourite, readSeq, lastReadAt };
  const standing = { ...own, unreadCount, mentionCount, timeline, unreadThreads };
  if (!entry) return { info, head, standing, arrivals: [], marks: {} };
  return { ...withStanding(withInfo(entry, info), standing), head: rev > entry.head.rev ? head : entry.head };
}

function isUnreadFor(message: NewMessage, userId: string): boolean {
  if (message.senderId === userId || message.kind === 'system') return false;
  return showsInRoom(message) || (message.followerIds?.includes(userId) ?? false);
}

function previewAfter(current: Message | null, message: Message): Message | null {
  const replaces = message.kind !== 'system' && showsInRoom(message) && message.seq >= (current?.seq ?? 0);
  return replaces ? message : current;
}

/** Applies the next change in `rev` order. A message past the last known place is a new one. */
export function withChange(entry: Entry, message: NewMessage, userId: string): Entry {
  const { rev, seq } = message;
  const isNew = seq > entry.head.lastSeq;
  const head = {
    rev,
    lastSeq: isNew ? seq : entry.head.lastSeq,
    lastActivityAt: isNew && message.kind !== 'system' ? message.createdAt : entry.head.lastActivityAt,
    lastMessage: previewAfter(entry.head.lastMessage, message),
  };
  if (!isNew || rev <= entry.standing.rev || !isUnreadFor(message, userId)) return { ...entry, head };
  const threadId = showsInRoom(message) ? null : message.threadId;
  const arrival = { rev, seq, threadId, mention: mentionsPerson(message, userId) };
  return { ...entry, head, arrivals: [...entry.arrivals, arrival] };
}

/** The conversation as the screens show it: the server's counts, plus later arrivals, less what has been read. */
export function present({ info, head, standing, arrivals, marks }: Entry): Conversation {
  const readSeq = Math.max(standing.readSeq, marks[info.id] ?? 0);
  const timelineParts = readSeq >= (head.lastMessage?.seq ?? 0) ? [] : [standing.timeline];
  const threads = new Map<string, UnreadThread>();
  for (const thread of standing.unreadThreads) {
    const readTo = Math.max(thread.readSeq, marks[thread.threadId] ?? 0);
    if (readTo >= thread.lastSeq) continue;
    threads.set(thread.threadId, readTo > thread.readSeq ? { ...thread, readSeq: readTo } : thread);
  }
  for (const { threadId, seq, mention } of arrivals) {
    if (seq <= (threadId ? (marks[threadId] ?? 0) : readSeq)) continue;
    const one = { unreadCount: 1, mentionCount: Number(mention) };
    if (threadId) {
      const thread = threads.get(threadId) ?? { threadId, readSeq: seq - 1, unreadCount: 0, mentionCount: 0 };
      threads.set(threadId, { ...thread, ...totalCounts([thread, one]), lastSeq: seq });
    } else timelineParts.push(one);
  }
  const timeline = totalCounts(timelineParts);
  const unreadThreads = [...threads.values()];
  return {
    ...info,
    ...standing,
    ...head,
    ...totalCounts([timeline, ...unreadThreads]),
    readSeq,
    timeline,
    unreadThreads,
  };
}
