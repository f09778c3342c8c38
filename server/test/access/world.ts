import { randomUUID } from 'node:crypto';
import { routes } from '@bpc/protocol';
import { pastFax } from '../fax/papers';
import { upload } from '../files/upload';
import type { TestServer } from '../support';

export const farFuture = '2099-01-01T00:00:00.000Z';

let worlds = 0;

export type World = Awaited<ReturnType<typeof createWorld>>;

/** An organisation with something to keep to itself, and the strangers who try to get at it. */
export async function createWorld(server: TestServer) {
  const unique = (label: string) => `${label} ${randomUUID()}`;
  const org = await server.createOrg({ name: unique('Acme') });
  const businessNumber = `+1303555${String(worlds++).padStart(4, '0')}`;
  const owner = await server.addPerson(org, unique('Owner'), { role: 'admin', businessNumber });
  const member = await server.addPerson(org, unique('Member'));
  /** Someone for the owner to add or write to, who is not one of the strangers. */
  const newcomer = await server.addPerson(org, unique('Newcomer'));
  const spareDevice = await server.addDevice(owner);

  const createRoom = (open: boolean) =>
    owner.call(routes.createConversation, {
      body: { kind: 'room', name: unique('Room'), memberIds: [member.id], open },
    });
  const [room, openRoom] = [await createRoom(false), await createRoom(true)];
  const post = (threadId?: string) =>
    owner.call(routes.postMessage, { params: { id: room.id }, body: { body: unique('Text'), threadId } });
  const message = await post();
  const reply = await post(message.id);
  const mention = await owner.call(routes.postMessage, { params: room, body: { body: `<@${member.id}>` } });
  await owner.call(routes.pinMessage, { params: { id: message.id } });
  await owner.call(routes.addReaction, { params: { id: message.id, emoji: '👍' } });
  await member.call(routes.postMessage, { params: room, body: { body: unique('Text'), threadId: message.id } });
  await owner.call(routes.saveMessage, { params: message });
  await owner.call(routes.saveDraft, { params: room, body: { body: unique('Draft') } });
  const scheduled = await owner.call(routes.scheduleMessage, {
    params: room,
    body: { body: unique('Later'), sendAt: farFuture },
  });

  const contents = unique('Contents');
  const file = await upload(owner, `${unique('File')}.txt`, contents);
  await owner.call(routes.postMessage, { params: room, body: { attachmentIds: [file.id] } });

  const contact = await owner.call(routes.createContact, {
    body: { name: unique('Customer'), numbers: [{ number: '+12025550177' }] },
  });
  const spam = await owner.call(routes.addSpam, { body: { number: '+12025550188', note: unique('Note') } });

  const customerLink = await owner.call(routes.linkCustomer, { params: room, body: { contactId: contact.id } });

  const addTask = (conversationId?: string) =>
    owner.call(routes.createTask, {
      body: { title: unique('Task'), assigneeId: member.id, contactId: contact.id, conversationId },
    });
  const [roomTask, privateTask] = [await addTask(room.id), await addTask()];

  const webhook = await owner.call(routes.createRoomWebhook, {
    params: room,
    body: { direction: 'incoming', name: unique('App') },
  });

  const placed = await owner.call(routes.placeCall, { body: { to: member.id } });
  await member.call(routes.acceptCall, { params: placed });
  const call = await owner.call(routes.getCall, { params: placed });

  const meeting = await owner.call(routes.createMeeting, {
    body: { title: unique('Meeting'), inviteeIds: [member.id] },
  });

  await server.running.features.textCarrier.deliver('+12025550166', businessNumber, unique('Text'));
  const [text] = (await owner.call(routes.listTexts, { query: {} })).items;

  const fax = await pastFax(server, org.id, owner.id);

  const roomSecrets = [
    fax.id,
    ...[roomTask, privateTask].flatMap(({ id, title }) => [id, title]),
    meeting.title,
    meeting.roomName,
    webhook.id,
    call.id,
    text.id,
    text.body,
    customerLink.id,
    file.id,
    file.fileName,
    contents,
    room.id,
    room.name!,
    message.id,
    message.body,
    reply.id,
    reply.body,
    owner.deviceId,
  ];
  const orgSecrets = [...roomSecrets, org.id, org.name, owner.id, owner.email, member.id, openRoom.id, openRoom.name!];
  orgSecrets.push(contact.id, contact.name, spam.note);
  const strangers = {
    signedOut: { client: server.anonymous, secrets: orgSecrets },
    colleague: { client: await server.addPerson(org, 'Colleague'), secrets: roomSecrets },
    administrator: { client: await server.addPerson(org, 'Administrator', { role: 'admin' }), secrets: roomSecrets },
    foreigner: {
      client: await server.addPerson(await server.createOrg(), 'Foreigner', { role: 'admin' }),
      secrets: orgSecrets,
    },
  };
  return {
    fax,
    meeting,
    owner,
    member,
    newcomer,
    spareDevice,
    room,
    openRoom,
    webhook,
    message,
    mention,
    scheduled,
    file,
    call,
    text,
    contact,
    customerLink,
    roomTask,
    privateTask,
    spam,
    strangers,
  };
}
