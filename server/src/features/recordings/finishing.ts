import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Recording } from '@bpc/protocol';
import { day, minute, second, timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import { withScratch } from '../../platform/files/scratch';
import type { JobKind } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import { Signal } from '../../platform/signal';
import type { Collector } from './capture/collector';
import { filmBytesPerSecond, renderFilm } from './picture/film';
import { planShots } from './picture/shots';
import {
  groupsBytesPerSecond,
  isMissingProgram,
  m4aBytesPerSecond,
  type Programs,
  type Source,
  speechBytesPerSecond,
} from './sound/programs';
import { findScenes, findTracks, lockRecordings, updateRecordings } from './store';
import type { RecordingRow, TrackRow } from './tables';
import { type LocalTrack, spanOf, storedAmong, type StoredTrack, type TrackFiles } from './tracks';

export interface RecordingChange {
  id: string;
  ownerId: string;
  state: Recording['state'];
}

type Product = 'a mix' | 'a transcript';

/** How long a mix waits for a track whose server is down. A later one is still mixed in. */
const patienceMs = 5 * minute;
const maxTranscriptLength = 20_000;

const idsOf = (tracks: TrackRow[]): string => tracks.map(({ id }) => id).join();

/** Those with sound, timed from one moment of the recording. */
const soundsOf = (tracks: LocalTrack[], fromMs: number): Source[] =>
  tracks.flatMap(({ kind, path, startMs }) =>
    kind === 'sound' || kind === 'film' ? { path, delayMs: startMs - fromMs } : [],
  );

/** Makes one file of an ended recording's tracks, and then its transcript. */
export class Finishing {
  readonly changed = new Signal<RecordingChange>();
  private readonly mixJob: JobKind<string>;
  private readonly transcriptJob: JobKind<string>;

  constructor(
    private readonly platform: Platform,
    private readonly collector: Collector,
    private readonly trackFiles: TrackFiles,
    private readonly programs: Programs,
  ) {
    const { jobs } = platform;
    this.mixJob = jobs.define('recording-mix', (id: string) => this.mix(id), { long: true });
    this.transcriptJob = jobs.define('recording-transcript', (id: string) => this.transcribe(id), { long: true });
    collector.completed.listen((tx, id) => this.start(tx, id));
  }

  start(tx: Transaction, id: string, at?: string): Promise<void> {
    return this.mixJob.schedule(tx, id, { key: id, at });
  }

  async announce(tx: Transaction, { id, ownerId, state, transcribe }: RecordingRow): Promise<void> {
    if (state === 'ready' && transcribe) await this.transcriptJob.schedule(tx, id, { key: id });
    await this.changed.emit(tx, { id, ownerId, state });
  }

  private async mix(id: string): Promise<void> {
    const { database } = this.platform;
    await this.collector.collect(id);
    const due = await database.write((tx) => this.takeIfDue(tx, id));
    if (!due) return;
    const mixed = await this.mixFile(due.recording, due.tracks);
    await database.write(async (tx) => {
      const [recording] = await lockRecordings(tx, [id]);
      const tracks = storedAmong(await findTracks(tx, [id]));
      if (!recording || idsOf(tracks) !== idsOf(due.tracks)) {
        if (mixed) await this.trackFiles.discard(tx, id, mixed.fileId);
        return recording && this.start(tx, id);
      }
      if (mixed) {
        await this.trackFiles.remove(tx, tracks);
        await this.trackFiles.add(tx, recording, { id: randomUUID(), linkId: null, ...mixed, ...spanOf(tracks) });
      }
      const state = tracks.length > 0 ? 'ready' : 'empty';
      if (state === recording.state && !mixed) return;
      await updateRecordings(tx, [id], { state });
      await this.announce(tx, { ...recording, state });
    });
  }

  /** While tracks are still awaited, it puts the job off instead. The last of them brings it forward again. */
  private async takeIfDue(
    tx: Transaction,
    id: string,
  ): Promise<{ recording: RecordingRow; tracks: StoredTrack[] } | undefined> {
    const [recording] = await lockRecordings(tx, [id]);
    if (!recording) return undefined;
    const all = await findTracks(tx, [id]);
    const tracks = storedAmong(all);
    const waitedMs = this.platform.clock.now().getTime() - Date.parse(recording.endsAt);
    // With nothing else to offer, it waits far longer before it calls the recording empty.
    if (tracks.length === all.length || waitedMs >= (tracks.length > 0 ? patienceMs : day))
      return { recording, tracks };
    await this.start(tx, id, timestamp(this.platform.clock, minute));
    return undefined;
  }

  /** Undefined when the tracks stay as they are. */
  private async mixFile(
    recording: RecordingRow,
    tracks: StoredTrack[],
  ): Promise<Pick<StoredTrack, 'kind' | 'fileId'> | undefined> {
    if (tracks.every(({ linkId }) => linkId === null)) return undefined;
    const { config, database } = this.platform;
    const kind = tracks.every((track) => track.kind === 'sound') ? 'sound' : 'film';
    const span = spanOf(tracks);
    return withScratch(config.dataDir, async (folder) => {
      const copies = await this.trackFiles.fetch(tracks, folder);
      const sounds = soundsOf(copies, span.startMs);
      const shots = kind === 'film' && planShots(copies, await findScenes(database, recording.id), span);
      const path = await this.make('a mix', tracks, m4aBytesPerSecond + (shots ? filmBytesPerSecond : 0), async () => {
        const mix = join(folder, 'mix');
        if (sounds.length > 0) await this.programs.mixToM4a(sounds, mix);
        return shots ? renderFilm(this.programs, shots, sounds.length > 0 ? mix : undefined, folder) : mix;
      });
      if (!path) return undefined;
      return { kind, fileId: await this.trackFiles.upload(recording, path, shots ? 'mp4' : 'm4a') };
    });
  }

  private async transcribe(id: string): Promise<void> {
    const { database, config } = this.platform;
    const tracks = storedAmong(await findTracks(database, [id]));
    if (tracks.length === 0) return;
    const printed = await withScratch(config.dataDir, async (folder) => {
      const sounds = soundsOf(await this.trackFiles.fetch(tracks, folder), spanOf(tracks).startMs);
      return this.make('a transcript', tracks, speechBytesPerSecond, () =>
        this.programs.transcribe(sounds, join(folder, 'speech.wav')),
      );
    });
    const transcript = printed
      ?.replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .slice(0, maxTranscriptLength);
    if (!transcript) return;
    await database.write(async (tx) => {
      const [recording] = await lockRecordings(tx, [id]);
      if (!recording || recording.transcript === transcript) return;
      await updateRecordings(tx, [id], { transcript });
      await this.changed.emit(tx, { id, ownerId: recording.ownerId, state: recording.state });
    });
  }

  /** Runs programs once there is room for what they write. Until then it throws, and the job waits. */
  private make(
    what: Product,
    tracks: TrackRow[],
    bytesPerSecond: number,
    run: () => Promise<string | undefined>,
  ): Promise<string | undefined> {
    const bytes = (spanOf(tracks).durationMs / second) * (bytesPerSecond + groupsBytesPerSecond(tracks.length));
    return this.platform.space.withRoom(Math.ceil(bytes), () =>
      run().catch((error: unknown) => this.goWithout(what, error)),
    );
  }

  /** A program's failure loses no track. One that a shutdown cut short runs again. */
  private goWithout(what: Product, err: unknown): undefined {
    if (this.programs.isStopped) throw err;
    if (what === 'a transcript' || !isMissingProgram(err)) this.platform.log.warn({ err }, `could not make ${what}`);
    return undefined;
  }
}
