import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { act, dial, historyOf, numbers, recordOf } from '../calls/phones';
import { cardFor, mobile, openBakery } from './bakery';

test('a missed call shows once, and says who called back only by their own choice', async () => {
  const { ana, cleo, dana, room, share, miss, cards, pass } = await openBakery();
  await share(ana);
  await share(
    ana,
    true,
    await ana.call(routes.linkCustomer, { params: room, body: { contactId: dana.id, scope: 'company' } }),
  );
  const early = await dial(cleo, numbers.customer);
  await act(cleo, routes.endCall, early);
  await pass(1);
  await miss();
  await miss();
  const [first] = await cards();
  expect(first).toMatchObject({
    kind: 'call_card',
    senderId: ana.id,
    body: 'Missed call from Dana Whitfield (Simulated line)',
    card: { company: 'Harbour Bakery', number: numbers.customer, simulated: true, note: null },
  });
  const returners = async () =>
    (await cards()).map(({ card }) => card?.type === 'call_card' && card.calledBack?.userId);

  const call = await dial(cleo, numbers.customer);
  await pass(1);
  expect((await cleo.attempt(routes.reportCallBack, { params: first, body: { callId: early.id } })).status).toBe(400);
  expect(await returners()).toEqual([undefined, undefined]);
  await cleo.call(routes.reportCallBack, { params: first, body: { callId: call.id } });
  await miss();
  expect(await returners()).toEqual([cleo.id, cleo.id, undefined]);

  await dial(ana, mobile);
  await pass(1);
  expect(await returners()).toEqual([cleo.id, cleo.id, ana.id]);
});

test('the caller card has my last contact and notes, and a room gets only the words that were shared', async () => {
  const { ana, cleo, dana, room, miss, cards, ring } = await openBakery();
  const missed = await miss(numbers.ana, mobile);
  const shareNote = (text: string) =>
    ana.call(routes.shareCallNote, { params: missed, body: { conversationId: room.id, text } });
  await shareNote('Wants oak');
  await shareNote('Wants ash');
  await ana.call(routes.saveCallNote, { params: missed, body: { text: 'Wants ash, and pays late' } });
  expect(await cards()).toMatchObject([{ card: { note: 'Wants ash' } }]);
  expect((await cardFor(ana, missed)).links).toMatchObject([{ sharedNote: 'Wants ash' }]);

  expect(await cardFor(ana, await ring())).toMatchObject({
    contactId: dana.id,
    note: '',
    lastContact: { channel: 'call', outcome: 'missed', at: (await recordOf(ana, missed)).startedAt },
    earlierNotes: [{ text: 'Wants ash, and pays late', conversationId: null }],
    links: [{ conversationId: room.id, sharing: null, sharedNote: null }],
  });
  const call = await dial(cleo, numbers.customer);
  expect((await cardFor(cleo, call)).earlierNotes).toMatchObject([{ text: 'Wants ash', userId: ana.id }]);
  await ana.call(routes.deleteMessage, { params: (await cards())[0] });
  expect((await cardFor(cleo, call)).earlierNotes).toEqual([]);
});

test('two devices that type a note both keep their words, however often each saves', async () => {
  const { ana, miss } = await openBakery();
  const params = await miss();
  const save = async (editId: string, base: string, text: string) =>
    (await ana.call(routes.saveCallNote, { params, body: { editId, base, text } })).text;
  await save('phone', '', 'Oka');
  expect(await save('phone', '', 'Oak')).toBe('Oak');
  expect(await save('laptop', '', 'Fri')).toBe('Oak\nFri');
  expect(await save('laptop', '', 'Friday')).toBe('Oak\nFriday');
  expect(await save('later', 'Oak\nFriday', '')).toBe('');
});

