import type { Transaction } from '../../platform/database/database';
import type { Signal } from '../../platform/signal';

export interface TextProgress {
  textId: string;
  status: 'sent' | 'delivered' | 'failed';
}

/** `textId` is a UUID of version 7, the same if the network repeats itself. `from` can be anything. */
export interface IncomingText {
  textId: string;
  from: string;
  to: string;
  body: string;
}

export interface OutgoingText extends IncomingText {
  /** 1 at first, and one more for each retry. */
  attempt: number;
}

/** The network for texts. Like the one for calls, it stores an order as a job and acts after the commit. */
export interface TextCarrier {
  readonly simulated: boolean;
  readonly incoming: Signal<IncomingText>;
  readonly progress: Signal<TextProgress>;
  /** Names who has the last word on a text that is about to leave. One that is turned down is dropped. */
  beforeLeaving(mayLeave: (tx: Transaction, textId: string) => Promise<boolean>): void;
  send(tx: Transaction, text: OutgoingText): Promise<void>;
}
