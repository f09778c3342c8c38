import type { CallerCard, CallRecord, LastContact } from '@bpc/protocol';
import type { Caller } from '../../platform/caller';
import type { Handle } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { notFound } from '../../platform/refusals';
import type { Calls } from '../calls';
import type { Contacts } from '../contacts';
import { findNoteText } from './callStore';
import type { Links } from './links';
import type { Notes } from './notes';
import { customerOf } from './parties';
import type { RoomCards } from './roomCards';

/** Finds the last dealing that the person of a call had with any of these numbers, before that call. */
type LastContactSource = (db: Handle, call: CallRecord, numbers: string[]) => Promise<LastContact | undefined>;

/** Gathers what a person may know of a caller. The app asks once the phone is ringing, so the ring never waits. */
export class CallerCards {
  private readonly sources: LastContactSource[] = [];

  constructor(
    private readonly platform: Platform,
    private readonly features: { calls: Calls; contacts: Contacts },
    private readonly parts: { links: Links; notes: Notes; roomCards: RoomCards },
  ) {
    this.addLastContactSource(async (db, call, numbers) => {
      const last = await features.calls.history.lastBefore(db, call, numbers);
      return (
        last && { channel: 'call', outcome: last.state === 'missed' ? 'missed' : last.direction, at: last.startedAt }
      );
    });
  }

  addLastContactSource(source: LastContactSource): void {
    this.sources.push(source);
  }

  async get({ userId, orgId }: Caller, callId: string): Promise<CallerCard> {
    const call = await this.features.calls.history.get(userId, callId);
    const { position } = call;
    const { links, notes, roomCards } = this.parts;
    return this.platform.database.snapshot(async (db) => {
      const { matches, contact, records, numbers } = await customerOf(db, this.features.contacts, orgId, call);
      const shared = await roomCards.find(db, userId, { kind: 'note', numbers, position });
      const noteIn = (roomId: string): string | null =>
        shared.find(({ conversationId, senderId }) => conversationId === roomId && senderId === userId)?.card.note ??
        null;
      return {
        matches,
        contactId: contact?.id ?? null,
        lastContact: await this.lastContact(db, call, numbers),
        note: await findNoteText(db, position),
        earlierNotes: await notes.besides(db, call, numbers),
        links: (await links.about(db, userId, records)).map((link) => ({
          ...link,
          sharedNote: noteIn(link.conversationId),
        })),
      };
    });
  }

  async choose({ userId, orgId }: Caller, callId: string, contactId: string | null): Promise<CallRecord> {
    const { calls, contacts } = this.features;
    const call = await calls.history.get(userId, callId);
    const { matches } = await customerOf(this.platform.database, contacts, orgId, call);
    if (contactId && !matches.some(({ id }) => id === contactId)) throw notFound('contact');
    return calls.nameAfter(userId, callId, contactId);
  }

  private async lastContact(db: Handle, call: CallRecord, numbers: string[]): Promise<LastContact | null> {
    let last: LastContact | null = null;
    for (const source of this.sources) {
      const found = await source(db, call, numbers);
      if (found && (!last || found.at > last.at)) last = found;
    }
    return last;
  }
}
