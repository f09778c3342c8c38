import { plainText, routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { readSlackPayload } from '../../src/features/automation/incoming/slackPayload';
import { bodies, page, post, view } from '../messaging/office';
import { openWorkshop } from './workshop';

const read = (payload: object) => readSlackPayload(JSON.stringify(payload));
const mrkdwn = (text: string) => ({ type: 'mrkdwn', text });
const plain = (text: string) => ({ type: 'plain_text', text });

test.for([
  ['*Bold*, _slanted_ and ~gone~', '**Bold**, _slanted_ and ~~gone~~'],
  ['*<https://ci.example/7?a=1&amp;b=2|Build [7]>*', '**[Build \\[7\\]](<https://ci.example/7?a=1&b=2>)**'],
  ['<mailto:ana@example.com|Ana> https://example.com/~a_b', '[Ana](<mailto:ana@example.com>) https://example.com/~a_b'],
  ['<!here> <@U012|bob> <#C1|ops> <!date^1^{date}|1 May>', '<!room> @bob #ops 1 May'],
  ['&lt;!room&gt; &amp;lt; 2 * 3 * 4', '\\<!room> &lt; 2 \\* 3 \\* 4'],
  ['&gt; Quoted', '> Quoted'],
  ['`a *b* &lt;` ```x\ny```', '`a *b* <` \n```\nx\ny\n```'],
  ['<javascript:alert(1)|Go> [a](https://example.com)', '\\<javascript:alert(1)|Go\\> \\[a\\](https://example.com)'],
] as const)('text %s', ([text, body]) => expect(read({ text })).toEqual([body]));

test('blocks replace the text, and attachments follow', () => {
  const blocks = [
    { type: 'header', text: plain('Deploy *done*') },
    { type: 'divider' },
    { type: 'section', text: mrkdwn('*api*'), fields: [mrkdwn('v7')] },
    { type: 'actions', elements: [{ type: 'button', text: plain('Open'), url: 'https://example.com' }] },
    { type: 'rich_text', elements: [{ type: 'rich_text_section', elements: [{ type: 'text', text: 'By Ana' }] }] },
  ];
  const attachments = [
    { title: 'Run', title_link: 'https://example.com/7', text: null, fields: [{ title: 'Tests', value: 12 }] },
    { fallback: 'Only this' },
  ];
  expect(read({ text: 'Summary', blocks, attachments })).toEqual([
    '**Deploy \\*done\\***\n**api**\nv7\n[Open](<https://example.com>)\nBy Ana\n\n**[Run](<https://example.com/7>)**\n**Tests** 12\n\nOnly this',
  ]);
  expect(plainText(read({ text: '*a* _b_', mrkdwn: false })[0], String)).toBe('*a* _b_');
});

test('long text is split between lines and loses nothing, up to a limit', () => {
  const text = Array.from({ length: 900 }, (_, index) => `Line 😀 ${index}`).join('\n');
  expect(read({ text })).toHaveLength(3);
  expect(read({ text }).join('\n')).toBe(text);
  expect(() => read({ text: 'a'.repeat(40_001) })).toThrow(/more than 10 messages/);
});

test('attachments alone, a form and mislabelled JSON all post, and no usable text is a 400', async () => {
  const { server, ben, room, addIncoming } = await openWorkshop();
  const { secret: url } = await addIncoming();
  const send = (body: unknown, headers = {}) => server.anonymous.request('POST', url, body, headers);
  expect(await send({ attachments: [{ pretext: 'Build ok', fallback: 'Build 7 ok' }] })).toMatchObject({
    status: 200,
    body: 'ok',
  });
  await send(new URLSearchParams({ payload: JSON.stringify({ text: 'A & form', username: 'Ana' }) }));
  await send({ text: 'By curl' }, { 'content-type': 'application/x-www-form-urlencoded' });
  for (const body of [
    undefined,
    {},
    [],
    { text: ' ' },
    { text: {} },
    { text: 'a\0' },
    { blocks: [{ type: 'divider' }] },
    new URLSearchParams({ payload: '{' }),
  ])
    expect((await send(body)).status, JSON.stringify(body)).toBe(400);
  expect((await send({ text: 'a'.repeat(140_000) })).status).toBe(413);
  expect(await bodies(ben, room)).toEqual(['Build ok', 'A & form', 'By curl']);
  expect(await view(ben, room)).toMatchObject({ unreadCount: 3, lastMessage: { appName: 'Builds' } });
});

test("an app's message is like any other, and the app outlives its maker", async () => {
  const { server, ana, ben, cleo, room, settle, addIncoming, allow, audited } = await openWorkshop();
  const hook = await addIncoming();
  const send = async () => (await server.anonymous.request('POST', hook.secret, { text: '<!channel> Down' })).status;
  await ben.call(routes.updateRoom, { params: { id: room }, body: { announcement: true } });
  await ana.call(routes.deletePerson, { params: ben, body: {} });
  expect(await send()).toBe(200);
  const message = (await page(cleo, room)).items.at(-1)!;
  expect(message).toMatchObject({ senderId: hook.id, appName: 'Builds', mentionsRoom: true });
  await cleo.call(routes.addReaction, { params: { id: message.id, emoji: '👍' } });
  expect((await post(cleo, room, 'On it', { threadId: message.id, quoteId: message.id })).quote?.appName).toBe(
    'Builds',
  );
  await cleo.call(routes.markAllRead);
  expect(await cleo.call(routes.deleteMessage, { params: message })).toMatchObject({ appName: 'Builds', body: '' });
  await settle();

  await allow('webhook_in', false);
  expect(await send()).toBe(403);
  await allow('webhook_in', true);
  await cleo.call(routes.updateRoom, { params: { id: room }, body: { archived: true } });
  expect(await send()).toBe(409);
  await cleo.call(routes.removeWebhook, { params: hook });
  expect(await send()).toBe(404);
  expect(await audited()).toEqual(expect.arrayContaining(['app.added', 'app.removed']));
});

test('each incoming webhook has a rate limit', async () => {
  const { server, addIncoming } = await openWorkshop({ RATE_LIMITS: 'on' });
  const { secret } = await addIncoming();
  const answers = await Promise.all(
    Array.from({ length: 61 }, () => server.anonymous.request('POST', secret, { text: 'Hi' })),
  );
  expect(answers.filter(({ status }) => status !== 200)).toMatchObject([{ status: 429 }]);
});
