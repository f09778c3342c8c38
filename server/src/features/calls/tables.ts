import type { CallRecord, CallState, EndReason, PartyKind } from '@bpc/protocol';
import type { Flag } from '../../platform/database/schema';

export interface CallRow {
  id: string;
  orgId: string;
  rev: number;
  simulated: Flag;
  /** A backup caught its voicemail on the way, so the server that was backed up may have announced that. */
  restored: Flag;
  /** The recording that is being made now, and the leg that owns it. */
  recordingId: string | null;
  recordingLegId: string | null;
}

/** One party's part in a call: a colleague's record, or an outside party's line. */
export interface Leg {
  /** Ordered by time, except that an inbound line keeps the carrier's id. */
  id: string;
  callId: string;
  /** The id that its person knows it by: the call's own, unless they have been in this call before. */
  recordId: string;
  /** Null for an outside party. */
  userId: string | null;
  /** `outbound` for the party that made the call, and `inbound` for each that was rung. */
  direction: CallRecord['direction'];
  /** Whom the record is about. For an outside party, that party itself. */
  remoteKind: PartyKind;
  remoteNumber: string | null;
  remoteUserId: string | null;
  /** What was dialled after the number. An outside party's line gets it as keypad tones when it answers. */
  extension?: string | null;
  /** Which of several contacts with the number it is with, by its person's choice or by the extension. */
  contactId?: string | null;
  localNumber: string | null;
  via: NonNullable<CallRecord['via']>['how'] | null;
  viaUserId: string | null;
  /** For a cover's leg, the quiet leg of the person who was called. That one is `covered` once the cover answers. */
  forLegId: string | null;
  covered: Flag;
  through: CallRecord['through'];
  state: CallState;
  reason: EndReason | null;
  deviceId: string | null;
  seat: string | null;
  startedAt: string;
  answeredAt: string | null;
  endedAt: string | null;
  /** When the ringing stops, or when a seat that nobody attends is given up. */
  dueAt: string | null;
  moveUntil: string | null;
  seen: Flag;
  /** For the party that was left alone, the missed leg that takes their voicemail. */
  voicemailLegId: string | null;
  /** For a missed leg, the voicemail's recording. */
  voicemailId: string | null;
  voicemail: 'leaving' | 'new' | 'heard' | null;
}

export interface Call extends CallRow {
  legs: Leg[];
}

declare module '../../platform/database/schema' {
  interface Tables {
    calls: CallRow;
    callLegs: Leg;
    callRecordings: { recordingId: string; legId: string };
  }
}
