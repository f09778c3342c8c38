import type { Transaction } from '../../platform/database/database';
import type { Signal } from '../../platform/signal';

export interface FaxAttempt {
  faxId: string;
  /** Counted from 1, so that late news of an earlier attempt can be told apart. */
  attempt: number;
}

export type FaxOutcome = 'delivered' | 'busy' | 'no_answer' | 'failed';
export type FaxProgress = FaxAttempt & { status: 'sending' | FaxOutcome };

export interface IncomingFax {
  /** As the network gave it, so it can be anything. */
  from: string;
  to: string;
  pdfPath: string;
}

/** The carrier's fax service. As with calls, an order is stored in its transaction and carried out after the commit. */
export interface FaxLine {
  /** True when nobody real is reached. */
  readonly simulated: boolean;
  readonly progress: Signal<FaxProgress>;
  /** Names who takes inbound faxes, and gives each an id. */
  onIncoming(take: (fax: IncomingFax) => Promise<string>): void;
  /** `pdfKey` is the document's key in the file store. */
  send(tx: Transaction, order: FaxAttempt & { from: string; to: string; pdfKey: string }): Promise<void>;
}
