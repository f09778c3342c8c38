import type { SharedRecords } from './sharedRecords';

/** Where something is typed: a conversation's own timeline, or one of its threads. */
export interface Place {
  conversationId: string;
  threadId?: string | null;
}

export interface Draft extends Place {
  body: string;
}

export const placeKey = ({ conversationId, threadId }: Place): string => threadId ?? conversationId;

/** What the person has typed and not sent, stored as they type. */
export class Drafts {
  constructor(readonly records: SharedRecords<Draft>) {}

  get(place: Place): Draft | undefined {
    return this.records.get(placeKey(place));
  }

  set(draft: Draft): Promise<void> {
    return this.records.writeBehind(placeKey(draft), draft.body ? draft : undefined);
  }
}
