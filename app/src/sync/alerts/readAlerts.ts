import type { AlertNote, Conversation } from '@bpc/protocol';
import type { AlertSources } from './sources';

type Subject = Pick<AlertNote, 'tag' | 'message'>;

/** Takes down the alerts on show that pass a test. */
export type Dismiss = (isOver: (alert: AlertNote) => boolean) => void;

/** Whether the message behind an alert has been read. A reminder, whose tag is its message, never has. */
export function hasBeenRead({ tag, message }: Subject, conversation: Conversation): boolean {
  if (!message || conversation.lastSeq < message.seq) return false;
  if (tag === conversation.id) return conversation.readSeq >= message.seq;
  const unread = conversation.unreadThreads.find(({ threadId }) => threadId === tag);
  return tag === message.threadId && (unread?.readSeq ?? Infinity) >= message.seq;
}

function readFurther(before: Conversation, after: Conversation | undefined): boolean {
  if (before === after) return false;
  return !after || after.readSeq > before.readSeq || after.unreadCount < before.unreadCount;
}

/** Takes an alert down once its message is read on any device, deleted, or out of my reach. */
export function dismissWhenRead({ link, conversations, catchingUp }: AlertSources, dismiss: Dismiss): (() => void)[] {
  const sweep = (ids?: string[]): void =>
    dismiss((alert) => {
      const id = alert.message?.conversationId;
      if (!id || (ids && !ids.includes(id))) return false;
      const conversation = conversations.get(id);
      // One that is not listed may be too new to have been fetched.
      return conversation ? hasBeenRead(alert, conversation) : ids !== undefined;
    });
  return [
    conversations.store.subscribe(({ byId }, before) => {
      const ids = [...before.byId.values()].filter((was) => readFurther(was, byId.get(was.id))).map(({ id }) => id);
      if (ids.length > 0) sweep(ids);
    }),
    catchingUp.subscribe((busy) => {
      if (!busy) sweep();
    }),
    link.on('message:updated', (messages) => {
      const ids = messages.filter(({ deletedAt }) => deletedAt).map(({ id }) => id);
      if (ids.length > 0) dismiss(({ message }) => message !== undefined && ids.includes(message.id));
    }),
  ];
}
