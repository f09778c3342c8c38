import * as z from 'zod';
import { callerIdSchema, callerLabelSchema } from '../contacts/callerId';
import { idField, timestampField } from '../fields';
import { mediaPlanSchema } from '../media/links';
import { recordingSchema } from '../media/recording';
import { partyKindSchema } from '../numbers/party';

export const callStateSchema = z.enum(['dialing', 'ringing', 'active', 'held', 'ended', 'missed', 'failed']);
export type CallState = z.infer<typeof callStateSchema>;

export const liveCallStates: readonly CallState[] = ['dialing', 'ringing', 'active', 'held'];
export const isLiveCall = ({ state }: { state: CallState }): boolean => liveCallStates.includes(state);

/** Why a call ended, when nobody simply hung up. */
export const endReasonSchema = z.enum([
  'no_answer',
  'declined',
  'busy',
  'unreachable',
  'transferred',
  'lost',
  'off_duty',
]);
export type EndReason = z.infer<typeof endReasonSchema>;

export const remoteSchema = z.object({
  remoteKind: partyKindSchema,
  /** Null when it is withheld, and for a colleague who has no number. */
  remoteNumber: z.string().nullable(),
  remoteUserId: idField.nullable(),
  caller: callerIdSchema,
});
export type CallRemote = z.infer<typeof remoteSchema>;

export const voicemailSchema = recordingSchema.extend({ callId: idField, heard: z.boolean() });
export type Voicemail = z.infer<typeof voicemailSchema>;

/** One person's part in a call. */
export const callRecordSchema = remoteSchema.extend({
  id: idField,
  /** Rises with each change, so that a late event can be told from a new one. */
  rev: z.int(),
  /** Its place in the history, for `?before=`. */
  position: idField,
  userId: idField,
  direction: z.enum(['inbound', 'outbound']),
  label: callerLabelSchema,
  /** The one of several contacts with this number whose name the call goes by: my choice, or the extension's. */
  contactId: idField.optional(),
  /** What I dialled after the number. */
  extension: z.string().optional(),
  /** The business number that was called, or that the call shows. */
  localNumber: z.string().nullable(),
  /** The colleague through whom the call reached me. With `cover`, it is their call, and they are off duty. */
  via: z.object({ how: z.enum(['transfer', 'added', 'cover']), userId: idField }).nullable(),
  /** For someone who was off duty, and for their caller: the colleague who was rung instead. */
  cover: z.object({ userId: idField, answered: z.boolean() }).nullable(),
  /** Why it rang for someone who was off duty. Their caller is only ever told `urgent`. */
  through: z.enum(['urgent', 'always']).nullable(),
  state: callStateSchema,
  reason: endReasonSchema.nullable(),
  /** True when an outside party is on the stand-in carrier, so that nobody real was reached. */
  simulated: z.boolean(),
  startedAt: timestampField,
  answeredAt: timestampField.nullable(),
  /** From the answer, to the end or to now. */
  durationSec: z.int(),
  deviceId: idField.nullable(),
  /** The one app or browser tab that carries my sound. */
  seat: idField.nullable(),
  /** For that seat to act on. */
  media: mediaPlanSchema,
  /** The others who are in the call or being rung, while it is live. */
  participants: z.array(remoteSchema.extend({ state: callStateSchema })),
  /** True while the call is on offer to my other devices. */
  moving: z.boolean(),
  /** Who is recording now. */
  recordedBy: idField.nullable(),
  /** Those that I made. */
  recordings: z.array(recordingSchema),
  voicemail: voicemailSchema.nullable(),
  /** The colleague who did not answer, and for whom I can leave a voicemail. */
  voicemailFor: idField.nullable(),
  /** False for a missed call until I have looked at the history. */
  seen: z.boolean(),
});
export type CallRecord = z.infer<typeof callRecordSchema>;

export const callSummarySchema = z.object({
  live: z.array(callRecordSchema),
  unseenMissed: z.int(),
  unheardVoicemail: z.int(),
});
export type CallSummary = z.infer<typeof callSummarySchema>;
