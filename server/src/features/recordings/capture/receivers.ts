import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Refusal } from '@bpc/protocol';
import { second } from '../../../platform/clock';
import type { Handle, Transaction } from '../../../platform/database/database';
import type { Platform } from '../../../platform/platform';
import { Turns } from '../../../platform/turns';
import { findRecordings, findScenes, findTracks, insertTrack, lockRecordings } from '../store';
import type { RecordingRow, Scene } from '../tables';
import { PacketLog } from './packetLog';
import { openPeer, type Peer } from './peer';
import { findReach } from './reach';
import { VideoCapture } from './videoCapture';

/** A track's packets on this server's disk. */
export interface Capture {
  recordingId: string;
  trackId: string;
  path: string;
}

interface Receiver {
  recordingId: string;
  video: VideoCapture;
  close: () => Promise<void>;
}

const maxTracks = 1000;
const maxTracksPerLink = 20;
const cutTopic = 'tracks-cut';
const sceneTopic = 'recording-scene';

/** This server's peers, and the folder that they write to. */
export class Receivers {
  /** By track. Each stays here until its file is whole. */
  private readonly live = new Map<string, Receiver>();
  private readonly turns = new Turns();
  private readonly folder: string;

  constructor(private readonly platform: Platform) {
    this.folder = join(platform.config.dataDir, 'recordings');
    platform.bus.subscribe<string[]>(cutTopic, (trackIds) => void this.closeTracks(trackIds));
    platform.bus.subscribe<[string, Scene]>(sceneTopic, ([recordingId, scene]) => this.followHere(recordingId, scene));
  }

  async answer(recordingId: string, linkId: string, offerSdp: string): Promise<string> {
    const { database } = this.platform;
    const [recording] = await findRecordings(database, [recordingId]);
    await this.requireRoom(database, recording, linkId);
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    const peer = await this.open(offerSdp);
    const trackId = randomUUID();
    const path = join(this.folder, `${trackId}.${encodeURIComponent(recordingId)}`);
    try {
      // The peer and its file come before the row, so that an ending at any moment finds them or refuses the row.
      this.record(peer, recording as RecordingRow, linkId, trackId, path);
      await database.write(async (tx) => {
        const replaced = await this.requireRoom(tx, (await lockRecordings(tx, [recordingId]))[0], linkId);
        await insertTrack(tx, {
          id: trackId,
          recordingId,
          kind: 'sound',
          linkId,
          fileId: null,
          startMs: 0,
          durationMs: 0,
        });
        this.cutEverywhere(tx, replaced);
      });
      await this.catchUp(recordingId);
      return peer.answerSdp;
    } catch (error) {
      await Promise.all([peer.close(), this.closeTracks([trackId])]);
      await rm(path, { force: true });
      throw error;
    }
  }

  /** After the commit, whichever servers have these tracks stop taking them. */
  cutEverywhere(tx: Transaction, trackIds: string[]): void {
    if (trackIds.length === 0) return;
    tx.afterCommit(() => {
      this.platform.bus.publish(cutTopic, trackIds);
      return this.closeTracks(trackIds);
    });
  }

  followEverywhere(tx: Transaction, recordingId: string, scene: Scene): void {
    tx.afterCommit(() => {
      this.platform.bus.publish(sceneTopic, [recordingId, scene]);
      this.followHere(recordingId, scene);
    });
  }

  /** Takes up a recording's latest scene, for links that have not heard of it. */
  async catchUp(recordingId: string): Promise<void> {
    for (const scene of await findScenes(this.platform.database, recordingId, 1)) this.followHere(recordingId, scene);
  }

  /** Stops taking packets for one recording, or for all. */
  close(recordingId?: string): Promise<void> {
    const chosen = [...this.live].filter(([, each]) => !recordingId || each.recordingId === recordingId);
    return this.closeTracks(chosen.map(([trackId]) => trackId));
  }

  async captures(): Promise<Capture[]> {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
    return (await readdir(this.folder)).flatMap((name) => {
      const [, trackId, encoded] = /^([\da-f-]{36})\.(.+)$/.exec(name) ?? [];
      return trackId && encoded
        ? { trackId, recordingId: decodeURIComponent(encoded), path: join(this.folder, name) }
        : [];
    });
  }

  private followHere(recordingId: string, scene: Scene): void {
    for (const each of this.live.values()) if (each.recordingId === recordingId) each.video.follow(scene);
  }

  /** Refuses one more track where none fits, and otherwise gives the link's earlier ones. */
  private async requireRoom(db: Handle, recording: RecordingRow | undefined, linkId: string): Promise<string[]> {
    if (recording?.state !== 'recording' || Date.parse(recording.endsAt) <= this.platform.clock.now().getTime())
      throw new Refusal('conflict', 'This recording has ended.');
    const tracks = await findTracks(db, [recording.id]);
    const earlier = tracks.filter((track) => track.linkId === linkId);
    if (tracks.length >= maxTracks || earlier.length >= maxTracksPerLink)
      throw new Refusal('limit_reached', 'This recording has reconnected too often to take more sound.');
    return earlier.map(({ id }) => id);
  }

  /** One at a time, since two peers that look for a free port at once would choose the same. */
  private async open(offerSdp: string): Promise<Peer> {
    const { config, clock } = this.platform;
    const reach = await findReach(config);
    return new Promise((resolve, reject) => {
      void this.turns.take('port', () => openPeer(offerSdp, reach, config.recorder.ports, clock).then(resolve, reject));
    });
  }

  private record(peer: Peer, recording: RecordingRow, linkId: string, trackId: string, path: string): void {
    const { clock } = this.platform;
    const [startMs, endMs] = [Date.parse(recording.startedAt), Date.parse(recording.endsAt)];
    const file = new PacketLog(path, (endMs - startMs) / second, this.platform);
    const elapsedMs = (): number => clock.now().getTime() - startMs;
    const video = new VideoCapture(peer, { id: linkId, soundPath: path, elapsedMs }, this.platform);
    peer.onAudio = ({ header: { timestamp, ssrc }, payload }) =>
      file.append({ arrivedMs: elapsedMs(), timestamp, ssrc, payload });
    let closing: Promise<void> | undefined;
    const shut = async (): Promise<void> => {
      cancelLimit();
      await Promise.allSettled([file.close(), video.close(), peer.close()]);
      this.live.delete(trackId);
    };
    const close = (): Promise<void> => (closing ??= shut());
    // This holds even if no word of the ending reaches this server.
    const cancelLimit = clock.after(endMs - clock.now().getTime(), () => void close());
    this.live.set(trackId, { recordingId: recording.id, video, close });
  }

  private async closeTracks(trackIds: string[]): Promise<void> {
    await Promise.all(trackIds.map(async (trackId) => this.live.get(trackId)?.close()));
  }
}
