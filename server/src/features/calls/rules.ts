// What each event does to a call. These rules touch no storage, and change the call that they are given.
import { type CallState, type EndReason, isLiveCall, limits, Refusal } from '@bpc/protocol';
import { minute, second } from '../../platform/clock';
import type { LineProgress } from '../carrier';
import type { Call, Leg } from './tables';

const ringMs = limits.ringSeconds * second;
/** Longer than the ringing, so that a call placed by a script, which nothing attends, can still ring out. */
const firstLeaseMs = minute;

export type NewLeg = Pick<Leg, 'id' | 'userId' | 'remoteKind' | 'remoteNumber' | 'remoteUserId' | 'localNumber'> &
  Partial<Pick<Leg, 'via' | 'viaUserId' | 'forLegId' | 'through' | 'deviceId' | 'seat' | 'extension' | 'contactId'>>;

const after = (now: Date, ms: number): string => new Date(now.getTime() + ms).toISOString();

export const isTalking = ({ state }: Leg): boolean => state === 'active' || state === 'held';
export const isBeingRung = (leg: Leg): boolean => isLiveCall(leg) && !isTalking(leg) && leg.direction === 'inbound';
export const isPresent = (leg: Leg): boolean => isLiveCall(leg) && !isBeingRung(leg);

/** A call that went to a cover is missed once the cover misses it, and then by the person who was called. */
export function wentUnanswered(legs: Leg[], legId: string): boolean {
  const leg = legs.find(({ id }) => id === legId);
  return !leg?.forLegId && (legs.find(({ forLegId }) => forLegId === legId) ?? leg)?.state === 'missed';
}

export const callOver = (): Refusal => new Refusal('conflict', 'This call has ended.');

export function requireTalking(leg: Leg): void {
  if (!isLiveCall(leg)) throw callOver();
  if (!isTalking(leg)) throw new Refusal('conflict', 'Wait until the call is answered.');
}

function addLeg(call: Call, given: NewLeg, direction: Leg['direction'], state: CallState, now: Date): Leg {
  const leg: Leg = {
    callId: call.id,
    recordId: call.legs.some(({ userId }) => userId === given.userId) ? given.id : call.id,
    direction,
    state,
    reason: null,
    via: null,
    viaUserId: null,
    forLegId: null,
    covered: 0,
    through: null,
    deviceId: null,
    seat: null,
    startedAt: now.toISOString(),
    answeredAt: null,
    endedAt: null,
    dueAt: direction === 'inbound' ? after(now, ringMs) : given.userId && after(now, firstLeaseMs),
    moveUntil: null,
    seen: 1,
    voicemailLegId: null,
    voicemailId: null,
    voicemail: null,
    ...given,
  };
  call.legs.push(leg);
  return leg;
}

function close(leg: Leg, now: Date, reason: EndReason | null = null): void {
  const isMissed = leg.userId !== null && isBeingRung(leg);
  leg.state = isMissed ? 'missed' : reason === 'unreachable' || reason === 'lost' ? 'failed' : 'ended';
  leg.seen = isMissed && reason !== 'declined' ? 0 : 1;
  Object.assign(leg, { reason, endedAt: now.toISOString(), dueAt: null, moveUntil: null });
}

function connect(leg: Leg, now: Date): void {
  leg.state = 'active';
  leg.answeredAt = now.toISOString();
  leg.dueAt = leg.userId && after(now, firstLeaseMs);
}

/** Draws the consequences of a change for everyone else. `gone` is the leg that has just closed, if one has. */
function settle(call: Call, now: Date, gone?: Leg): void {
  const [present, rung] = [call.legs.filter(isPresent), call.legs.filter(isBeingRung)];
  const live = [...present, ...rung];
  if (present.length === 0 || live.length === 1 || live.every(({ userId }) => !userId)) {
    // A caller cannot tell being declined from ringing out.
    const reason = gone?.reason === 'declined' ? 'no_answer' : gone?.reason === 'transferred' ? null : gone?.reason;
    for (const leg of live) {
      if (gone?.state === 'missed' && isPresent(leg)) leg.voicemailLegId = gone.forLegId ?? gone.id;
      close(leg, now, isPresent(leg) ? reason : null);
    }
  }
  const waiting = call.legs.find((leg) => isPresent(leg) && !isTalking(leg));
  if (waiting && call.legs.some(isTalking)) connect(waiting, now);
  else if (waiting && rung.some(({ state }) => state === 'ringing')) waiting.state = 'ringing';
  // Its owner must not hear what is said after they have left.
  if (!call.legs.some((leg) => leg.id === call.recordingLegId && isTalking(leg))) stopRecording(call);
}

