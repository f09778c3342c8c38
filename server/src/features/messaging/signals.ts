import type { Message, NewMessage } from '@bpc/protocol';
import { Signal } from '../../platform/signal';

export interface Revision {
  before: Message;
  after: Message;
}

/** What other features can react to. */
export class MessagingSignals {
  /** Once for a transaction's messages, after their rows are written. */
  readonly written = new Signal<{ added: NewMessage[]; revised: Revision[] }>();
  /** The same, for only those in `relayed` conversations, so that others cost nothing. */
  readonly relayed = new Signal<{ added: NewMessage[]; revised: Revision[] }>();
  readonly memberLeft = new Signal<{ conversationId: string; userId: string }>();
  /** A read mark moved forward over the places after `fromSeq`, through `toSeq`. */
  readonly read = new Signal<ReadStep[]>();
}

export interface ReadStep {
  conversationId: string;
  threadId: string | null;
  /** The conversation was read with all its threads. */
  everything: boolean;
  userId: string;
  /** It was read off duty, which nobody else may learn. */
  discreet: boolean;
  fromSeq: number;
  toSeq: number;
}
