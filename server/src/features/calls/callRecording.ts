import { type CallRecord, limits } from '@bpc/protocol';
import { v7 as orderedId } from 'uuid';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { notFound } from '../../platform/refusals';
import type { Recordings } from '../recordings';
import { requireTalking, startRecording, stopRecording } from './rules';
import { addRecording, deleteRecordings, findLeg, findRecordings } from './store';
import type { Switchboard } from './switchboard';

/** Recordings of calls. Each belongs to whoever started it. */
export class CallRecording {
  constructor(
    private readonly platform: Platform,
    private readonly recordings: Recordings,
    private readonly switchboard: Switchboard,
  ) {
    recordings.changed.listen(async (tx, { id, ownerId }) => {
      const [made] = await findRecordings(tx, 'recordingId', [id]);
      const leg = made && (await findLeg(tx, { id: made.legId }));
      if (!leg) return;
      // One that reached its longest has stopped by itself.
      await switchboard.changeLeg(tx, leg, (call) => (call.recordingId === id ? stopRecording(call) : undefined));
      tx.afterCommit(() => platform.realtime.emit(channels.user(ownerId), 'calls:changed', null));
    });
  }

  start(userId: string, id: string): Promise<CallRecord> {
    return this.platform.database.write((tx) =>
      this.switchboard.changeOwn(tx, userId, id, async (call, leg) => {
        const recordingId = orderedId();
        startRecording(call, leg, recordingId);
        const details = { orgId: call.orgId, ownerId: userId, transcribe: false, maxSeconds: limits.recordingSeconds };
        await this.recordings.begin(tx, { id: recordingId, ...details });
        await addRecording(tx, recordingId, leg.id);
      }),
    );
  }

  stop(userId: string, id: string): Promise<CallRecord> {
    return this.switchboard.edit(userId, id, (call, leg) => {
      requireTalking(leg);
      stopRecording(call);
    });
  }

  async remove(userId: string, id: string, recordingId: string): Promise<void> {
    const { database, realtime } = this.platform;
    await database.write((tx) =>
      this.switchboard.changeOwn(tx, userId, id, async (call, leg) => {
        const [made] = await findRecordings(tx, 'recordingId', [recordingId]);
        if (made?.legId !== leg.id || call.recordingId === recordingId) throw notFound('recording');
        await deleteRecordings(tx, [recordingId]);
        await this.recordings.remove(tx, [recordingId]);
      }),
    );
    realtime.emit(channels.user(userId), 'calls:changed', null);
  }
}
