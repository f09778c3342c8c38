import { type CallRecord, type EndReason, isLiveCall, limits, routes } from '@bpc/protocol';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import type { ApiClient } from '@/api/client';
import { notifyFailure } from '@/api/describeFailure';
import { routeToSpeaker } from '@/device/audioRoute';
import { onPageClose } from '@/device/pageClose';
import { mayAskForMedia } from '@/device/webrtc';
import { type OwnCall, requestCall, useCallStore } from '@/stores/callStore';
import { notify } from '@/utils/notify';
import type { Link } from '../link';
import { insist } from './insist';
import type { LiveCalls } from './liveCalls';
import { Offers } from './offers';
import { Voice } from './voice';
import { VoicemailLeaving } from './voicemailLeaving';

/** This app's place in one call. */
interface Seat {
  id: string;
  callId: string;
  voice: Voice;
  ringLimit?: ReturnType<typeof setTimeout>;
}

/** A little longer than the server's, whose word is better when it comes. */
const ringLimitMs = (limits.ringSeconds + 2) * 1000;
const mishaps: (EndReason | null)[] = ['busy', 'unreachable', 'lost'];

function change(changes: Partial<OwnCall>): void {
  useCallStore.setState(({ call }) => ({ call: call && { ...call, ...changes } }));
}

function markEnded(): void {
  const { record, seated, answeredAt } = useCallStore.getState().call ?? {};
  if (!record || !seated) return;
  const durationSec = answeredAt ? Math.ceil((Date.now() - answeredAt) / 1000) : 0;
  useCallStore.setState({ hungUp: { ...record, state: 'ended', durationSec } });
}

/** Carries one call at a time. The server decides each state, and this follows the records that name its seat. */
export class CallEngine {
  readonly offers: Offers;
  readonly voicemail: VoicemailLeaving;
  private seat?: Seat;
  /** Seats given up before the server had them. A call that turns up in one is hung up. */
  private readonly vacated = new Set<string>();
  private running = false;

  constructor(
    private readonly api: ApiClient,
    private readonly link: Link,
    private readonly calls: LiveCalls,
  ) {
    this.offers = new Offers(calls);
    this.voicemail = new VoicemailLeaving(api, link);
  }

  /** Returns a way to stop, which ends the call. */
  start(): () => void {
    this.running = true;
    const stops = [
      this.offers.start(),
      this.calls.listen((record) => this.follow(record)),
      this.link.on('ready', () => this.attend()),
      useCallStore.subscribe(() => this.takeRequest()),
      onPageClose(() => this.endAsPageCloses()),
    ];
    this.takeRequest();
    return () => {
      this.running = false;
      for (const stop of stops) stop();
      this.end();
      this.voicemail.leave(false);
      useCallStore.setState({}, true);
    };
  }

  /** Answers a call, or takes it over from my other device. Any call in progress ends first. */
  accept(id: string): void {
    this.end();
    void this.sit({ id: () => id, record: this.calls.find(id) }, (seat) =>
      this.api.call(routes.acceptCall, { params: { id }, body: { seat: seat.id } }),
    );
  }

  decline(id: string): void {
    this.offers.silence(id);
    const isRinging = (): boolean => this.running && this.calls.find(id)?.state === 'ringing';
    if (!isRinging()) return;
    void insist(async () => this.calls.merge(await this.api.call(routes.declineCall, { params: { id } })), isRinging);
  }

  /** Lets go of the microphone and the screen at once, and tells the server for as long as that takes. */
  end(): void {
    const { seat } = this;
    if (!seat) return;
    this.offers.silence(seat.callId);
    this.vacate(seat);
    if (this.calls.find(seat.callId)?.seat === null) this.decline(seat.callId);
  }

  mute(muted: boolean): void {
    this.seat?.voice.mute(muted);
    change({ muted });
  }

  async setSpeaker(speaker: boolean): Promise<void> {
    await routeToSpeaker(speaker);
    change({ speaker });
  }

  private takeRequest(): void {
    const { request } = useCallStore.getState();
    if (!request) return;
    requestCall(undefined);
    if (this.seat) return;
    if ('acceptId' in request) return this.accept(request.acceptId);
    const { to, shownName = to, anyway, onPlaced } = request;
    void this.sit({ id: randomUUID, shownName }, async ({ id, callId }) => {
      const record = await this.api.call(routes.placeCall, { body: { to, anyway, id: callId, seat: id } });
      onPlaced?.(record.id);
      return record;
    });
  }

