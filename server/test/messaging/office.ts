import { randomUUID } from 'node:crypto';
import { type HistoryQuery, routes, type SendMessage } from '@bpc/protocol';
import { startTestServer, type TestPerson } from '../support';

/** A server with Ana (an administrator), Ben and Cleo, and a room of Ana's with Ben in it. */
export async function openOffice(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  const org = await server.createOrg();
  const ana = await server.addPerson(org, 'Ana', { role: 'admin' });
  const ben = await server.addPerson(org, 'Ben');
  const cleo = await server.addPerson(org, 'Cleo');
  return { server, org, ana, ben, cleo, room: await createRoom(ana, [ben]) };
}

export async function createRoom(owner: TestPerson, members: { id: string }[], settings: object = {}) {
  const body = { kind: 'room' as const, name: 'Dispatch', memberIds: members.map(({ id }) => id), ...settings };
  return (await owner.call(routes.createConversation, { body })).id;
}

export function post(sender: TestPerson, id: string, body: string, more: Partial<SendMessage> = {}) {
  return sender.call(routes.postMessage, { params: { id }, body: { body, clientId: randomUUID(), ...more } });
}

export const page = (reader: TestPerson, id: string, query: HistoryQuery = {}) =>
  reader.call(routes.listMessages, { params: { id }, query });

export async function bodies(reader: TestPerson, id: string, query: HistoryQuery = {}) {
  return (await page(reader, id, query)).items.filter(({ kind }) => kind !== 'system').map(({ body }) => body);
}

export const view = (reader: TestPerson, id: string) => reader.call(routes.getConversation, { params: { id } });