export function start(call: Call, caller: NewLeg, now: Date): Leg {
  return addLeg(call, caller, 'outbound', 'dialing', now);
}

function requireRoomFor(call: Call, party: NewLeg): void {
  const live = call.legs.filter(isLiveCall);
  const isSame = (leg: Leg): boolean =>
    party.userId ? leg.userId === party.userId : !leg.userId && leg.remoteNumber === party.remoteNumber;
  if (live.some(isSame)) throw new Refusal('conflict', 'They are already in this call.');
  if (live.length >= limits.callParties + (party.via === 'transfer' ? 1 : 0)) {
    throw new Refusal('limit_reached', `A call can have at most ${limits.callParties} people.`);
  }
}

/** `passer` is the leg that transfers the call, and so leaves it. */
export function invite(call: Call, party: NewLeg, now: Date, passer?: Leg): void {
  requireRoomFor(call, party);
  addLeg(call, party, 'inbound', party.userId ? 'ringing' : 'dialing', now);
  if (passer) close(passer, now, 'transferred');
  settle(call, now, passer);
}

/** Goes past someone who is off duty, to their cover or their voicemail. Their own leg never rings. */
export function divert(call: Call, party: NewLeg, cover: NewLeg | undefined, now: Date, passer?: Leg): void {
  requireRoomFor(call, party);
  const quiet = addLeg(call, party, 'inbound', 'ringing', now);
  close(quiet, now, 'off_duty');
  if (passer) close(passer, now, 'transferred');
  if (cover) invite(call, { ...cover, via: 'cover', viaUserId: party.userId, forLegId: quiet.id }, now);
  else settle(call, now, quiet);
}

export function accept(call: Call, leg: Leg, taker: { deviceId: string; seat: string }, now: Date): void {
  if (!isLiveCall(leg)) throw callOver();
  if (leg.seat === taker.seat) return;
  if (isBeingRung(leg)) connect(leg, now);
  else if (leg.moveUntil) Object.assign(leg, { moveUntil: null, dueAt: after(now, firstLeaseMs) });
  else throw new Refusal('conflict', 'This call was answered on another device.');
  Object.assign(leg, taker);
  for (const quiet of call.legs) if (quiet.id === leg.forLegId) Object.assign(quiet, { covered: 1, seen: 1 });
  settle(call, now);
}

/** Hangs up, which for a leg that is being rung is to decline. */
export function leave(call: Call, leg: Leg, now: Date, reason: EndReason | null = null): void {
  if (!isLiveCall(leg)) return;
  close(leg, now, reason ?? (isBeingRung(leg) ? 'declined' : null));
  settle(call, now, leg);
}

export function hold(leg: Leg, on: boolean): void {
  requireTalking(leg);
  leg.state = on ? 'held' : 'active';
}

export function offerMove(leg: Leg, on: boolean, now: Date): void {
  requireTalking(leg);
  leg.moveUntil = on ? after(now, ringMs) : null;
}

export function startRecording(call: Call, leg: Leg, recordingId: string): void {
  requireTalking(leg);
  if (call.recordingId) throw new Refusal('conflict', 'This call is already being recorded.');
  Object.assign(call, { recordingId, recordingLegId: leg.id });
}

export function stopRecording(call: Call): void {
  Object.assign(call, { recordingId: null, recordingLegId: null });
}

/** News from the carrier, which can come late or twice. */
export function advanceLine(call: Call, line: Leg, status: LineProgress, now: Date): void {
  if (status === 'hung_up') leave(call, line, now);
  else if (status === 'failed') leave(call, line, now, 'unreachable');
  else if (!isBeingRung(line)) return;
  else if (status === 'busy') leave(call, line, now, 'busy');
  else {
    if (status === 'ringing') line.state = 'ringing';
    else if (line.state === 'ringing') connect(line, now);
    settle(call, now);
  }
}

/** Ends whatever has run out of time, earliest first. */
export function expire(call: Call, now: Date): void {
  const isPast = (time: string | null): boolean => time !== null && time <= now.toISOString();
  for (const leg of [...call.legs].sort((a, b) => (a.dueAt ?? '').localeCompare(b.dueAt ?? ''))) {
    if (isPast(leg.moveUntil)) leg.moveUntil = null;
    // Dated to its deadline, so that a server that was down adds nothing to a call's duration.
    if (leg.dueAt && isPast(leg.dueAt)) leave(call, leg, new Date(leg.dueAt), isBeingRung(leg) ? 'no_answer' : 'lost');
  }
}

export function nextDeadline({ legs }: Call): string | undefined {
  return legs.flatMap(({ dueAt, moveUntil }) => [dueAt ?? [], moveUntil ?? []].flat()).sort()[0];
}
