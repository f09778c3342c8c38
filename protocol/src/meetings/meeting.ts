import * as z from 'zod';
import { emailField, futureField, idField, idParams, lineField, listOf, nameField, timestampField } from '../fields';
import { limits } from '../limits';
import { recordingSchema } from '../media/recording';
import type { Route } from '../route';

export const meetingStateSchema = z.enum(['scheduled', 'live', 'ended', 'cancelled']);
export type MeetingState = z.infer<typeof meetingStateSchema>;

export const isOver = ({ state }: { state: MeetingState }): boolean => state === 'ended' || state === 'cancelled';

export const meetingSchema = z.object({
  id: idField,
  hostId: idField,
  title: z.string(),
  startAt: timestampField,
  durationMin: z.int(),
  /** The code in the join link. */
  roomName: z.string(),
  joinUrl: z.string(),
  /** Recording starts when the host joins. */
  recordingEnabled: z.boolean(),
  state: meetingStateSchema,
  inviteeIds: z.array(idField),
  guestEmails: z.array(z.string()),
  /** The addresses that the latest mail about it did not reach. */
  failedMails: z.array(z.string()),
  conversationId: idField.nullable(),
  recordings: z.array(recordingSchema),
});
export type Meeting = z.infer<typeof meetingSchema>;

/** A cancellation that did not arrive matters too. */
export const hasFailedMail = ({ state, failedMails }: Meeting): boolean => state !== 'ended' && failedMails.length > 0;

const durationMessage = 'A meeting lasts from 15 to 480 minutes.';
const tooMany = `Invite at most ${limits.meetingInvites}.`;

const details = {
  title: lineField(120).min(1, 'Enter a title.'),
  startAt: futureField,
  durationMin: z.int(durationMessage).min(15, durationMessage).max(480, durationMessage),
  inviteeIds: z.array(idField).max(limits.meetingInvites, tooMany),
  guestEmails: z.array(emailField).max(limits.meetingInvites, tooMany),
  recordingEnabled: z.boolean(),
};

export const meetingChangesSchema = z.object(details).partial();
export type MeetingChanges = z.infer<typeof meetingChangesSchema>;

export const newMeetingSchema = z.object({
  ...details,
  /** Chosen by the app, so that a repeated request makes one meeting. */
  id: idField.optional(),
  /** Left out, it starts now. */
  startAt: details.startAt.optional(),
  durationMin: details.durationMin.default(60),
  inviteeIds: details.inviteeIds.default([]),
  guestEmails: details.guestEmails.default([]),
  recordingEnabled: details.recordingEnabled.default(false),
  /** Its members may join too. */
  conversationId: idField.optional(),
});
export type NewMeeting = z.infer<typeof newMeetingSchema>;

export const meetingQuerySchema = z.object({
  view: z.enum(['upcoming', 'past']).default('upcoming'),
  /** The last meeting of the page before. */
  after: idField.optional(),
});
export type MeetingQuery = z.infer<typeof meetingQuerySchema>;

/** It opens the meeting's socket, and nothing else. */
const ticketSchema = z.object({ ticket: z.string() });
const codeParams = z.object({ code: z.string().regex(/^[\w-]{1,64}$/, 'This is not a meeting link.') });
const onMeeting = { path: '/meetings/:id', params: idParams, response: meetingSchema } as const;

export const meetingRoutes = {
  createMeeting: {
    method: 'POST',
    path: '/meetings',
    summary: 'Schedule a meeting, or start one now',
    feature: 'meetings',
    body: newMeetingSchema,
    response: meetingSchema,
  },
  listMeetings: {
    method: 'GET',
    path: '/meetings',
    summary: 'My upcoming meetings, soonest first, or my past ones, latest first',
    query: meetingQuerySchema,
    response: listOf(meetingSchema),
  },
  getMeetingCapacity: {
    method: 'GET',
    path: '/meetings/capacity',
    summary: 'How many people a meeting can hold, by the plan and by this server',
    response: z.object({ participants: z.int(), byPlan: z.int(), media: z.enum(['peers', 'janus']) }),
  },
  summariseMeetings: {
    method: 'GET',
    path: '/meetings/summary',
    summary: 'How many meetings that I am invited to are live',
    response: z.object({ live: z.int() }),
  },
  findOffDuty: {
    method: 'POST',
    path: '/meetings/off-duty',
    summary: 'Which of some colleagues would be off duty at a start',
    body: z.object({ userIds: z.array(idField).max(limits.meetingInvites + 1, tooMany), startAt: details.startAt }),
    response: z.object({ userIds: z.array(idField) }),
  },
  getMeeting: { ...onMeeting, method: 'GET', summary: 'One meeting' },
  updateMeeting: { ...onMeeting, method: 'PATCH', summary: 'Change a meeting of mine', body: meetingChangesSchema },
  cancelMeeting: { ...onMeeting, method: 'DELETE', summary: 'Cancel a meeting of mine' },
  deleteMeetingRecording: {
    ...onMeeting,
    method: 'DELETE',
    path: '/meetings/:id/recordings/:recordingId',
    summary: 'Delete a recording of a meeting of mine',
    params: idParams.extend({ recordingId: idField }),
  },
  joinMeeting: {
    method: 'POST',
    path: '/meetings/:id/join',
    summary: 'Get a ticket for the meeting room',
    feature: 'meetings',
    params: idParams,
    response: ticketSchema,
  },
  describeJoinLink: {
    method: 'GET',
    path: '/join/:code/meeting',
    summary: 'What a guest may know before being admitted',
    access: 'public',
    params: codeParams,
    response: meetingSchema.pick({ id: true, title: true, startAt: true, state: true }),
  },
  downloadMeetingCalendar: {
    method: 'GET',
    path: '/join/:code/meeting.ics',
    summary: 'The meeting as an iCalendar file, for anyone who has its link',
    access: 'public',
    params: codeParams,
    bytes: true,
  },
  enterLobby: {
    method: 'POST',
    path: '/join/:code',
    summary: "Get a guest's ticket, which waits in the lobby",
    access: 'public',
    params: codeParams,
    body: z.object({ name: nameField }),
    response: ticketSchema,
  },
} as const satisfies Record<string, Route>;
