import { roomNamespace, routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import { addressOf } from '../../platform/http/provenance';
import { sendBytes } from '../../platform/http/sendBytes';
import type { Platform } from '../../platform/platform';
import type { Sockets } from '../../platform/realtime/sockets';
import type { Accounts } from '../accounts';
import type { Hours } from '../hours';
import type { Messaging } from '../messaging';
import type { Recordings } from '../recordings';
import { Agenda } from './agenda';
import { calendarFile } from './calendar';
import { showCards } from './cards';
import { followDepartures } from './departures';
import { Gateway } from './janus/gateway';
import { guardRecordings } from './recording';
import { mailInvitations } from './mails';
import { Door } from './room/door';
import { Floor } from './room/floor';
import { Sittings } from './room/sitting';
import { serveRoom } from './room/sockets';

export { alertOfMeetings } from './alerts';

export interface Meetings {
  hours: Hours;
  sittings: Sittings;
  agenda: Agenda;
  door: Door;
  floor: Floor;
  gateway: Gateway;
}

export function createMeetings(
  platform: Platform,
  features: { accounts: Accounts; hours: Hours; messaging: Messaging; recordings: Recordings },
): Meetings {
  const sittings = new Sittings(platform, features.recordings);
  const agenda = new Agenda(platform, features, sittings);
  guardRecordings(features.recordings, sittings, agenda);
  const door = new Door(platform, features.accounts, agenda, sittings);
  const floor = new Floor(platform, features, sittings, door);
  showCards(platform, features.messaging, sittings);
  mailInvitations(platform, features.accounts, sittings);
  followDepartures(platform, features, agenda, sittings);
  return { hours: features.hours, sittings, agenda, door, floor, gateway: new Gateway(platform, floor, sittings) };
}

export function serveMeetings(meetings: Meetings, platform: Platform, api: Api, sockets: Sockets): void {
  const { hours, agenda, door } = meetings;
  serveRoom(platform, meetings, sockets.io.of(roomNamespace));

  api.on(routes.createMeeting, ({ caller, body }) => agenda.create(caller, body));
  api.on(routes.listMeetings, ({ caller, query }) => agenda.list(caller.userId, query));
  api.on(routes.getMeetingCapacity, ({ caller }) => door.capacity(platform.database, caller.orgId));
  api.on(routes.summariseMeetings, async ({ caller: { userId } }) => ({
    live: (await agenda.badges([userId])).get(userId) ?? 0,
  }));
  api.on(routes.findOffDuty, async ({ caller, body }) => ({
    userIds: await hours.rota.offAt(platform.database, caller.orgId, body.userIds, new Date(body.startAt)),
  }));
  api.on(routes.getMeeting, ({ caller, params }) => agenda.get(caller.userId, params.id));
  api.on(routes.updateMeeting, ({ caller, params, body }) => agenda.update(caller, params.id, body));
  api.on(routes.cancelMeeting, ({ caller, params }) => agenda.cancel(caller.userId, params.id));
  api.on(routes.deleteMeetingRecording, ({ caller, params }) =>
    agenda.deleteRecording(caller.userId, params.id, params.recordingId),
  );
  api.on(routes.joinMeeting, async ({ caller, params }) => ({ ticket: await door.ticketFor(caller, params.id) }));

  api.fastify.get<{ Params: { code: string } }>('/join/:code', (request, reply) =>
    reply.redirect(`/app/join/${encodeURIComponent(request.params.code)}`),
  );
  api.on(routes.describeJoinLink, async ({ params }) => {
    const { id, title, startAt, state } = await door.describeLink(params.code);
    return { id, title, startAt, state };
  });
  api.on(routes.downloadMeetingCalendar, async ({ params, request, reply }) =>
    sendBytes(request, reply, calendarFile(platform, await door.describeLink(params.code)), 'download'),
  );
  api.on(routes.enterLobby, async ({ params, body, request }) => ({
    ticket: await door.guestTicket(params.code, body.name, addressOf(request)),
  }));
}
