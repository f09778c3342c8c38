import { organisationEvents, routes } from '@bpc/protocol';
import { expect, onTestFinished, test, vi } from 'vitest';
import { act, numbers, talk } from '../calls/phones';
import { silentWav } from '../calls/sounds';
import { createRoom, page, post } from '../messaging/office';
import { openWorkshop } from './workshop';

const typesOf = (events: { type: string }[]) => events.map(({ type }) => type);

test("the organisation's webhook hears outside calls and contacts, and nothing between colleagues", async () => {
  const { server, ana, ben, receiver, room, ring, pass, settle, audited } = await openWorkshop({
    FFMPEG_PATH: 'no-such-program',
  });
  const body = { name: 'CRM', url: receiver.url, events: [...organisationEvents] };
  await expect(ana.call(routes.createWebhook, { body: { ...body, events: ['message.created'] } })).rejects.toThrow(
    /Choose from/,
  );
  const { secret } = await ana.call(routes.createWebhook, { body });
  const stored = await server.running.platform.database.sql.selectFrom('webhooks').selectAll().execute();
  expect(JSON.stringify([stored, await ana.call(routes.listWebhooks)])).not.toMatch(/whsec_|hidden/);

  await act(ana, routes.endCall, await talk(ana, ben));
  await post(ben, room, 'Private');
  const form = { name: 'Dana Cruz', numbers: [{ number: numbers.customer }] };
  const contact = await ben.call(routes.createContact, { body: form });
  const call = await ring();
  await act(ana, routes.acceptCall, call);
  await pass(3);
  await act(ana, routes.endCall, call);
  await ben.call(routes.updateContact, { params: contact, body: { ...form, title: 'Chef', rev: contact.rev } });
  await ben.call(routes.deleteContact, { params: contact });
  await settle();
  const events = receiver.verified(secret);
  expect(typesOf(events)).toEqual([
    'contact.created',
    'call.started',
    'call.answered',
    'call.ended',
    'contact.updated',
    'contact.deleted',
  ]);
  expect(events[3].data).toMatchObject({
    userId: ana.id,
    remoteNumber: numbers.customer,
    remoteName: 'Dana Cruz',
    durationSec: 3,
    simulated: true,
  });

  const missed = await ring(numbers.customer, numbers.ana, { voicemailPath: silentWav() });
  // A delivery that the clock overtakes loses its lease, and is sent again.
  await settle();
  await pass(45, 5, 5);
  await act(ana, routes.markVoicemailHeard, missed);
  await settle();
  expect(typesOf(receiver.verified(secret))).toEqual(['call.started', 'call.missed', 'voicemail.received']);

  await ben.call(routes.updateDuty, { body: { coverUserId: ana.id } });
  await ben.call(routes.tapDuty, { body: { action: 'end' } });
  await act(ana, routes.acceptCall, await ring(numbers.customer, numbers.ben));
  await settle();
  expect(typesOf(receiver.verified(secret))).toEqual(['call.started', 'call.answered']);
  expect(await audited()).toContain('webhook.added');
});

test("a room's webhook hears only that room, the room is told, and an app's posts are not sent out", async () => {
  const { server, ben, cleo, receiver, room, settle, addOutgoing, addIncoming } = await openWorkshop();
  const relayed = vi.fn();
  server.running.features.messaging.signals.relayed.listen(relayed);
  await post(cleo, room, 'Before');
  expect(relayed).not.toHaveBeenCalled();

  const hook = await addOutgoing();
  await server.anonymous.request('POST', (await addIncoming()).secret, { text: 'No loop' });
  await post(ben, await createRoom(ben, []), 'Elsewhere');
  const message = await post(cleo, room, `**Hi** <@${ben.id}>`);
  await ben.call(routes.addReaction, { params: { id: message.id, emoji: '👍' } });
  await cleo.call(routes.editMessage, { params: message, body: { body: 'Secret' } });
  await settle();
  await cleo.call(routes.deleteMessage, { params: message });
  await settle();
  expect(receiver.verified(hook.secret)).toMatchObject([
    { type: 'message.created', data: { id: message.id, senderName: 'Cleo', text: 'Hi @Ben' } },
    { type: 'message.edited', data: { text: 'Secret' } },
    { type: 'message.deleted', data: { text: '' } },
  ]);
  expect(typesOf((await ben.call(routes.listDeliveries, { params: hook })).items)).toEqual(['message.deleted']);

  expect((await cleo.call(routes.listRoomWebhooks, { params: { id: room } })).items).toMatchObject([
    { host: hook.host },
    { name: 'Builds' },
  ]);
  await expect(cleo.call(routes.removeWebhook, { params: hook })).rejects.toMatchObject({ code: 'forbidden' });
  await ben.call(routes.removeWebhook, { params: hook });
  relayed.mockClear();
  await post(cleo, room, 'After');
  expect(relayed).not.toHaveBeenCalled();
  const lines = (await page(cleo, room)).items.flatMap(({ system }) => system ?? []);
  expect(typesOf(lines).slice(-3)).toEqual(['webhook_added', 'app_added', 'webhook_removed']);
});

