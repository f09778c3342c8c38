import type { Room, RoomChange, RoomEvents, RoomPayload, RoomRequest, SeatStatus } from '@bpc/protocol';
import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { describeFailure } from '@/api/describeFailure';
import { Unreachable } from '@/api/failure';
import { onNetworkChange } from '@/device/activity';
import { holdAudioRoute } from '@/device/audioRoute';
import { onPageClose } from '@/device/pageClose';
import { mayAskForMedia } from '@/device/webrtc';
import { insist } from '../calls/insist';
import { mediaProblem } from '../media/mediaProblem';
import { JanusMedia } from './janusMedia';
import { openPeerMedia, openRecorderMedia } from './linkedMedia';
import { type Device, OwnDevices } from './ownDevices';
import { catchUp } from './roomChanges';
import { isLarge, type MediaOwner, type RoomMedia } from './roomMedia';
import { RoomSocket } from './roomSocket';
import type { Ending, Entrance, Visit } from './visit';

const openMedia = ({ media }: Room, owner: MediaOwner): RoomMedia =>
  media === 'janus' ? new JanusMedia(owner) : openPeerMedia(owner);

/** One visit to a meeting, by a colleague or a guest. Once it has ended it holds nothing, however late that comes. */
export class RoomEngine {
  readonly store = createStore<Visit>(() => ({
    isWaiting: false,
    isReconnecting: false,
    lobby: [],
    switches: { mic: false, camera: false, screen: false },
    chosen: {},
    mine: {},
    feeds: new Map(),
  }));
  private readonly devices = new OwnDevices((device) => this.takeDevices(device));
  private readonly undo: (() => void)[] = [];
  private socket?: RoomSocket;
  private stream?: MediaStream;
  /** Empty until this session has seen the room. */
  private media: RoomMedia[] = [];
  private earlySignals: RoomEvents['signal'][] = [];
  private ahead: RoomChange[] = [];
  private watchedIds: string[] = [];
  private isSyncing = false;
  private ended = false;

  constructor(private readonly entrance: Entrance) {
    this.store.setState({ chosen: entrance.switches ?? {} });
  }

  /** The microphone comes before the server, so that nobody joins without one. */
  async enter(): Promise<void> {
    if (!mayAskForMedia) return this.end({ reason: 'microphone', problem: 'insecure' });
    this.undo.push(onPageClose(() => this.leave('closed')));
    this.stream = await this.devices.open('mic').catch((error: Error) => {
      return void this.end({ reason: 'microphone', problem: mediaProblem(error) });
    });
    if (this.ended) return;
    this.undo.push(holdAudioRoute('video'));
    // Without a camera, it is sound alone.
    if (this.store.getState().chosen.camera !== false) {
      this.devices
        .open('camera')
        .catch((error: Error) => mediaProblem(error) === 'denied' && this.say(t('meetingRoom:soundOnly')));
    }
    await this.entrance.getTicket().then(
      (ticket) => this.connect(ticket),
      (error: unknown) => this.end({ reason: 'failure', error }),
    );
  }

  leave(reason: 'left' | 'closed' = 'left'): void {
    this.socket?.tell('leave', null);
    this.end({ reason });
  }

  /** Muting keeps the microphone open. The camera and the screen are given back. */
  turn(device: Device, on: boolean): void {
    if (this.ended) return;
    this.store.setState(({ chosen }) => ({ chosen: { ...chosen, [device]: on }, notice: undefined }));
    if (device === 'mic') this.takeDevices(device);
    else if (!on) this.devices.release(device);
    // A microphone that `enter` is still to open is left to it.
    if (!on || !this.stream) return;
    this.devices.open(device).catch((error: Error) => {
      const problem = mediaProblem(error);
      // Closing the browser's picker counts as a refusal.
      if (device !== 'screen' || problem !== 'denied') this.say(t(`meetingRoom:problems.${device}`));
    });
  }

  watch(ids: string[]): void {
    this.watchedIds = ids;
    this.followScene();
  }

  /** Resolves to whether it worked, and says why not. */
  async ask<Request extends RoomRequest>(request: Request, payload: RoomPayload<Request>): Promise<boolean> {
    try {
      if (!this.socket) throw new Unreachable();
      await this.socket.ask(request, payload);
      return true;
    } catch (error) {
      this.say(describeFailure(error));
      return false;
    }
  }

  say(notice: string | undefined): void {
    this.store.setState({ notice });
  }

