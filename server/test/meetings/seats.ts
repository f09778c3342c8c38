import { randomUUID } from 'node:crypto';
import { type Meeting, type RoomEvents, roomNamespace, routes } from '@bpc/protocol';
import { io } from 'socket.io-client';
import { expectDescribedEvents } from '../api/conformance';
import type { TestPerson, TestServer } from '../support';
import { cleanUp } from '../support/cleanUp';
import { RecordingSocket } from '../support/recordingSocket';

/** Opens the meeting room's socket with a ticket, and waits to hear where that leads. */
export async function takeSeat({ url }: Pick<TestServer, 'url'>, ticket: string, session = randomUUID()) {
  const options = { auth: { ticket, session }, transports: ['websocket'], forceNew: true, reconnection: false };
  const socket = new RecordingSocket<RoomEvents>(io(url + roomNamespace, options));
  cleanUp(() => socket.close());
  const refused = new Promise<never>((_, reject) => socket.socket.once('connect_error', reject));
  const status = await Promise.race([socket.next('status'), refused]);
  const room = async () => {
    const { error } = await socket.send('sync', null);
    if (error) throw new Error(error.message);
    expectDescribedEvents(socket.events, roomNamespace);
    return socket.received('room').at(-1)!;
  };
  return Object.assign(socket, { status, ticket, session, room });
}

export async function join(server: TestServer, person: TestPerson, { id }: Meeting) {
  return takeSeat(server, (await person.call(routes.joinMeeting, { params: { id } })).ticket);
}

export async function knock(server: TestServer, { roomName: code }: Meeting, name: string) {
  return takeSeat(
    server,
    (await server.anonymous.call(routes.enterLobby, { params: { code }, body: { name } })).ticket,
  );
}