test("a room's outgoing webhook goes when its maker does", async () => {
  const { ana, ben, cleo, receiver, room, settle, addOutgoing, audited } = await openWorkshop();
  await addOutgoing();
  await ana.call(routes.deactivatePerson, { params: ben, body: {} });
  await post(cleo, room, 'Not for Ben');
  await settle();
  expect(receiver.requests).toEqual([]);
  expect((await page(cleo, room)).items.map(({ system }) => system?.type)).toContain('webhook_dropped');
  expect(await audited()).toContain('webhook.dropped');
});

test('a changed webhook keeps its secret, tells its room, and goes with whoever gave its address', async () => {
  const { ana, ben, cleo, receiver, room, settle, addOutgoing, addIncoming, audited } = await openWorkshop();
  const hook = await addOutgoing();
  const change = (by: typeof ben, body: object, params = hook) => by.call(routes.updateWebhook, { params, body });
  await expect(change(cleo, { name: 'Mine' })).rejects.toMatchObject({ code: 'forbidden' });
  await expect(change(ben, { events: ['call.ended'] })).rejects.toThrow(/Choose from/);
  await expect(change(ben, { url: 'http://receiver.invalid' })).rejects.toThrow(/https/);
  await expect(change(ben, { url: receiver.url }, await addIncoming())).rejects.toThrow(/only a name/);

  await change(ben, { name: hook.name });
  expect(await change(ben, { name: 'Edits', events: ['message.edited'] })).toMatchObject({ host: hook.host });
  await ben.call(routes.updateRoom, { params: { id: room }, body: { ownerId: cleo.id } });
  expect(await change(cleo, { url: `${receiver.url}/moved` })).toMatchObject({ name: 'Edits', makerId: cleo.id });
  await cleo.call(routes.editMessage, { params: await post(cleo, room, 'Hello'), body: { body: 'Hi' } });
  await settle();
  expect(typesOf(receiver.verified(hook.secret))).toEqual(['message.edited']);
  expect((await audited()).filter((action) => action === 'webhook.changed')).toHaveLength(2);
  expect((await page(cleo, room)).items.map(({ system }) => system?.type)).toContain('webhook_changed');

  await ana.call(routes.deactivatePerson, { params: cleo, body: {} });
  expect((await ben.call(routes.listRoomWebhooks, { params: { id: room } })).items).toMatchObject([
    { direction: 'incoming' },
  ]);
});

test('a failure is retried under the same id across a restart, given up on, and can be sent again', async () => {
  const { server, ben, receiver, room, settle, pass, addOutgoing } = await openWorkshop();
  const hook = await addOutgoing();
  const log = async () => (await ben.call(routes.listDeliveries, { params: hook })).items;
  receiver.status = 500;
  await post(ben, room, 'Hello');
  await settle();
  expect(await log()).toMatchObject([{ state: 'pending', attempts: 1, error: expect.stringContaining('500') }]);
  await server.restart();
  await pass(4);
  expect(receiver.requests).toHaveLength(1);
  await pass(1, ...Array<number>(8).fill(36_000));
  const [failed] = await log();
  expect(failed).toMatchObject({ state: 'failed', attempts: 8 });

  receiver.status = 200;
  await ben.call(routes.redeliver, { params: { id: hook.id, deliveryId: failed.id } });
  await settle();
  expect(receiver.requests.map(({ headers }) => headers['webhook-id'])).toEqual(Array(9).fill(failed.id));
  expect(await log()).toMatchObject([{ state: 'delivered', error: null }]);
  await pass(7 * 86_400);
  await server.running.features.automation.courier.sweep();
  expect(await log()).toEqual([]);
});

