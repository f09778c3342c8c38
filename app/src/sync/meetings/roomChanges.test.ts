import type { Room, RoomChange } from '@bpc/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { catchUp } from './roomChanges';

const switches = { mic: true, camera: false, screen: false };
const person = (id: string, more = {}) => ({
  id,
  name: id,
  userId: null,
  host: false,
  session: id,
  ...switches,
  ...more,
});
const mark = (id: string) => ({ id, seatId: 'ana', points: [] });
const quiet = { participants: [], recordingId: null, chat: [], marks: [] };
const start: Room = { ...quiet, rev: 0, title: '', myId: 'ana', mayRecord: false, media: 'peers', iceServers: [] };
const changes = [
  { participants: [person('ana'), person('ben')] },
  { participants: [person('gus')], marks: [mark('first')] },
  { participants: [person('ana', { mic: false })], cleared: true },
  { goneIds: ['ben'], marks: [mark('second')], recordingId: 'take' },
].map((change, index): RoomChange => ({ ...quiet, goneIds: [], cleared: false, rev: index + 1, ...change }));

test('changes give the same room in any order, and however often they come', () => {
  const arrivals = fc.shuffledSubarray([...changes, ...changes], { minLength: 2 * changes.length });
  const property = fc.property(arrivals, (order) => {
    let state = catchUp(start, []);
    for (const change of order) state = catchUp(state.room, [...state.ahead, change]);
    const participants = [person('ana', { mic: false }), person('gus')];
    const room = { ...start, rev: 4, participants, marks: [mark('second')], recordingId: 'take' };
    expect(state).toEqual({ room, ahead: [] });
  });
  fc.assert(property, { seed: 1 });
});

test('what lies beyond a gap is held back', () => {
  const gapped = changes.filter(({ rev }) => rev !== 2);
  expect(catchUp(start, gapped)).toMatchObject({ room: { rev: 1 }, ahead: [{ rev: 3 }, { rev: 4 }] });
});
