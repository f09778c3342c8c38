import { Refusal } from '@bpc/protocol';
import type { Recordings } from '../recordings';
import type { Agenda } from './agenda';
import type { Sittings } from './room/sitting';
import { findRecordings } from './store';

/** Only those in the room reach the recorder, and whoever may see a meeting may play its recordings. */
export function guardRecordings(recordings: Recordings, sittings: Sittings, agenda: Agenda): void {
  sittings.vacated.listen(async (tx, { meeting: { recordingId }, seats }) => {
    const linkIds = seats.map(({ id }) => id);
    if (recordingId) await recordings.cutOff(tx, recordingId, linkIds);
  });
  recordings.shareWith(async (db, recordingId, userId) => {
    const [made] = await findRecordings(db, 'recordingId', [recordingId]);
    if (!made) return false;
    return agenda.requireVisible(db, userId, made.meetingId).then(
      () => true,
      (error: unknown) => (error instanceof Refusal ? false : Promise.reject(error as Error)),
    );
  });
}