test('the log keeps the latest hundred, and they arrive in order', async () => {
  const { server, receiver, settle, addOutgoing } = await openWorkshop();
  const { id, secret } = await addOutgoing();
  const { platform, features } = server.running;
  const parcels = Array.from({ length: 105 }, () => ({
    webhookId: id,
    type: 'test' as const,
    data: { webhookId: crypto.randomUUID() },
  }));
  await platform.database.write((tx) => features.automation.courier.enqueue(tx, parcels));
  await settle();
  expect(receiver.verified(secret).map(({ data }) => data)).toEqual(parcels.map(({ data }) => data));
  expect(await platform.database.sql.selectFrom('deliveries').select('id').execute()).toHaveLength(100);
});

test('receivers that hang leave room for other jobs', async () => {
  // Or a slow machine would see the first requests time out, and the next ones begin.
  const timeouts = vi.spyOn(AbortSignal, 'timeout').mockImplementation(() => new AbortController().signal);
  onTestFinished(() => timeouts.mockRestore());
  const { server, ben, receiver, addOutgoing } = await openWorkshop();
  receiver.status = 0;
  const rooms = await Promise.all([1, 2, 3, 4].map(() => createRoom(ben, [])));
  for (const id of rooms) await Promise.all(Array.from({ length: 9 }, () => addOutgoing(id)));
  for (const id of [...rooms, ...rooms]) await post(ben, id, 'Hello');
  await expect.poll(() => receiver.requests.length).toBe(8);
  const { jobs, database } = server.running.platform;
  await new Promise<void>((resolve) => {
    const job = jobs.define('other', async () => resolve());
    void database.write((tx) => job.schedule(tx, null));
  });
  expect(receiver.requests).toHaveLength(8);
  receiver.close();
});

test('the allow-list and the plan stop new events and waiting ones', async () => {
  const { ana, ben, receiver, room, settle, pass, allow, addOutgoing } = await openWorkshop();
  const hook = await addOutgoing();
  receiver.status = 503;
  await post(ben, room, 'Waiting');
  await settle();
  await allow('webhook_out', false);
  await post(ben, room, 'Forbidden');
  await pass(5);
  await expect(addOutgoing()).rejects.toMatchObject({ code: 'forbidden' });
  await expect(ben.call(routes.testWebhook, { params: hook })).rejects.toMatchObject({ code: 'forbidden' });
  await allow('webhook_out', true);
  await ana.call(routes.purchasePlan, { body: { plan: 'standard' } });
  await post(ben, room, 'Unpaid');
  await pass(3600);
  expect(receiver.requests).toHaveLength(1);
  expect((await ben.call(routes.listDeliveries, { params: hook })).items).toMatchObject([{ state: 'failed' }]);
  expect((await ben.call(routes.listRoomWebhooks, { params: { id: room } })).items).toMatchObject([{ active: false }]);
  await ben.call(routes.removeWebhook, { params: hook });
});

test('a private address is not reached unless the operator lists it', async () => {
  const { ana, receiver, settle, addOutgoing } = await openWorkshop({ OUTBOUND_ALLOW: '' });
  await expect(addOutgoing()).rejects.toThrow(/https/);
  const url = receiver.url.replace('http:', 'https:');
  const hook = await ana.call(routes.createWebhook, { body: { name: 'Inside', url, events: ['call.ended'] } });
  await ana.call(routes.testWebhook, { params: hook });
  await settle();
  expect((await ana.call(routes.listWebhooks)).items[0].error).toMatch(/private address/);
  expect(receiver.requests).toEqual([]);
});
