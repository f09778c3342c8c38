import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { openWorkshop } from '../automation/workshop';
import { numbers } from '../calls/phones';
import { cardFor, mobile, openBakery } from '../customers/bakery';
import { openAt, setHours } from '../hours/evenings';
import { receive, send, textsOf } from './handsets';

test('off duty, the auto-reply goes once for each number and absence, and the texts wait in the summary', async () => {
  const { server, ana, ben: monday, pass, passTo } = await openAt('10:00');
  const [other, gone, back, spam] = ['+12025550151', '+12025550152', '+12025550153', '+12025550154'];
  const toBen = (body: string, from = numbers.customer) => receive(server, body, from, numbers.ben);
  const replied = async () =>
    (await textsOf(await server.addDevice(monday)))
      .filter(({ autoReply }) => autoReply)
      .map(({ toNumber }) => toNumber);
  await ana.call(routes.addSpam, { body: { number: spam } });
  await setHours(monday, { autoReply: 'Back at nine.' });
  await toBen('On duty');
  await passTo('2027-01-04T20:00Z');
  await Promise.all([toBen('One'), toBen('Two')]);
  await server.restart();
  await toBen('Three');
  for (const from of [other, '72345', 'ACMEBANK', 'Anonymous', spam]) await toBen('Hello', from);
  await toBen('STOP', gone);
  await toBen('Hello', gone);
  await toBen('START', back);
  expect(await replied()).toEqual([other, numbers.customer]);

  await passTo('2027-01-05T09:00Z');
  await pass(5);
  const ben = await server.addDevice(monday);
  const waiting = async () =>
    new Map((await ben.call(routes.getAway)).items.map((item) => [item.type === 'text' && item.thread.with, item]));
  const first = await waiting();
  expect([first.size, first.has(spam)]).toEqual([7, false]);
  expect(first.get(numbers.customer)).toMatchObject({ count: 3, thread: { last: { body: 'Three' } } });
  await ben.call(routes.markTextsSeen, { body: { with: numbers.customer, upTo: await toBen('Morning') } });
  expect((await waiting()).has(numbers.customer)).toBe(false);

  await passTo('2027-01-05T20:00Z');
  await toBen('Next night');
  expect(await replied()).toEqual([numbers.customer, other, numbers.customer]);
});

test('a push names the sender and keeps the words back, and is withdrawn once the text is seen', async () => {
  const { server, ben, pushed } = await openAt('10:00');
  await receive(server, 'The door code is 4417', numbers.customer, numbers.ben);
  const notes = await pushed();
  expect(notes).toMatchObject([{ title: 'New work text', body: '+1 202 555 0143 · Simulated line', badge: 1 }]);
  expect(JSON.stringify(notes)).not.toContain('door code');
  const [text] = (await ben.call(routes.listTexts, { query: {} })).items;
  await ben.call(routes.markTextsSeen, { body: { with: numbers.customer, upTo: text!.id } });
  expect(await pushed()).toEqual([{ type: 'clear', tag: notes[0]!.tag, badge: 0 }]);
});

test("a linked customer's text shows in the room only once shared, calls on nobody, and is the last contact", async () => {
  const { server, ana, cleo, room, share, cards, pass, ring } = await openBakery();
  await receive(server, 'Private');
  await pass(1);
  expect(await cards()).toEqual([]);
  await share(ana);
  const text = `<!room> <@${cleo.id}> The oven is here`;
  await receive(server, text, mobile);
  await receive(server, 'To Ben, who is not in the room', mobile, numbers.ben);
  await pass(1);
  expect(await cards()).toMatchObject([{ kind: 'text_card', card: { name: 'Dana Whitfield', text, simulated: true } }]);
  expect(await cleo.call(routes.getConversation, { params: room })).toMatchObject({ mentionCount: 0 });

  const call = await ring();
  await pass(1);
  await send(ana);
  expect((await cardFor(ana, call)).lastContact).toMatchObject({ channel: 'text', outcome: 'inbound' });
});

test("the organisation's webhook hears of each step", async () => {
  const { server, ana, receiver, pass } = await openWorkshop();
  const events = ['text.received', 'text.sent', 'text.delivered', 'text.failed'] as const;
  const { secret } = await ana.call(routes.createWebhook, {
    body: { name: 'CRM', url: receiver.url, events: [...events] },
  });
  await receive(server, 'Hello');
  await send(ana);
  await send(ana, '+12025550198');
  await pass(1, 1, 1);
  const heard = receiver.verified(secret);
  expect(heard.map(({ type }) => type).sort()).toEqual([...events, 'text.sent'].sort());
  expect(heard[0].data).toMatchObject({ userId: ana.id, fromNumber: numbers.customer, body: 'Hello', simulated: true });
});
