import { randomUUID } from 'node:crypto';
import { rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Transaction } from '../../../platform/database/database';
import { withScratch } from '../../../platform/files/scratch';
import type { Platform } from '../../../platform/platform';
import { Signal } from '../../../platform/signal';
import { Turns } from '../../../platform/turns';
import { writeWebm } from '../picture/containers';
import { writeOgg } from '../sound/containers';
import { fillGaps, placePackets } from '../sound/timeline';
import { deleteTracks, findRecordings, findTracks, lockRecordings } from '../store';
import { type RecordingRow, type VideoKind, videoKinds } from '../tables';
import type { StoredTrack, TrackFiles } from '../tracks';
import { readFrameLog } from './frameLog';
import { readPacketLog } from './packetLog';
import type { Capture, Receivers } from './receivers';
import { videoPathOf } from './videoCapture';

type Uploaded = Pick<StoredTrack, 'kind' | 'fileId' | 'startMs' | 'durationMs'>;

const endedTopic = 'recordings-ended';

/** Such a log was never begun, or another server with the same folder has collected it. */
function ignoreMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
  return undefined;
}

/** Moves the tracks of ended recordings from this server's disk to the file store, where any server can mix them. */
export class Collector {
  /** Emitted, with the recording's id, when the last of its tracks has been collected. */
  readonly completed = new Signal<string>();
  private readonly turns = new Turns();
  private readonly underWay = new Set<Promise<void>>();
  private isClosed = false;

  constructor(
    private readonly platform: Platform,
    private readonly receivers: Receivers,
    private readonly trackFiles: TrackFiles,
  ) {
    platform.bus.subscribe<string[]>(endedTopic, (ids) => this.stopHere(ids));
    platform.bus.onDoubt(() => this.detach(() => this.collectAll()));
  }

  /** After the commit, every server stops these recordings and collects its part of them. */
  stopEverywhere(tx: Transaction, ids: string[]): void {
    tx.afterCommit(() => {
      this.platform.bus.publish(endedTopic, ids);
      this.stopHere(ids);
    });
  }

  /** Finds what a crash left, or what lost news left running. */
  async collectAll(): Promise<void> {
    const ids = new Set((await this.receivers.captures()).map(({ recordingId }) => recordingId));
    for (const id of ids) await this.collect(id).catch((err: unknown) => this.report(err));
  }

  collect(id: string): Promise<void> {
    return this.turns.take(id, async () => {
      const [recording] = await findRecordings(this.platform.database, [id]);
      // Servers may share the folder, so a running recording's files may be another's.
      if (recording?.state === 'recording') return this.receivers.catchUp(id);
      await this.receivers.close(id);
      for (const capture of await this.receivers.captures()) {
        if (capture.recordingId !== id) continue;
        if (recording) await this.store(recording, capture);
        for (const kind of videoKinds) await rm(videoPathOf(capture.path, kind), { force: true });
        await rm(capture.path, { force: true });
      }
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all(this.underWay);
  }

  private stopHere(ids: string[]): void {
    for (const id of ids) void this.receivers.close(id);
    const ended = new Set(ids);
    this.detach(async () => {
      const here = (await this.receivers.captures()).filter(({ recordingId }) => ended.has(recordingId));
      for (const id of new Set(here.map(({ recordingId }) => recordingId))) await this.collect(id);
    });
  }

  private detach(work: () => Promise<void>): void {
    if (this.isClosed) return;
    const run: Promise<void> = work()
      .catch((err: unknown) => this.report(err))
      .finally(() => this.underWay.delete(run));
    this.underWay.add(run);
  }

  private report(err: unknown): void {
    this.platform.log.warn({ err }, 'could not collect a track');
  }

  private async store(recording: RecordingRow, { trackId, path }: Capture): Promise<void> {
    // Room for all its parts first, or each try would store the first of them again.
    const logPaths = [path, ...videoKinds.map((kind) => videoPathOf(path, kind))];
    const logs = await Promise.all(logPaths.map((each) => stat(each).catch(ignoreMissing)));
    this.platform.space.requireRoom(logs.reduce((sum, log) => sum + (log?.size ?? 0), 0));
    const uploads = [await this.uploadSound(recording, path)];
    for (const kind of videoKinds) uploads.push(await this.uploadVideo(recording, kind, videoPathOf(path, kind)));
    const parts = uploads.filter((part) => part !== undefined);
    await this.platform.database.write(async (tx) => {
      const [current] = await lockRecordings(tx, [recording.id]);
      const awaited = (await findTracks(tx, [recording.id])).filter(({ fileId }) => !fileId);
      const track = awaited.find(({ id }) => id === trackId);
      if (!current || !track) {
        for (const { fileId } of parts) await this.trackFiles.discard(tx, recording.id, fileId);
        return;
      }
      await deleteTracks(tx, [trackId]);
      for (const part of parts) await this.trackFiles.add(tx, current, { ...track, ...part, id: randomUUID() });
      if (awaited.length === 1 || current.state !== 'processing') await this.completed.emit(tx, recording.id);
    });
  }

  private async uploadSound(recording: RecordingRow, logPath: string): Promise<Uploaded | undefined> {
    const packets = placePackets((await readPacketLog(logPath).catch(ignoreMissing)) ?? []);
    if (packets.length === 0) return undefined;
    return withScratch(this.platform.config.dataDir, async (folder) => {
      const path = join(folder, 'track');
      const logBytes = packets.reduce((sum, { payload }) => sum + payload.length, 0);
      const durationMs = await this.platform.space.withRoom(logBytes, () => writeOgg(fillGaps(packets), path));
      const startMs = Math.round(packets[0]?.atMs ?? 0);
      return { kind: 'sound', startMs, durationMs, fileId: await this.trackFiles.upload(recording, path, 'ogg') };
    });
  }

  private async uploadVideo(recording: RecordingRow, kind: VideoKind, logPath: string): Promise<Uploaded | undefined> {
    const log = await stat(logPath).catch(ignoreMissing);
    if (!log) return undefined;
    return withScratch(this.platform.config.dataDir, async (folder) => {
      const path = join(folder, 'track');
      const span = await this.platform.space.withRoom(log.size, () =>
        writeWebm(readFrameLog(logPath), path).catch(ignoreMissing),
      );
      return span && { kind, ...span, fileId: await this.trackFiles.upload(recording, path, 'webm') };
    });
  }
}
