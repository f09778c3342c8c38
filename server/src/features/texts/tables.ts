import type { PartyKind, SmsMessage } from '@bpc/protocol';
import type { Flag } from '../../platform/database/schema';

export interface TextRow extends Omit<SmsMessage, 'segments' | 'autoReply' | 'seen' | 'simulated'> {
  orgId: string;
  /** Its thread: see `partyKey`. */
  party: string;
  clientId: string | null;
  attempts: number;
  autoReply: Flag;
  seen: Flag;
  simulated: Flag;
}

export interface ThreadRow {
  userId: string;
  party: string;
  kind: PartyKind;
  lastId: string;
  /** Names the absence in which the party last had an auto-reply. */
  autoRepliedFor: string | null;
}

declare module '../../platform/database/schema' {
  interface Tables {
    texts: TextRow;
    textThreads: ThreadRow;
    textOptOuts: { orgId: string; party: string };
  }
}
