// Shared with the service worker, which takes only types from the protocol.
import type { PushNote } from '@bpc/protocol';

const maxRemembered = 50;

/** News of a call can overtake its ring, so this keeps the last word on each recent call. */
export class LateRings {
  private readonly lastWords = new Map<string, PushNote>();

  /** Gives the note itself, or for a ring that is late, what came after it. */
  correct(note: PushNote): PushNote {
    if (!note.callId) return note;
    if (note.type === 'alert' && note.ringSeconds) return this.lastWords.get(note.callId) ?? note;
    this.lastWords.set(note.callId, note);
    for (const callId of [...this.lastWords.keys()].slice(0, -maxRemembered)) this.lastWords.delete(callId);
    return note;
  }
}
