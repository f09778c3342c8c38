import { among } from '../../platform/database/bulk';
import { type Handle, locking, type Transaction } from '../../platform/database/database';
import type { RecordingRow, TrackRow } from './tables';

/** False when the id is taken. */
export async function insertRecording({ sql }: Transaction, row: RecordingRow): Promise<boolean> {
  const inserted = await sql
    .insertInto('recordings')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

export function findRecordings(db: Handle, ids: string[]): Promise<RecordingRow[]> {
  return db.sql
    .selectFrom('recordings')
    .selectAll()
    .where(among(db, 'id', ids))
    .execute();
}

/** Every change to a recording or its tracks takes this lock first. */
export function lockRecordings(tx: Transaction, ids: string[]): Promise<RecordingRow[]> {
  return locking(
    tx,
    tx.sql
      .selectFrom('recordings')
      .selectAll()
      .where(among(tx, 'id', ids))
      .orderBy('id'),
  ).execute();
}

export async function updateRecordings(tx: Transaction, ids: string[], change: Partial<RecordingRow>): Promise<void> {
  await tx.sql
    .updateTable('recordings')
    .set(change)
    .where(among(tx, 'id', ids))
    .execute();
}

export async function deleteRecordings(tx: Transaction, ids: string[]): Promise<void> {
  await tx.sql
    .deleteFrom('recordings')
    .where(among(tx, 'id', ids))
    .execute();
}

export async function insertTrack({ sql }: Transaction, row: TrackRow): Promise<void> {
  await sql.insertInto('recordingTracks').values(row).execute();
}

export function findTracks(db: Handle, recordingIds: string[]): Promise<TrackRow[]> {
  return db.sql
    .selectFrom('recordingTracks')
    .selectAll()
    .where(among(db, 'recordingId', recordingIds))
    .orderBy('startMs')
    .orderBy('id')
    .execute();
}

export async function deleteTracks(tx: Transaction, ids: string[]): Promise<void> {
  await tx.sql
    .deleteFrom('recordingTracks')
    .where(among(tx, 'id', ids))
    .execute();
}