  private connect(ticket: string): void {
    if (this.ended) return;
    const socket = new RoomSocket(this.entrance.serverUrl, ticket, {
      status: (status) => this.takeStatus(status),
      room: (room) => this.takeRoom(room),
      change: (change) => this.advance(this.store.getState().room, [change]),
      lobby: (lobby) => this.store.setState({ lobby }),
      signal: (signal) => this.receive(signal),
      dropped: () => this.store.setState({ isReconnecting: true }),
      renewed: () => this.closeMedia(),
      refused: (error) => this.end({ reason: 'failure', error }),
    });
    this.socket = socket;
    this.undo.push(
      onNetworkChange(() => socket.connect()),
      () => socket.close(),
    );
    socket.connect();
  }

  private takeStatus(status: SeatStatus): void {
    if (status !== 'in' && status !== 'lobby') return this.end({ reason: status === 'left' ? 'elsewhere' : status });
    this.store.setState({ isWaiting: status === 'lobby', isReconnecting: false });
    if (status !== 'in') return;
    for (const media of this.media) media.resume?.();
    this.sync();
  }

  private sync(): void {
    this.isSyncing = true;
    this.keepAsking('sync', () => null);
  }

  private takeRoom(room: Room): void {
    const { socket, stream } = this;
    if (!socket || !stream) return;
    this.isSyncing = false;
    const known = this.store.getState().room;
    if (!known && isLarge(room)) this.joinQuietly();
    if (this.media.length === 0) {
      const onChange = (): void => this.store.setState({ feeds: this.media[0]?.feeds ?? new Map() });
      const owner = { stream, socket, onChange, say: (notice?: string) => this.say(notice) };
      this.media = [openMedia(room, owner), openRecorderMedia(owner)];
    }
    // Changes can overtake the answer to `sync`.
    this.advance(known && known.rev > room.rev ? known : room, []);
    for (const signal of this.earlySignals.splice(0)) this.receive(signal);
    if (room.participants.some(({ id, screen }) => screen && id !== room.myId)) this.devices.release('screen');
    this.keepAsking('switches', () => this.store.getState().switches);
  }

  private joinQuietly(): void {
    this.turn('mic', false);
    this.turn('camera', false);
    this.say(t('meetingRoom:joinedMuted'));
  }

  private advance(from: Room | undefined, changes: RoomChange[]): void {
    this.ahead.push(...changes);
    if (!from) return;
    const { room, ahead } = catchUp(from, this.ahead);
    const sharerOf = ({ participants }: Room): string | undefined => participants.find(({ screen }) => screen)?.id;
    this.ahead = ahead;
    this.store.setState({ room });
    this.followScene();
    if (sharerOf(from) === room.myId && (sharerOf(room) ?? room.myId) !== room.myId) this.devices.release('screen');
    if (ahead.length > 0 && !this.isSyncing) this.sync();
  }

  private receive(signal: RoomEvents['signal']): void {
    if (this.media.length === 0) this.earlySignals.push(signal);
    for (const media of this.media) media.receive(signal);
  }

  private takeDevices(changed: Device): void {
    const mine = this.devices.tracks;
    if (mine.mic) mine.mic.enabled = this.store.getState().chosen.mic !== false;
    const switches = { mic: !!mine.mic?.enabled, camera: !!mine.camera, screen: !!mine.screen };
    this.store.setState({ mine, switches });
    this.followScene();
    if (this.media.length > 0) this.keepAsking('switches', () => this.switchOf(changed));
  }

  private switchOf(device: Device): RoomPayload<'switches'> {
    return { [device]: this.store.getState().switches[device] };
  }

  private followScene(): void {
    const { room, mine } = this.store.getState();
    if (room) for (const media of this.media) media.follow({ room, mine, watchedIds: this.watchedIds });
  }

  /** It gives up with the connection, since the next one starts by syncing and telling the switches. */
  private keepAsking<Request extends RoomRequest>(request: Request, payload: () => RoomPayload<Request>): void {
    void insist(
      async () => this.socket?.ask(request, payload()),
      () => !this.ended && !this.store.getState().isReconnecting,
    );
  }

  private closeMedia(): void {
    for (const media of this.media.splice(0)) media.close();
    this.earlySignals = [];
  }

  private end(ending: Ending): void {
    if (this.ended) return;
    this.ended = true;
    this.closeMedia();
    this.devices.close();
    for (const undo of this.undo.splice(0)) undo();
    this.entrance.onEnd(ending);
  }
}
