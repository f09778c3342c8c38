import { routes } from '@bpc/protocol';
import { everyone, membersOnly, organisationOnly, ownDataOnly, type Row } from '../table';

const guess = { params: { code: 'a-guess' }, body: { name: 'Gus' } };

export const rows: Row[] = [
  { route: routes.listMeetings, verdicts: ownDataOnly },
  { route: routes.summariseMeetings, verdicts: ownDataOnly },
  {
    route: routes.findOffDuty,
    input: ({ member }) => ({ body: { userIds: [member.id], startAt: '2030-01-07T09:00:00Z' } }),
    verdicts: organisationOnly,
  },
  {
    route: routes.deleteMeetingRecording,
    input: ({ meeting }) => ({ params: { id: meeting.id, recordingId: meeting.id } }),
    verdicts: membersOnly,
    ownerIsRefused: true,
  },
  {
    route: routes.downloadMeetingCalendar,
    input: () => ({ params: guess.params }),
    verdicts: membersOnly,
    ownerIsRefused: true,
  },
  { route: routes.getMeetingCapacity, verdicts: ownDataOnly },
  {
    route: routes.createMeeting,
    input: ({ member }) => ({ body: { title: 'Plans', inviteeIds: [member.id] } }),
    verdicts: organisationOnly,
  },
  {
    route: routes.createMeeting,
    input: ({ room }) => ({ body: { title: 'Plans', conversationId: room.id } }),
    verdicts: membersOnly,
  },
  ...[routes.getMeeting, routes.cancelMeeting, routes.joinMeeting].map((route): Row => ({
    route,
    input: ({ meeting }) => ({ params: meeting }),
    verdicts: membersOnly,
  })),
  {
    route: routes.updateMeeting,
    input: ({ meeting }) => ({ params: meeting, body: { title: 'Other' } }),
    verdicts: membersOnly,
  },
  {
    route: { method: 'GET', path: '/join/:code' },
    input: () => ({ params: guess.params }),
    verdicts: everyone('harmless'),
  },
  {
    route: routes.describeJoinLink,
    input: () => ({ params: guess.params }),
    verdicts: membersOnly,
    ownerIsRefused: true,
  },
  { route: routes.enterLobby, input: () => guess, verdicts: membersOnly, ownerIsRefused: true },
];
