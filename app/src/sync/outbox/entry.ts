import { type Message, type Problem, type Quote, type SendMessage, withReaction } from '@bpc/protocol';
import type { KeptFile } from '../files/keptFile';

export type OutgoingContent = Omit<SendMessage, 'conversationId' | 'clientId'>;

export type Action =
  /** `quote` is how the quoted message looks until the server has its own copy. */
  | { type: 'send'; content: OutgoingContent; quote?: Quote; files?: KeptFile[] }
  | { type: 'edit'; messageId: string; body: string }
  | { type: 'delete'; messageId: string }
  | { type: 'react'; messageId: string; emoji: string; on: boolean };

export interface OutboxEntry {
  /** For a send, its `clientId`. */
  id: string;
  conversationId: string;
  /** Rises with each entry, whatever the device's clock does. */
  order: number;
  createdAt: string;
  action: Action;
  /** Set by a final refusal. The entry then waits for Retry, and later ones pass it. */
  failure?: Problem;
}

/** A message as a timeline shows it: with this device's unsent changes on top, or not yet sent itself. */
export interface ShownMessage extends Omit<Message, 'state'> {
  state: 'sent' | 'pending' | 'failed';
  /** The outbox entry that a pending or failed state belongs to, for Retry and Discard. */
  unsent?: OutboxEntry;
}

export const filesOfEntry = ({ action }: OutboxEntry): KeptFile[] => (action.type === 'send' && action.files) || [];

const stateOf = (entry: OutboxEntry): ShownMessage['state'] => (entry.failure ? 'failed' : 'pending');

/** The same before and after the server has the message, so that its row stays put. */
export const messageKey = ({ senderId, clientId }: ShownMessage): string => `${senderId}:${clientId}`;

export function showUnsent(entry: OutboxEntry, userId: string): ShownMessage | undefined {
  const { id, conversationId, createdAt, action } = entry;
  if (action.type !== 'send') return undefined;
  const { body, attachmentIds, threadId = null, alsoToRoom, urgent } = action.content;
  return {
    id,
    conversationId,
    senderId: userId,
    clientId: id,
    seq: 0,
    rev: 0,
    kind: 'text',
    state: stateOf(entry),
    ...{
      body,
      attachmentIds,
      threadId,
      createdAt,
      editedAt: null,
      deletedAt: null,
      quote: action.quote,
      unsent: entry,
    },
    ...(alsoToRoom && { alsoToRoom }),
    ...(urgent && { urgent }),
  };
}

export function withUnsentChange(message: ShownMessage, entry: OutboxEntry, userId: string): ShownMessage {
  const { action, createdAt } = entry;
  if (action.type === 'send' || action.messageId !== message.id) return message;
  if (action.type === 'react') {
    return { ...message, reactions: withReaction(message.reactions ?? [], action.emoji, userId, action.on) };
  }
  const marked = { ...message, state: stateOf(entry), unsent: entry };
  return action.type === 'edit'
    ? { ...marked, body: action.body, editedAt: createdAt }
    : { ...marked, body: '', deletedAt: createdAt, quote: undefined, reactions: undefined };
}
