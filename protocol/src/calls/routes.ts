import * as z from 'zod';
import { idField, idParams, lineField, listOf } from '../fields';
import { linkSignalSchema, mediaPlanSchema } from '../media/links';
import type { Route } from '../route';
import { callRecordSchema, callSummarySchema } from './models';

const target = z.object({
  /** A user id, or a number. Its extension, as in `+12025550143 x12`, is keyed in once the call is answered. */
  to: lineField(100).min(1, 'Give a number or a user id.'),
  /** Rings a colleague who is off duty, if I have an urgent use left. Otherwise the call goes its usual way. */
  anyway: z.boolean().optional(),
});
export type CallTarget = z.infer<typeof target>;

const switched = z.object({ on: z.boolean() });

export const placeCallSchema = target.extend({
  /** Chosen by the caller, so that a repeated request makes one call, and End can name it before any answer. */
  id: idField.optional(),
  seat: idField.optional(),
});
export type PlaceCall = z.infer<typeof placeCallSchema>;

export const callQuerySchema = z.object({
  view: z.enum(['all', 'missed', 'voicemail']).default('all'),
  before: idField.optional(),
});
export type CallQuery = z.infer<typeof callQuerySchema>;

const onCall = { method: 'POST', params: idParams, response: callRecordSchema } as const;

export const callRoutes = {
  placeCall: {
    method: 'POST',
    path: '/calls',
    summary: 'Call a number or a colleague',
    body: placeCallSchema,
    response: callRecordSchema,
  },
  listCalls: {
    method: 'GET',
    path: '/calls',
    summary: 'My calls, newest first',
    query: callQuerySchema,
    response: listOf(callRecordSchema),
  },
  summariseCalls: {
    method: 'GET',
    path: '/calls/summary',
    summary: 'My live calls, and the counts for the badge',
    response: callSummarySchema,
  },
  markCallsSeen: {
    method: 'POST',
    path: '/calls/seen',
    summary: 'Mark my missed calls seen, up to a position',
    body: z.object({ upTo: idField }),
  },
  getCall: { ...onCall, method: 'GET', path: '/calls/:id', summary: 'One call of mine' },
  acceptCall: {
    ...onCall,
    path: '/calls/:id/accept',
    summary: 'Answer a ringing call, or take one that my other device offers',
    body: z.object({ seat: idField.optional() }).prefault({}),
  },
  declineCall: { ...onCall, path: '/calls/:id/decline', summary: 'Decline a call, if it is still ringing' },
  endCall: { ...onCall, path: '/calls/:id/end', summary: 'Hang up. It does nothing to a call that is over' },
  holdCall: { ...onCall, path: '/calls/:id/hold', summary: 'Hold or resume', body: switched },
  moveCall: { ...onCall, path: '/calls/:id/move', summary: 'Offer it to my other devices, or stop', body: switched },
  transferCall: { ...onCall, path: '/calls/:id/transfer', summary: 'Pass it on, and leave', body: target },
  addToCall: { ...onCall, path: '/calls/:id/participants', summary: 'Ring one more party', body: target },
  sendTones: {
    method: 'POST',
    path: '/calls/:id/tones',
    summary: 'Press keys on the keypad',
    params: idParams,
    body: z.object({ tones: z.string().regex(/^[\d*#]{1,32}$/, 'Use digits, * and #.') }),
  },
  recordCall: { ...onCall, path: '/calls/:id/recording', summary: 'Start recording', feature: 'recording' },
  stopRecordingCall: {
    ...onCall,
    method: 'DELETE',
    path: '/calls/:id/recording',
    summary: 'Stop the recording, whoever started it',
  },
  deleteCallRecording: {
    method: 'DELETE',
    path: '/calls/:id/recordings/:recordingId',
    summary: 'Delete a finished recording of mine',
    params: idParams.extend({ recordingId: idField }),
  },
  startVoicemail: {
    method: 'POST',
    path: '/calls/:id/voicemail',
    summary: 'Start a voicemail for the colleague who did not answer',
    params: idParams,
    response: mediaPlanSchema,
  },
  finishVoicemail: {
    method: 'POST',
    path: '/calls/:id/voicemail/finish',
    summary: 'Send the voicemail that I am leaving, or throw it away',
    params: idParams,
    body: z.object({ send: z.boolean() }),
  },
  markVoicemailHeard: { ...onCall, path: '/calls/:id/voicemail/heard', summary: 'Mark a voicemail heard' },
  deleteVoicemail: { ...onCall, method: 'DELETE', path: '/calls/:id/voicemail', summary: 'Delete a voicemail' },
} as const satisfies Record<string, Route>;

export const callEvents = {
  /** The seat's socket says so on each connection. A call that no socket attends ends by itself. */
  'call:attend': z.object({ id: idField, seat: idField }),
  'call:signal': linkSignalSchema.extend({ id: idField }),
} as const;
