import * as z from 'zod';
import { idField } from '../fields';

/** One WebRTC connection that the server tells an app to hold. The app need not know what is at the other end. */
export const mediaLinkSchema = z.object({
  id: z.string(),
  /** Whether this end makes the offer. */
  offers: z.boolean(),
  /** False while either end is on hold. */
  sends: z.boolean(),
  /** The colleague at the other end, or null for the server's recorder, which sends nothing. */
  userId: idField.nullable(),
});
export type MediaLink = z.infer<typeof mediaLinkSchema>;

export const iceServerSchema = z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() });
export type IceServer = z.infer<typeof iceServerSchema>;

export const mediaPlanSchema = z.object({ links: z.array(mediaLinkSchema), iceServers: z.array(iceServerSchema) });
export type MediaPlan = z.infer<typeof mediaPlanSchema>;

/** What the two ends of a link tell each other through the server. */
export const linkSignalSchema = z.object({
  linkId: z.string().max(200),
  description: z.object({ type: z.enum(['offer', 'answer']), sdp: z.string().max(100_000) }).optional(),
  candidate: z
    .object({
      candidate: z.string().max(1000),
      sdpMid: z.string().max(50).nullish(),
      sdpMLineIndex: z.int().min(0).max(1000).nullish(),
    })
    .optional(),
});
export type LinkSignal = z.infer<typeof linkSignalSchema>;
