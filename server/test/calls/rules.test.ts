import { type CallState, isLiveCall, Refusal } from '@bpc/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linksOf } from '../../src/features/calls/links';
import * as rules from '../../src/features/calls/rules';
import type { Call, Leg } from '../../src/features/calls/tables';

const allowed: Record<CallState, CallState[]> = {
  dialing: ['ringing', 'ended', 'failed'],
  ringing: ['active', 'missed', 'ended', 'failed'],
  active: ['held', 'ended', 'failed'],
  held: ['active', 'ended', 'failed'],
  ended: [],
  missed: [],
  failed: [],
};

const parties = ['ana', 'ben', 'cleo', '+1', '+2'];
let made = 0;
const newLeg = (party: string, more = {}): rules.NewLeg => ({
  id: String(++made).padStart(9, '0'),
  userId: party.startsWith('+') ? null : party,
  remoteKind: 'number',
  remoteNumber: party,
  remoteUserId: null,
  localNumber: null,
  ...more,
});

/** Dee is off duty. No outside party covers, so one stands for having no cover. */
const coverBy = (party: string) => (party.startsWith('+') ? undefined : newLeg(party));

type Step = (call: Call, leg: Leg, now: Date, party: string) => void;
const byPerson: Step[] = [
  (call, leg, now) => rules.accept(call, leg, { deviceId: 'device', seat: `seat${++made}` }, now),
  (call, leg, now) => rules.leave(call, leg, now),
  (_, leg) => rules.hold(leg, leg.state === 'active'),
  (_, leg, now) => rules.offerMove(leg, true, now),
  (call, leg) => rules.startRecording(call, leg, 'recording'),
  ...(['added', 'transfer'] as const).map((via): Step => (call, leg, now, party) => {
    rules.requireTalking(leg);
    rules.invite(call, newLeg(party, { via }), now, via === 'transfer' ? leg : undefined);
  }),
  ...(['added', 'transfer'] as const).map((via): Step => (call, leg, now, party) => {
    rules.requireTalking(leg);
    rules.divert(call, newLeg('dee', { via }), coverBy(party), now, via === 'transfer' ? leg : undefined);
  }),
];
const byCarrier = (['ringing', 'answered', 'ringing', 'answered', 'busy', 'failed', 'hung_up'] as const).map(
  (status): Step =>
    (call, leg, now) =>
      rules.advanceLine(call, leg, status, now),
);

function check(before: Call, call: Call) {
  for (const [index, { state }] of before.legs.entries()) {
    expect([state, ...allowed[state]]).toContain(call.legs[index].state);
  }
  const live = call.legs.filter(isLiveCall);
  expect(live.length).not.toBe(1);
  for (const leg of call.legs) {
    if (leg.state === 'missed') expect(leg).toMatchObject({ direction: 'inbound', answeredAt: null });
    if (leg.userId === 'dee') expect(leg).toMatchObject({ state: 'missed', reason: 'off_duty' });
    if (leg.forLegId) expect(call.legs.map(({ voicemailLegId }) => voicemailLegId)).not.toContain(leg.id);
    expect(leg.endedAt === null).toBe(isLiveCall(leg));
    for (const { peer, id, offers, sends } of linksOf(call, leg)) {
      if (peer) expect(linksOf(call, peer).find((link) => link.id === id)).toMatchObject({ offers: !offers, sends });
    }
  }
  if (call.recordingId) expect(live.map(({ id }) => id)).toContain(call.recordingLegId);
}

test('no order of events reaches a state that is not allowed, or leaves a call live for ever', () => {
  const party = fc.constantFrom(...parties);
  const event = fc.record({ who: fc.nat(), what: fc.nat(), party, seconds: fc.constantFrom(0, 0, 0, 0, 1, 5, 20) });
  const pair = fc.tuple(party, party).filter(([a, b]) => a !== b && !(a.startsWith('+') && b.startsWith('+')));
  const reached = new Set<string>();
  fc.assert(
    fc.property(
      pair,
      fc.boolean(),
      fc.array(event, { maxLength: 30, size: 'max' }),
      ([caller, callee], isForDee, events) => {
        let now = new Date(0);
        let call: Call = {
          id: 'call',
          orgId: '',
          rev: 0,
          simulated: 0,
          recordingId: null,
          recordingLegId: null,
          legs: [],
        };
        rules.start(call, newLeg(caller, caller.startsWith('+') ? {} : { seat: 'first' }), now);
        if (isForDee) rules.divert(call, newLeg('dee'), coverBy(callee), now);
        else rules.invite(call, newLeg(callee), now);
        const apply = (change: (next: Call) => void) => {
          const next = structuredClone(call);
          try {
            change(next);
          } catch (error) {
            if (error instanceof Refusal) return;
            throw error;
          }
          check(call, next);
          call = next;
          for (const { state } of call.legs) reached.add(state);
        };
        for (const { who, what, party, seconds } of events) {
          now = new Date(now.getTime() + seconds * 1000);
          apply((next) => {
            const leg = next.legs[who % next.legs.length];
            const steps = leg.userId ? byPerson : byCarrier;
            steps[what % steps.length](next, leg, now, party);
          });
          apply((next) => rules.expire(next, now));
        }
        apply((next) => rules.expire(next, new Date(now.getTime() + 60_000)));
        expect(call.legs.filter(isLiveCall)).toEqual([]);
        expect(rules.nextDeadline(call)).toBeUndefined();
      },
    ),
    { seed: 7, numRuns: 400 },
  );
  expect([...reached].sort()).toEqual(Object.keys(allowed).sort());
});
