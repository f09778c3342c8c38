import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Recording } from '@bpc/protocol';
import { second, timestamp } from '../../platform/clock';
import type { Handle, Transaction } from '../../platform/database/database';
import { flag } from '../../platform/database/schema';
import { withScratch } from '../../platform/files/scratch';
import type { JobKind } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import type { Signal } from '../../platform/signal';
import type { Messaging } from '../messaging';
import { Collector } from './capture/collector';
import { Receivers } from './capture/receivers';
import { Finishing, type RecordingChange } from './finishing';
import { importSound } from './sound/importing';
import { Programs } from './sound/programs';
import {
  deleteRecordings,
  findRecordings,
  findScenes,
  findTracks,
  insertRecording,
  insertScene,
  lockRecordings,
  updateRecordings,
} from './store';
import type { RecordingRow, Scene, TrackRow } from './tables';
import { fileIdsOf, spanOf, storedAmong, TrackFiles } from './tracks';

interface NewRecording {
  id: string;
  orgId: string;
  ownerId: string;
  transcribe: boolean;
}

/** Cameras and the screen together. */
const maxVideos = 9;

/** Records voicemail, calls and meetings for other features. They check access: no method here does. */
export class Recordings {
  /** Emitted when a recording becomes ready or empty, gains its transcript, or gains a track that came late. */
  readonly changed: Signal<RecordingChange>;
  private readonly programs: Programs;
  private readonly trackFiles: TrackFiles;
  private readonly receivers: Receivers;
  private readonly collector: Collector;
  private readonly finishing: Finishing;
  private readonly timeLimit: JobKind<string>;

  constructor(
    private readonly platform: Platform,
    private readonly messaging: Messaging,
  ) {
    this.programs = new Programs(platform.config.recorder);
    this.trackFiles = new TrackFiles(messaging);
    this.receivers = new Receivers(platform);
    this.collector = new Collector(platform, this.receivers, this.trackFiles);
    this.finishing = new Finishing(platform, this.collector, this.trackFiles, this.programs);
    this.changed = this.finishing.changed;
    this.timeLimit = platform.jobs.define('recording-limit', (id: string) =>
      platform.database.write((tx) => this.finish(tx, id)),
    );
  }

  async begin(tx: Transaction, { maxSeconds, ...given }: NewRecording & { maxSeconds: number }): Promise<void> {
    this.platform.space.requireRoom();
    const row = this.newRow(given, 'recording', maxSeconds);
    if (await insertRecording(tx, row)) await this.timeLimit.schedule(tx, row.id, { at: row.endsAt, key: row.id });
  }

  /** Gives a complete answer, and records what then arrives. A link's new offer replaces its last. Not for use inside a transaction. */
  answer(recordingId: string, linkId: string, offerSdp: string): Promise<string> {
    return this.receivers.answer(recordingId, linkId, offerSdp);
  }

  /**
   * Says whose video to record from now on. With no such call, it is nobody's. When there are too many, the screen
   * comes first, and then the cameras that are being recorded already. Calls for one recording must take turns.
   */
  async show(tx: Transaction, id: string, { screen, cameras }: Pick<Scene, 'screen' | 'cameras'>): Promise<void> {
    const [recording] = await findRecordings(tx, [id]);
    if (recording?.state !== 'recording') return;
    const [before = { n: 0, screen: null, cameras: [] }] = await findScenes(tx, id, 1);
    const staying = before.cameras.filter((linkId) => cameras.includes(linkId));
    const chosen = [...new Set([...staying, ...cameras])].slice(0, screen ? maxVideos - 1 : maxVideos);
    if (screen === before.screen && isDeepStrictEqual(chosen, before.cameras)) return;
    const atMs = this.platform.clock.now().getTime() - Date.parse(recording.startedAt);
    const scene = { n: before.n + 1, atMs, screen, cameras: chosen };
    await insertScene(tx, id, scene);
    this.receivers.followEverywhere(tx, id, scene);
  }

  /** Closes these links. What they have sent stays in the recording. */
  async cutOff(tx: Transaction, id: string, linkIds: string[]): Promise<void> {
    const tracks = (await findTracks(tx, [id])).filter(({ linkId }) => linkId && linkIds.includes(linkId));
    const trackIds = tracks.map((track) => track.id);
    this.receivers.cutEverywhere(tx, trackIds);
  }

