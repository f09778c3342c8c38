import { expect, test } from 'vitest';
import type { ShownMessage } from '@/sync/outbox/entry';
import { buildRows } from './timelineRows';

function said(...lines: [senderId: string, time: string, more?: Partial<ShownMessage>][]) {
  return lines.map(
    ([senderId, time, more], index) =>
      ({
        senderId,
        clientId: `${index}`,
        seq: index + 1,
        kind: 'text',
        createdAt: `2027-03-${time}`,
        ...more,
      }) as ShownMessage,
  );
}

const talk = said(
  ['ben', '01T23:50'],
  ['ben', '01T23:52'],
  ['ben', '01T23:59'],
  ['ben', '02T00:00'],
  ['ana', '02T00:01'],
  ['ben', '02T00:01', { kind: 'system' }],
  ['ben', '02T00:02', { deletedAt: '2027-03-02T00:03' }],
  ['ben', '02T00:02'],
);

const seqsWhere = (flag: 'opensDay' | 'opensGroup' | 'closesGroup' | 'opensUnread', newAfter?: number) =>
  buildRows(talk, { myId: 'ana', hasOlder: false, newAfter })
    .filter((row) => row[flag])
    .map(({ message }) => message.seq);

test('a group ends at a pause, a new day, another sender or a system line', () => {
  expect(seqsWhere('opensDay')).toEqual([1, 4]);
  expect(seqsWhere('opensGroup')).toEqual([1, 3, 4, 5, 6, 7]);
  expect(seqsWhere('closesGroup')).toEqual([2, 3, 4, 5, 6, 8]);
});

test('the New divider passes over my own, system and deleted messages, and starts a group', () => {
  expect(seqsWhere('opensUnread')).toEqual([]);
  expect(seqsWhere('opensUnread', 4)).toEqual([8]);
  expect(seqsWhere('opensGroup', 4)).toContain(8);
});

test('loading older messages changes no row that was already shown', () => {
  const whole = buildRows(talk, { myId: 'ana', hasOlder: false });
  for (let from = 1; from < talk.length - 1; from++) {
    expect(buildRows(talk.slice(from), { myId: 'ana', hasOlder: true })).toEqual(whole.slice(from + 1));
  }
});
