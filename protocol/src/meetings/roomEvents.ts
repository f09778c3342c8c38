// Apart from the room's requests, so that the app, which needs only these types, loads none of it.
import * as z from 'zod';
import { idField, timestampField } from '../fields';
import { iceServerSchema } from '../media/links';
import { feedNameSchema, markSchema, mediaSwitchesSchema, roomRequests } from './room';

/** `left` may come back with the same ticket and a new session. `full` and the last three may not. */
const seatStatusSchema = z.enum(['lobby', 'in', 'left', 'full', 'refused', 'removed', 'ended']);
export type SeatStatus = z.infer<typeof seatStatusSchema>;

export const participantSchema = mediaSwitchesSchema.extend({
  id: idField,
  name: z.string(),
  userId: idField.nullable().describe('Null for a guest'),
  host: z.boolean(),
  session: idField,
});
export type Participant = z.infer<typeof participantSchema>;

const chatLineSchema = z.object({
  id: idField,
  seatId: idField,
  name: z.string(),
  body: z.string(),
  createdAt: timestampField,
});
export type ChatLine = z.infer<typeof chatLineSchema>;

const drawnMarkSchema = markSchema.extend({ seatId: idField });
export type Mark = z.infer<typeof drawnMarkSchema>;

const contentsSchema = z.object({
  rev: z.int(),
  participants: z.array(participantSchema),
  recordingId: idField.nullable(),
  chat: z.array(chatLineSchema),
  marks: z.array(drawnMarkSchema),
});

const roomChangeSchema = contentsSchema.extend({
  goneIds: z.array(idField),
  cleared: z.boolean().describe('The marks so far are gone'),
});
export type RoomChange = z.infer<typeof roomChangeSchema>;

const roomSchema = contentsSchema.extend({
  title: z.string(),
  myId: idField,
  mayRecord: z.boolean(),
  media: z.enum(['peers', 'janus']),
  iceServers: z.array(iceServerSchema),
});
export type Room = z.infer<typeof roomSchema>;

/** What the server sends. A guest in the lobby gets only `status`. */
export const meetingRoomEvents = {
  status: seatStatusSchema.describe('Where my seat stands. On `in`, send `sync`'),
  room: roomSchema.describe('The whole room, in answer to `sync`'),
  change: roomChangeSchema.describe('What is new or changed since the `rev` before. After a gap, send `sync`'),
  lobby: z.array(z.object({ id: idField, name: z.string() })).describe('For the host, the guests who are waiting'),
  signal: roomRequests.signal
    .extend({
      tracks: z
        .array(feedNameSchema.extend({ index: z.int() }))
        .optional()
        .describe('With an offer from Janus: what each of its sections carries'),
      lost: z
        .literal(true)
        .optional()
        .describe('Janus no longer holds this link, so an app that still needs it opens another'),
    })
    .describe('WebRTC signalling from the other end of a link'),
} as const;

export type RoomEvents = { [Event in keyof typeof meetingRoomEvents]: z.infer<(typeof meetingRoomEvents)[Event]> };
