import { limits, routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { TestClock } from '../../server/test/support';
import { type App, appOf, openOffice, post } from './support';

const presenceOf = ({ engine }: App, { id }: { id: string }) => engine.presence.store.getState().get(id);

test('a watched person is unknown while I am offline, and current when I am back', async () => {
  const { server, ana, ben } = await openOffice();
  const [anas, bens] = [await appOf(server, ana), await appOf(server, ben)];
  const [inList, inHeader] = [anas.engine.presence.watch(ben.id), anas.engine.presence.watch(ben.id)];
  await expect.poll(() => presenceOf(anas, ben)?.presence).toBe('available');

  inList();
  await anas.goOffline();
  expect(presenceOf(anas, ben)).toBeUndefined();
  await bens.engine.link.ask('presence:set', { presence: 'busy' });
  await anas.goOnline();
  await expect.poll(() => presenceOf(anas, ben)?.presence).toBe('busy');

  inHeader();
  await expect.poll(() => presenceOf(anas, ben)).toBeUndefined();
});

test('a status clears for those who watch when its time comes', async () => {
  const clock = new TestClock();
  const { server, ana, ben } = await openOffice({ clock });
  const anas = await appOf(server, ana);
  anas.engine.presence.watch(ben.id);
  const expiresAt = new Date(clock.now().getTime() + 60_000).toISOString();
  await ben.call(routes.setStatus, { body: { text: 'At lunch', expiresAt } });
  await expect.poll(() => presenceOf(anas, ben)?.status).toEqual({ text: 'At lunch', expiresAt });
  clock.advance(60_000);
  await expect.poll(() => presenceOf(anas, ben)?.status).toBeNull();
});

test('past the limit, I and the people shown last are the ones watched', async () => {
  const { server, ana, ben } = await openOffice();
  const anas = await appOf(server, ana);
  const crowd = await Promise.all(
    Array.from({ length: limits.watchedPeople }, (_, number) =>
      ana.call(routes.invitePerson, { body: { email: `${number}@example.com`, displayName: 'Driver' } }),
    ),
  );
  for (const { id } of [...crowd, ben]) anas.engine.presence.watch(id);
  await expect.poll(() => anas.engine.presence.store.getState().size).toBe(limits.watchedPeople);
  expect([ana, ben, crowd[0]!].map((person) => Boolean(presenceOf(anas, person)))).toEqual([true, true, false]);
});

test('typing shows in its own place, never to the typist, and ends with the message', async () => {
  const { server, ana, ben, room } = await openOffice();
  const [anas, bens] = [await appOf(server, ana), await appOf(server, ben)];
  const typing = ({ engine }: App) => engine.typists.store.getState().map(({ place, userId }) => [place, userId]);
  const root = await post(ana, room, 'Who drives?');
  bens.engine.typists.signal({ conversationId: room, threadId: root.id });
  anas.engine.typists.signal({ conversationId: room });
  await expect.poll(() => [typing(anas), typing(bens)]).toEqual([[[root.id, ben.id]], [[room, ana.id]]]);
  await post(ben, room, 'I do', { threadId: root.id });
  await expect.poll(() => typing(anas)).toEqual([]);
});
