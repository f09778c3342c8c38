import { isSameDay } from 'date-fns/isSameDay';
import { messageKey, type ShownMessage } from '@/sync/outbox/entry';

/** A message, with what its neighbours decide about its look. */
export interface TimelineRow {
  key: string;
  message: ShownMessage;
  opensDay: boolean;
  opensUnread: boolean;
  opensGroup: boolean;
  closesGroup: boolean;
  /** My newest message, while it is near the end. */
  isLastOwn?: boolean;
}

interface RowOptions {
  myId: string;
  hasOlder: boolean;
  /** The "New" divider goes above the first message from someone else past this `seq`. */
  newAfter?: number;
  /** When a thread's root was sent. Replies from that day need no date above them. */
  rootAt?: string;
  /** The `seq` that the list opens at, which must have a row. */
  openAt?: number | null;
}

const groupGapMs = 5 * 60_000;
const rowsNearEnd = 10;

function continues(previous: ShownMessage, message: ShownMessage): boolean {
  return (
    previous.senderId === message.senderId &&
    previous.kind === message.kind &&
    message.kind !== 'system' &&
    Date.parse(message.createdAt) - Date.parse(previous.createdAt) < groupGapMs
  );
}

export function buildRows(
  messages: ShownMessage[],
  { myId, hasOlder, newAfter = Infinity, rootAt, openAt }: RowOptions,
): TimelineRow[] {
  const firstUnread = messages.find(
    ({ seq, senderId, kind, deletedAt }) => seq > newAfter && senderId !== myId && kind !== 'system' && !deletedAt,
  );
  const lastOwn = messages.slice(-rowsNearEnd).findLast(({ senderId, kind }) => senderId === myId && kind === 'text');
  const rows = messages.map((message, index) => {
    const previous = messages[index - 1];
    const previousAt = previous?.createdAt ?? rootAt;
    const opensDay = !previousAt || !isSameDay(previousAt, message.createdAt);
    const opensUnread = message === firstUnread;
    return {
      message,
      opensDay,
      opensUnread,
      isLastOwn: message === lastOwn,
      opensGroup: !previous || opensDay || opensUnread || !continues(previous, message),
    };
  });
  // The oldest message waits for the page before it, which may take its heading away and so move what is in view.
  const waits = hasOlder && rows.length > 1 && !rows[0]?.opensUnread && messages[0]?.seq !== openAt;
  return rows
    .map((row, index) => ({ ...row, key: messageKey(row.message), closesGroup: rows[index + 1]?.opensGroup ?? true }))
    .slice(waits ? 1 : 0);
}