test('a choice among several matches names that call alone, until the contact is deleted', async () => {
  const { ana, addContact, miss, ring } = await openBakery();
  const omar = await addContact('Omar Haddad', numbers.customer);
  const stranger = await addContact('Someone Else', '+12025550150');
  await miss();
  const call = await ring();
  expect(await cardFor(ana, call)).toMatchObject({ contactId: null, matches: [{}, {}], links: [{}] });
  expect((await ana.attempt(routes.chooseCaller, { params: call, body: { contactId: stranger.id } })).status).toBe(404);
  const chosen = await act(ana, routes.chooseCaller, call, { contactId: omar.id });
  expect(chosen.participants).toMatchObject([{ caller: { name: 'Omar Haddad' } }]);
  expect(await cardFor(ana, call)).toMatchObject({ contactId: omar.id, links: [] });
  const names = async () => (await historyOf(ana)).map(({ caller }) => caller.name);
  expect(await names()).toEqual(['Omar Haddad', 'Harbour Bakery']);
  await ana.call(routes.deleteContact, { params: omar });
  expect(await names()).toEqual(['Dana Whitfield', 'Dana Whitfield']);
});

test('closed rooms, deleted contacts, resynced records and deleted people break nothing', async () => {
  const { server, org, ana, ben, cleo, dana, room, share, miss, cards } = await openBakery();
  await ana.call(routes.addMembers, { params: room, body: { userIds: [ben.id] } });
  await share(ben);
  for (const closing of ['archived', 'announcement']) {
    await ana.call(routes.updateRoom, { params: room, body: { [closing]: true } });
    const call = await miss(numbers.ben);
    expect((await recordOf(ben, call)).state).toBe('missed');
    const note = await ben.attempt(routes.shareCallNote, {
      params: call,
      body: { conversationId: room.id, text: 'Hello' },
    });
    const link = await ben.attempt(routes.linkCustomer, { params: room, body: { contactId: dana.id } });
    expect(Math.min(note.status, link.status)).toBeGreaterThanOrEqual(400);
    await ana.call(routes.updateRoom, { params: room, body: { [closing]: false } });
  }
  await ana.call(routes.deleteContact, { params: dana });
  await miss(numbers.ben);
  expect(await cards()).toEqual([]);

  const { platform, features } = server.running;
  const source = { id: room.id, name: 'Address book', provider: 'carddav' } as const;
  const sync = (name: string) =>
    platform.database.write((tx) =>
      features.contacts.directory.put(tx, org.id, source, [{ externalId: '7', name, numbers: [{ number: mobile }] }]),
    );
  const [contactId] = (await sync('D. Whitfield')).ids;
  await share(ben, true, await ben.call(routes.linkCustomer, { params: room, body: { contactId } }));
  await sync('Dana W.');
  const call = await miss(numbers.ben, mobile);
  expect((await cleo.call(routes.listRoomCustomers, { params: room })).items).toMatchObject([
    { name: 'Dana Whitfield', gone: true, numbers: [] },
    { name: 'Dana W.', gone: false, numbers: [{ number: mobile }] },
  ]);

  await ben.call(routes.saveCallNote, { params: call, body: { text: 'Private words' } });
  await ana.call(routes.deletePerson, { params: ben, body: { heirId: cleo.id } });
  expect(await cardFor(cleo, call)).toMatchObject({ note: '', earlierNotes: [] });
  expect(await cards()).toMatchObject([{ card: { name: 'Dana W.' } }]);
});

test('a call to someone off duty shows as missed only if their cover misses it too, or they have none', async () => {
  const { ana, cleo, share, miss, ring, cards, pass } = await openBakery();
  await share(ana);
  await share(cleo);
  await ana.call(routes.tapDuty, { body: { action: 'end' } });
  await miss();
  await ana.call(routes.updateDuty, { body: { coverUserId: cleo.id } });
  await act(cleo, routes.acceptCall, await ring());
  await pass(1);
  expect(await cards()).toHaveLength(1);
  await miss();
  expect(await cards()).toMatchObject([{ senderId: ana.id }, { senderId: ana.id }]);
});
