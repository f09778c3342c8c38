import * as z from 'zod';
import { type ClientEvent, clientEvents } from '../events';
import { roomAuthSchema, roomNamespace, type RoomRequest, roomRequests } from '../meetings/room';
import { meetingRoomEvents } from '../meetings/roomEvents';
import { eventAnswerSchema, serverEvents } from '../serverEvents';
import type { Components, JsonSchema } from './components';

// The app loads the schemas of what it sends, so their words are kept here.
const clientSummaries: Record<ClientEvent, string> = {
  'auth:renew': 'Keep the socket open with a newer access token of the same session',
  'message:send': 'Send a message. A repeated `clientId` gets the first answer again',
  read: 'Mark a conversation or thread read, up to `seq` or all of it',
  typing: 'I am typing',
  'presence:set': 'Set myself available or busy',
  'presence:active': 'Whether I am using this device now',
  'presence:watch': 'Replace the people whose presence this socket gets',
  'call:attend': "This socket carries a call's sound. A call that no socket attends ends by itself",
  'call:signal': 'WebRTC signalling for the other end of a link',
};

const roomSummaries: Record<RoomRequest, string> = {
  sync: 'Ask for the whole room',
  leave: 'Leave the meeting',
  switches: 'Say whether my microphone, camera and screen are on',
  signal: 'WebRTC signalling for a participant, the recorder or Janus',
  watch: 'Say all that my link from Janus should carry',
  chat: "Write in the meeting's chat",
  mark: 'Draw on the shared screen',
  clear: 'Clear the marks',
  admit: 'Let a guest in from the lobby',
  remove: 'Refuse a guest, or remove a participant',
  record: 'Start or stop recording',
  end: 'End the meeting for all',
};

type Events = Record<string, z.ZodType>;
type Described = Record<string, { summary?: string; payload: JsonSchema }>;
export type Namespaces = Record<string, { auth: object; answer: object; toServer: Described; toClient: Described }>;

/** OpenAPI has no form for socket events, so these go in an extension that shares its schemas. */
export function describeSockets(components: Components): Namespaces {
  const describe = (events: Events, io: 'input' | 'output', summaries?: Record<string, string>): Described =>
    Object.fromEntries(
      Object.entries(events).map(([name, schema]) => {
        const { description, ...payload } = components.convert(schema, io);
        return [name, { summary: summaries?.[name] ?? description, payload }];
      }),
    );
  const answer = components.convert(eventAnswerSchema, 'output');
  return {
    '/': {
      auth: components.convert(z.object({ token: z.string() }), 'input'),
      answer,
      toServer: describe(clientEvents, 'input', clientSummaries),
      toClient: describe(serverEvents, 'output'),
    },
    [roomNamespace]: {
      auth: components.convert(roomAuthSchema, 'input'),
      answer,
      toServer: describe(roomRequests, 'input', roomSummaries),
      toClient: describe(meetingRoomEvents, 'output'),
    },
  };
}
