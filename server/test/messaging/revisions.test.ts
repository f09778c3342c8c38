import { limits, routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { createRoom, openOffice, page, post, view } from './office';

test('only its sender edits a message, and catching up brings the edit', async () => {
  const { ana, ben, room } = await openOffice();
  const message = await post(ben, room, 'Tuesday');
  const edit = (who: typeof ana, body: string) => who.call(routes.editMessage, { params: message, body: { body } });
  await expect(edit(ana, 'Never')).rejects.toMatchObject({ code: 'forbidden' });
  await expect(edit(ben, ' ')).rejects.toMatchObject({ code: 'invalid' });
  await edit(ben, 'Thursday');
  expect((await edit(ben, 'Thursday')).rev).toBe(2);
  expect((await page(ana, room, { after: 1 })).items).toMatchObject([
    { seq: 1, body: 'Thursday', editedAt: expect.any(String) },
  ]);
});

test('a deleted message’s text is gone from history, previews, pins, quotes and forwards', async () => {
  const { server, ana, ben, cleo, room } = await openOffice();
  const elsewhere = await createRoom(ana, [cleo]);
  const secret = await post(ben, room, 'the code is 4711');
  await ana.call(routes.pinMessage, { params: secret });
  await post(ana, room, 'noted', { quoteId: secret.id });
  const forward = await post(ana, elsewhere, '', { quoteId: secret.id });
  expect((await post(cleo, elsewhere, '', { quoteId: forward.id })).quote?.body).toBe('the code is 4711');
  await expect(post(cleo, elsewhere, 'x', { quoteId: secret.id })).rejects.toMatchObject({ code: 'not_found' });
  await expect(ben.call(routes.deleteMessage, { params: (await view(ben, room)).lastMessage! })).rejects.toMatchObject({
    code: 'forbidden',
  });

  const socket = await cleo.connect();
  expect(await ana.call(routes.deleteMessage, { params: secret })).toMatchObject({
    body: '',
    deletedAt: expect.any(String),
    rev: 5,
  });
  expect(await socket.next('message:updated')).toMatchObject(
    [1, 2].map(() => ({ quote: { deleted: true, body: '' } })),
  );
  expect((await view(ana, room)).pinnedCount).toBe(0);
  const rows = await server.running.platform.database.sql.selectFrom('messages').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain('code is');
});

test('a thread’s summary follows its replies', async () => {
  const { ana, ben, room } = await openOffice();
  const root = await post(ana, room, 'root');
  const summary = async () => (await ana.call(routes.getThread, { params: root })).root.replies;
  const first = await post(ana, room, 'one', { threadId: root.id });
  const second = await post(ben, room, 'two', { threadId: root.id });
  await expect(post(ben, room, 'nested', { threadId: second.id })).rejects.toMatchObject({ code: 'invalid' });
  expect(await summary()).toMatchObject({ count: 2, userIds: [ben.id, ana.id] });
  await ben.call(routes.deleteMessage, { params: second });
  expect(await summary()).toEqual({ count: 1, userIds: [ana.id], lastAt: first.createdAt });
  await ana.call(routes.deleteMessage, { params: first });
  expect(await summary()).toBeUndefined();
});

test('reactions made at once all count, are emoji, and stop at the limit', async () => {
  const { ana, ben, room } = await openOffice();
  const { id } = await post(ana, room, 'lunch?');
  const react = (who: typeof ana, emoji: string) => who.call(routes.addReaction, { params: { id, emoji } });
  await Promise.all([ana, ben, ben].map((who) => react(who, '👍🏽')));
  const after = await ana.call(routes.removeReaction, { params: { id, emoji: '👍🏽' } });
  expect(after.reactions).toEqual([{ emoji: '👍🏽', userIds: [ben.id] }]);

  for (const text of ['yes', '1', '<b>']) await expect(react(ana, text)).rejects.toMatchObject({ code: 'invalid' });
  const others = [
    '🇵🇹',
    '#️⃣',
    '👩‍👩‍👧',
    ...Array.from({ length: limits.emojiPerMessage - 4 }, (_, n) => String.fromCodePoint(0x1f600 + n)),
  ];
  await Promise.all(others.map((emoji) => react(ana, emoji)));
  await expect(react(ana, '🚐')).rejects.toMatchObject({ code: 'limit_reached' });
});

test('pins are listed, and stop at the limit', async () => {
  const { ana, ben, room } = await openOffice();
  const [extra, ...messages] = await Promise.all(
    Array.from({ length: limits.pinsPerConversation + 1 }, () => post(ana, room, 'x')),
  );
  for (const message of messages) await ben.call(routes.pinMessage, { params: message });
  await expect(ben.call(routes.pinMessage, { params: extra })).rejects.toMatchObject({ code: 'limit_reached' });
  await ana.call(routes.unpinMessage, { params: messages[0] });
  expect((await ana.call(routes.listPins, { params: { id: room } })).items).toHaveLength(
    limits.pinsPerConversation - 1,
  );
});
