import type { Transaction } from '../../platform/database/database';
import type { Signal } from '../../platform/signal';

export type LineProgress = 'ringing' | 'answered' | 'busy' | 'failed' | 'hung_up';

/**
 * The telephone network. A line is one outside party's part in a call. Orders are given inside a transaction, so a
 * carrier stores them as jobs and does its talking after the commit.
 */
export interface Carrier {
  /** True when nobody real is reached. */
  readonly simulated: boolean;
  /** `from` is as the network gave it, and can be anything. */
  readonly incoming: Signal<{ lineId: string; from: string; to: string }>;
  readonly progress: Signal<{ lineId: string; status: LineProgress }>;
  /** Names who takes the audio file that a line sent to voicemail has left. The carrier has put it through `virusScan`. */
  onVoicemail(take: (lineId: string, audioPath: string) => Promise<void>): void;
  /** A null `from` withholds the number. */
  dial(tx: Transaction, line: { lineId: string; from: string | null; to: string }): Promise<void>;
  answer(tx: Transaction, lineId: string): Promise<void>;
  sendTones(tx: Transaction, lineId: string, tones: string): Promise<void>;
  /** Our part is over: the line is hung up, asked for a voicemail, or passed to another outside number. */
  release(tx: Transaction, lineId: string, how: 'hang_up' | 'voicemail' | { redirectTo: string }): Promise<void>;
}
