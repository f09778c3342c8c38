// The meeting room has a Socket.IO namespace of its own, so that a guest's socket can hear nothing else.
import * as z from 'zod';
import { idField, textField } from '../fields';
import { limits } from '../limits';
import { linkSignalSchema } from '../media/links';

export const roomNamespace = '/meeting';

/** `session` is new each time that the app opens its media, and stays the same when only the socket reconnects. */
export const roomAuthSchema = z.object({ ticket: z.string().max(200), session: idField });

export const mediaSwitchesSchema = z.object({ mic: z.boolean(), camera: z.boolean(), screen: z.boolean() });
export type MediaSwitches = z.infer<typeof mediaSwitchesSchema>;

/** Points are fractions of the shared picture's width and height, so they fit any window. */
export const markSchema = z.object({
  id: idField,
  points: z
    .array(z.tuple([z.number().min(0).max(1), z.number().min(0).max(1)]))
    .min(1)
    .max(500),
});

/** What a link to Janus publishes, in the order of its offer. */
export const feedSources = ['mic', 'camera', 'screen'] as const;
export const feedNameSchema = z.object({ seatId: idField, source: z.enum(feedSources) });
export type FeedName = z.infer<typeof feedNameSchema>;

/** The other end of a link: a participant's id, the server's recorder, or Janus. */
const linkEndField = z.union([idField, z.enum(['recorder', 'janus'])]);
const onSeat = z.object({ seatId: idField });
const nothing = z.unknown();

/** What a participant may send. Each takes an optional callback, which gets an `EventAnswer`. */
export const roomRequests = {
  sync: nothing,
  leave: nothing,
  switches: mediaSwitchesSchema.partial(),
  signal: linkSignalSchema.extend({ peer: linkEndField }),
  /** All that the link from Janus should carry. A new `linkId` replaces the link. */
  watch: z.object({ linkId: linkSignalSchema.shape.linkId, feeds: z.array(feedNameSchema).max(300) }),
  chat: z.object({ id: idField, body: textField.trim().min(1).max(limits.meetingChatLength) }),
  mark: markSchema,
  clear: nothing,
  admit: onSeat,
  /** Refuses a guest in the lobby, or removes a participant. */
  remove: onSeat,
  record: z.object({ on: z.boolean() }),
  end: nothing,
} as const;
export type RoomRequest = keyof typeof roomRequests;
export type RoomPayload<Request extends RoomRequest> = z.output<(typeof roomRequests)[Request]>;