  /** Shows the call at once. The microphone comes before the server, so that nobody is rung by a mute caller. */
  private async sit(
    shown: Pick<OwnCall, 'record' | 'shownName'> & { id: () => string },
    claim: (seat: Seat) => Promise<CallRecord>,
  ): Promise<void> {
    // Such a page cannot make ids either.
    if (!mayAskForMedia) return useCallStore.setState({ microphoneProblem: 'insecure' });
    this.voicemail.leave(true);
    const id = shown.id();
    const seat = { id: randomUUID(), callId: id, voice: new Voice(this.link, id, (sound) => change({ sound })) };
    this.seat = seat;
    const call = { ...shown, id, seated: false, muted: false, speaker: false, sound: 'connecting' } as const;
    useCallStore.setState({ call, minimised: false, microphoneProblem: undefined });
    try {
      if (await seat.voice.open()) this.calls.merge(await claim(seat));
      else this.vacate(seat);
    } catch (error) {
      if (seat !== this.seat || useCallStore.getState().call?.seated) return;
      this.vacate(seat);
      notifyFailure(error);
    }
  }

  private follow(record: CallRecord): void {
    if (record.seat && this.vacated.has(record.seat)) return this.hangUp(record.id, record.seat);
    const { seat } = this;
    const { call } = useCallStore.getState();
    if (!seat || record.id !== call?.id) return;
    if (!isLiveCall(record)) return this.conclude(seat, record);
    if (record.seat !== seat.id) {
      if (!call.seated) return;
      this.release(seat);
      return notify(t('liveCall:ended.moved'));
    }
    // The server rounds its duration up, and its clock need not be this device's.
    const answeredAt = record.answeredAt ? Date.now() - Math.max(0, record.durationSec - 1) * 1000 : undefined;
    change({ record, seated: true, answeredAt: call.answeredAt ?? answeredAt });
    if (!call.seated) this.attend();
    if (record.answeredAt) clearTimeout(seat.ringLimit);
    else seat.ringLimit ??= setTimeout(() => this.ringOut(), ringLimitMs);
    seat.voice.follow(record.media);
  }

  private conclude(seat: Seat, record: CallRecord): void {
    const wasMine = record.seat === seat.id;
    this.release(seat);
    if (wasMine && record.voicemailFor) return this.voicemail.offer(record);
    const reason = wasMine ? record.reason : null;
    notify(t(`liveCall:ended.${reason ?? 'plain'}`), mishaps.includes(reason) ? 'error' : 'info');
  }

  private ringOut(): void {
    this.end();
    notify(t('liveCall:ended.no_answer'));
  }

  private attend(): void {
    const { seat } = this;
    if (!seat || !useCallStore.getState().call?.seated) return;
    void insist(
      () => this.link.ask('call:attend', { id: seat.callId, seat: seat.id }),
      () => seat === this.seat && this.link.online,
    );
  }

  private vacate(seat: Seat): void {
    if (seat !== this.seat) return;
    markEnded();
    this.release(seat);
    this.vacated.add(seat.id);
    if (this.calls.find(seat.callId)?.seat === seat.id) this.hangUp(seat.callId, seat.id);
  }

  private hangUp(id: string, seatId: string): void {
    this.vacated.delete(seatId);
    const isStillMine = (): boolean => this.calls.find(id)?.seat === seatId;
    if (!isStillMine()) return;
    void insist(
      async () => this.calls.merge(await this.api.call(routes.endCall, { params: { id } })),
      () => this.running && isStillMine(),
    );
  }

  private release(seat: Seat): void {
    clearTimeout(seat.ringLimit);
    seat.voice.close();
    this.seat = undefined;
    useCallStore.setState({ call: undefined, minimised: false });
  }

  /** Only a `keepalive` request outlives its page. If it is lost, the server ends the call that nothing attends. */
  private endAsPageCloses(): void {
    const { call } = useCallStore.getState();
    if (call?.seated) {
      const url = this.api.serverUrl + routes.endCall.path.replace(':id', call.id);
      this.api
        .withToken((token) =>
          fetch(url, { method: 'POST', keepalive: true, headers: { authorization: `Bearer ${token}` } }),
        )
        .catch(() => {});
    }
    if (this.seat) this.vacate(this.seat);
  }
}
