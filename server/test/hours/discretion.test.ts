import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { talk } from '../calls/phones';
import { post } from '../messaging/office';
import { dutyOf, openAt, setHours, tap } from './evenings';

test('colleagues see when I am back and who covers, and nothing of what I do meanwhile', async () => {
  const { ana, ben, cleo, chat, pass } = await openAt('20:00');
  await setHours(ben, { coverUserId: cleo.id });
  const watcher = await ana.connect();
  await watcher.send('presence:watch', { userIds: [ben.id] });
  const away = { presence: 'off_duty', onDuty: false, backAt: '2027-01-05T09:00:00.000Z' };
  expect(await watcher.next('presence')).toMatchObject([{ ...away, coverUserId: cleo.id }]);

  const heard = watcher.events.length;
  const phone = await ben.connect();
  await pass(1);
  await phone.send('presence:set', { presence: 'busy' });
  await phone.send('typing', { conversationId: chat });
  await ben.call(routes.updateDuty, { body: { allowUrgent: false } });
  await talk(ben, cleo);
  phone.close();
  await pass(1, 1);
  await watcher.flush();
  expect(watcher.events.slice(heard)).toEqual([]);

  await tap(cleo, { action: 'end' });
  expect(await watcher.next('presence')).toMatchObject([{ ...away, coverUserId: null }]);
  await tap(ben, { action: 'start' });
  expect(await watcher.next('presence')).toMatchObject([{ onDuty: true, backAt: null }]);

  await ana.call(routes.deactivatePerson, { params: cleo, body: {} });
  expect((await dutyOf(ben)).hours.coverUserId).toBeUndefined();
  await expect(setHours(ben, { coverUserId: cleo.id })).rejects.toMatchObject({ code: 'conflict' });
});

test('"Seen by" stands still off duty, and moves on only with my next read on duty', async () => {
  const { ana, ben, chat } = await openAt('10:00');
  const [anas, bens] = [await ana.connect(), await ben.connect()];
  const seen = (...messages: { id: string }[]) =>
    Promise.all(messages.map(async (params) => (await ana.call(routes.listSeenBy, { params })).items.length > 0));
  const first = await post(ana, chat, 'By day');
  const reply = await post(ana, chat, 'By day too', { threadId: first.id });
  await bens.send('read', { conversationId: chat });
  await anas.next('seen:changed');

  await tap(ben, { action: 'end' });
  const late = [await post(ana, chat, 'At night'), await post(ana, chat, 'At night too', { threadId: first.id })];
  await bens.send('read', { conversationId: chat, threadId: first.id });
  await bens.send('read', { conversationId: chat });
  expect(await seen(first, reply, ...late)).toEqual([true, true, false, false]);
  for (const following of [false, true]) {
    await ben.call(routes.followThread, { params: first, body: { following } });
    expect(await seen(first, reply, ...late)).toEqual([true, true, false, false]);
  }
  await ben.call(routes.markUnread, { params: first });
  await tap(ben, { action: 'start' });
  await anas.flush();
  expect(await seen(first, reply, ...late)).toEqual([true, true, false, false]);
  expect(anas.received('seen:changed')).toHaveLength(1);

  await post(ana, chat, 'Morning', { threadId: first.id });
  await bens.send('read', { conversationId: chat });
  expect(await seen(...late)).toEqual([true, true]);
});
