import { among } from '../../../platform/database/bulk';
import type { Handle, Transaction } from '../../../platform/database/database';
import type { NoteRow, SeatRow } from '../tables';

export function findSeats(db: Handle, column: 'id' | 'meetingId' | 'deviceId', ids: string[]): Promise<SeatRow[]> {
  return db.sql
    .selectFrom('meetingSeats')
    .selectAll()
    .where(among(db, column, ids))
    .orderBy('id')
    .execute();
}

export async function saveSeat({ sql }: Transaction, seat: SeatRow): Promise<void> {
  await sql
    .insertInto('meetingSeats')
    .values(seat)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(seat))
    .execute();
}

export async function deleteSeats(tx: Transaction, ids: string[]): Promise<void> {
  await tx.sql
    .deleteFrom('meetingSeats')
    .where(among(tx, 'id', ids))
    .execute();
}

/** False once the session no longer holds the seat. */
export async function renewSeat({ sql }: Handle, id: string, session: string, dueAt: string): Promise<boolean> {
  const renewed = sql
    .updateTable('meetingSeats')
    .set({ dueAt })
    .where('id', '=', id)
    .where('session', '=', session)
    .where('status', 'in', ['lobby', 'in'])
    .returning('id');
  return Boolean(await renewed.executeTakeFirst());
}

/** False for a repeat. */
export async function addNote({ sql }: Transaction, note: NoteRow): Promise<boolean> {
  const added = sql
    .insertInto('meetingNotes')
    .values(note)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id');
  return Boolean(await added.executeTakeFirst());
}

/** The latest, oldest first. */
export async function findNotes<Note>(
  { sql }: Handle,
  meetingId: string,
  kind: NoteRow['kind'],
  limit: number,
): Promise<Note[]> {
  const notes = sql
    .selectFrom('meetingNotes')
    .select('content')
    .where('meetingId', '=', meetingId)
    .where('kind', '=', kind);
  return (await notes.orderBy('rev', 'desc').limit(limit).execute())
    .reverse()
    .map(({ content }) => JSON.parse(content) as Note);
}

export async function deleteNotes({ sql }: Transaction, meetingId: string, kinds: NoteRow['kind'][]): Promise<void> {
  await sql.deleteFrom('meetingNotes').where('meetingId', '=', meetingId).where('kind', 'in', kinds).execute();
}
