import { type CallRecord, type EarlierNote, isBlank, type NoteEdit } from '@bpc/protocol';
import type { Handle } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import type { Accounts } from '../accounts';
import type { Calls } from '../calls';
import { deleteNotes, latestNotes, lockNote, saveNote } from './callStore';
import { outsideNumberOf } from './parties';
import type { RoomCards } from './roomCards';
import type { NoteRow } from './tables';

const shownNotes = 5;
/** One note may be shared in several rooms. */
const searchedCards = 50;

/** What an edit would otherwise overwrite without its writer having seen it. */
function unseenBy(note: NoteRow, { text, base = note.text, editId }: NoteEdit): string {
  if (editId && editId === note.editId) return note.kept;
  return note.text === base || text.includes(note.text) ? '' : note.text;
}

/** Notes on calls. Each is its writer's alone: a room only ever gets a copy. */
export class Notes {
  constructor(
    private readonly platform: Platform,
    private readonly calls: Calls,
    private readonly roomCards: RoomCards,
    { people }: Accounts,
  ) {
    people.removed.listen((tx, { userId, how }) => (how === 'deleted' ? deleteNotes(tx, userId) : undefined));
  }

  async save(userId: string, callId: string, edit: NoteEdit): Promise<string> {
    const call = await this.calls.history.get(userId, callId);
    const about = { position: call.position, userId, number: outsideNumberOf(call), at: call.startedAt };
    return this.platform.database.write(async (tx) => {
      const kept = unseenBy(await lockNote(tx, { ...about, text: '', editId: null, kept: '' }), edit);
      const text = [kept, edit.text].filter(Boolean).join('\n');
      await saveNote(tx, { ...about, text, kept, editId: edit.editId ?? null });
      tx.afterCommit(() => this.platform.realtime.emit(channels.user(userId), 'customers:changed', null));
      return text;
    });
  }

  /** The newest on other calls with these numbers: the person's own, and those shared in their rooms. */
  async besides(db: Handle, { userId, position }: CallRecord, numbers: string[]): Promise<EarlierNote[]> {
    const notes = new Map<string, EarlierNote>();
    for (const row of await this.roomCards.find(db, userId, { kind: 'note', numbers, limit: searchedCards })) {
      const { position: id, senderId, conversationId, card } = row;
      notes.set(id, { id, userId: senderId, conversationId, text: card.note ?? '', at: card.at });
    }
    for (const { position: id, text, at } of await latestNotes(db, userId, numbers, shownNotes + 1)) {
      if (!isBlank(text)) notes.set(id, { id, userId, conversationId: null, text, at });
    }
    notes.delete(position);
    return [...notes.values()].sort((a, b) => (a.id < b.id ? 1 : -1)).slice(0, shownNotes);
  }
}