  /** Lets more people than its owner fetch a recording's files. */
  shareWith(mayPlay: (db: Handle, recordingId: string, userId: string) => Promise<boolean>): void {
    this.messaging.keptFiles.shareWith(mayPlay);
  }

  /** Does nothing to one that has ended or is gone. */
  async finish(tx: Transaction, id: string): Promise<void> {
    // An ended one is not locked: its mix may hold it while a listener waits for the caller's own rows.
    if ((await findRecordings(tx, [id]))[0]?.state !== 'recording') return;
    const [recording] = await lockRecordings(tx, [id]);
    if (recording?.state !== 'recording') return;
    await updateRecordings(tx, [id], { state: 'processing', endsAt: timestamp(this.platform.clock) });
    this.collector.stopEverywhere(tx, [id]);
    await this.timeLimit.cancel(tx, id);
    await this.finishing.start(tx, id);
  }

  /** Makes a ready recording from a copy of an audio file. Not for use inside a transaction. */
  async adopt(given: NewRecording, localPath: string): Promise<void> {
    const { config, database, space } = this.platform;
    const row = this.newRow(given, 'ready', 0);
    const sound = await withScratch(config.dataDir, async (folder) => {
      const { path, extension, durationMs } = await importSound(localPath, folder, this.programs, space);
      return { fileId: await this.trackFiles.upload(row, path, extension), startMs: 0, durationMs };
    });
    await database.write(async (tx) => {
      if (!(await insertRecording(tx, row))) return this.trackFiles.discard(tx, row.id, sound.fileId);
      await this.trackFiles.add(tx, row, { id: randomUUID(), kind: 'sound', linkId: null, ...sound });
      await this.finishing.announce(tx, row);
    });
  }

  async describe(db: Handle, ids: string[]): Promise<Map<string, Recording>> {
    if (ids.length === 0) return new Map();
    const recordings = await findRecordings(db, ids);
    const ready = new Map(recordings.filter(({ state }) => state === 'ready').map(({ id }) => [id, [] as TrackRow[]]));
    const tracks = storedAmong(await findTracks(db, [...ready.keys()]));
    for (const track of tracks) ready.get(track.recordingId)?.push(track);
    const attachments = await this.messaging.keptFiles.describe(db, fileIdsOf(tracks));
    return new Map(
      recordings.map(({ id, state, transcript }) => {
        const own = ready.get(id) ?? [];
        const files = fileIdsOf(own).flatMap((fileId) => attachments.get(fileId) ?? []);
        const durationSec = own.length > 0 ? Math.max(1, Math.round(spanOf(own).durationMs / second)) : 0;
        return [id, { id, state, durationSec, files, storageKey: files[0]?.storageKey ?? null, transcript }];
      }),
    );
  }

  /** Stops them and deletes their files. A file that was also sent in a message stays for that message. */
  async remove(tx: Transaction, ids: string[]): Promise<void> {
    if ((await lockRecordings(tx, ids)).length === 0) return;
    await this.trackFiles.remove(tx, await findTracks(tx, ids));
    await deleteRecordings(tx, ids);
    this.collector.stopEverywhere(tx, ids);
  }

  async handOver(tx: Transaction, ids: string[], newOwnerId: string): Promise<void> {
    await updateRecordings(tx, ids, { ownerId: newOwnerId });
    await this.messaging.keptFiles.handOver(tx, fileIdsOf(await findTracks(tx, ids)), newOwnerId);
  }

  /** Saves what is left on this server's disk of recordings that have ended. */
  sweep(): Promise<void> {
    return this.collector.collectAll();
  }

  /** For a server that stops. What it has recorded stays on its disk, and unfinished jobs run again. */
  async close(): Promise<void> {
    this.programs.stop();
    await Promise.all([this.receivers.close(), this.collector.close()]);
  }

  private newRow(
    { id, orgId, ownerId, transcribe }: NewRecording,
    state: Recording['state'],
    seconds: number,
  ): RecordingRow {
    const { clock } = this.platform;
    const times = { startedAt: timestamp(clock), endsAt: timestamp(clock, seconds * second) };
    return { id, orgId, ownerId, state, transcribe: flag(transcribe), transcript: null, ...times };
  }
}
