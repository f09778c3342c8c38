import { among } from '../../platform/database/bulk';
import { type Handle, locking, type Transaction } from '../../platform/database/database';
import type { RecordingRow, Scene, TrackRow } from './tables';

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

export async function insertScene({ sql }: Transaction, recordingId: string, scene: Scene): Promise<void> {
  const row = { ...scene, recordingId, cameras: JSON.stringify(scene.cameras) };
  await sql.insertInto('recordingScenes').values(row).execute();
}

/** In order. With `last`, only so many from the end. */
export async function findScenes({ sql }: Handle, recordingId: string, last?: number): Promise<Scene[]> {
  const rows = await sql
    .selectFrom('recordingScenes')
    .select(['n', 'atMs', 'screen', 'cameras'])
    .where('recordingId', '=', recordingId)
    .orderBy('n', 'desc')
    .$if(last !== undefined, (query) => query.limit(last ?? 0))
    .execute();
  return rows.reverse().map((row) => ({ ...row, cameras: JSON.parse(row.cameras) as string[] }));
}
