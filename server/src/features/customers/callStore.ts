import { among } from '../../platform/database/bulk';
import { type Handle, locking, type Transaction } from '../../platform/database/database';
import { type Reader, roomsOf } from './linkStore';
import type { CardRow, NoteRow } from './tables';

export async function findNoteText({ sql }: Handle, position: string): Promise<string> {
  const note = await sql.selectFrom('callNotes').select('text').where('position', '=', position).executeTakeFirst();
  return note?.text ?? '';
}

/** The stored note, which `blank` becomes if there is none. */
export async function lockNote(tx: Transaction, blank: NoteRow): Promise<NoteRow> {
  await tx.sql
    .insertInto('callNotes')
    .values(blank)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const note = tx.sql.selectFrom('callNotes').selectAll().where('position', '=', blank.position);
  return locking(tx, note).executeTakeFirstOrThrow();
}

export async function saveNote({ sql }: Transaction, { position, ...note }: NoteRow): Promise<void> {
  await sql.updateTable('callNotes').set(note).where('position', '=', position).execute();
}

export function latestNotes(db: Handle, userId: string, numbers: string[], limit: number): Promise<NoteRow[]> {
  return db.sql
    .selectFrom('callNotes')
    .selectAll()
    .where('userId', '=', userId)
    .where(among(db, 'number', numbers))
    .where('text', '!=', '')
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();
}

export async function deleteNotes({ sql }: Transaction, userId: string): Promise<void> {
  await sql.deleteFrom('callNotes').where('userId', '=', userId).execute();
}

export async function insertCard({ sql }: Transaction, row: CardRow): Promise<void> {
  await sql
    .insertInto('callCards')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export interface CardQuery {
  kind: CardRow['kind'];
  numbers: string[];
  /** Only those of this call. */
  position?: string;
  limit?: number;
}

/** In the reader's rooms, the newest call first. */
export function findCards(db: Handle, reader: Reader, query: CardQuery): Promise<CardRow[]> {
  let cards = db.sql
    .selectFrom('callCards')
    .selectAll()
    .where(among(db, 'number', query.numbers))
    .where('kind', '=', query.kind)
    .where('conversationId', 'in', roomsOf(db, reader));
  if (query.position) cards = cards.where('position', '=', query.position);
  if (query.limit) cards = cards.limit(query.limit);
  return cards.orderBy('position', 'desc').execute();
}

export async function deleteCards(tx: Transaction, messageIds: string[]): Promise<void> {
  await tx.sql
    .deleteFrom('callCards')
    .where(among(tx, 'messageId', messageIds))
    .execute();
}
