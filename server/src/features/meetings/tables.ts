import type { MeetingState, SeatStatus } from '@bpc/protocol';
import type { Flag } from '../../platform/database/schema';

export interface MeetingRow {
  id: string;
  orgId: string;
  hostId: string;
  title: string;
  startAt: string;
  durationMin: number;
  code: string;
  recordingEnabled: Flag;
  state: MeetingState;
  conversationId: string | null;
  cardMessageId: string | null;
  /** Rises with each edit and with cancelling, so that a calendar keeps the newest. */
  sequence: number;
  /** JSON. */
  guestEmails: string;
  /** JSON of the addresses whose latest mail about it was given up. */
  failedMails: string;
  /** Counts changes to the room. */
  rev: number;
  /** The recording that is being made now. */
  recordingId: string | null;
  /** When the last participant left. */
  emptySince: string | null;
}

/** The host has one too. */
export interface InviteRow {
  meetingId: string;
  userId: string;
  /** Off for someone who only joined through the meeting's conversation. */
  invited: Flag;
}

export interface SeatRow {
  id: string;
  meetingId: string;
  /** Null for a guest, as is the device. */
  userId: string | null;
  deviceId: string | null;
  name: string;
  status: SeatStatus;
  /** A guest who has been let in can come back without waiting again. */
  admitted: Flag;
  session: string;
  mic: Flag;
  camera: Flag;
  screen: Flag;
  /** While in the room or lobby, when it is given up unless a socket attends it. Afterwards, when it was left. */
  dueAt: string;
}

/** A chat line or a mark, as JSON. Both go when the meeting ends. */
export interface NoteRow {
  id: string;
  meetingId: string;
  kind: 'chat' | 'mark';
  rev: number;
  content: string;
}

declare module '../../platform/database/schema' {
  interface Tables {
    meetings: MeetingRow;
    meetingInvites: InviteRow;
    meetingSeats: SeatRow;
    meetingNotes: NoteRow;
    meetingRecordings: { recordingId: string; meetingId: string };
  }
}
