import { type DutyTap, routes, type WorkingHours } from '@bpc/protocol';
import { openPhones } from '../calls/phones';
import { fcmGateway } from '../notifications/gateways';
import { TestClock, type TestPerson } from '../support';

export const weekdays = (from = '09:00', to = '17:00') => [1, 2, 3, 4, 5].map((day) => ({ day, from, to }));

export const setHours = (person: TestPerson, hours: Partial<WorkingHours> = {}) =>
  person.call(routes.setHours, { body: { timeZone: 'UTC', shifts: weekdays(), ...hours } });

export const tap = (person: TestPerson, body: DutyTap) => person.call(routes.tapDuty, { body });

export const dutyOf = (person: TestPerson) => person.call(routes.getDuty);

/** The office of `openPhones` on Monday 4 January 2027, in which Ben has a phone that takes push. */
export async function openAt(time: string) {
  const clock = new TestClock(`2027-01-04T${time}:00.000Z`);
  const gateway = await fcmGateway(clock);
  const office = await openPhones({ ...gateway.settings, LOG_LEVEL: 'silent', FFMPEG_PATH: 'no-such-program' }, clock);
  const { ana, ben, server, pass } = office;
  await (await server.addDevice(ben)).call(routes.setPushTarget, { body: gateway.target });
  const chat = (await ana.call(routes.createConversation, { body: { kind: 'direct', memberIds: [ben.id] } })).id;
  return {
    ...office,
    gateway,
    chat,
    /** What the gateway has taken since the last look, once a message's grace is over. */
    pushed: () => pass(0, 2).then(() => gateway.notes.splice(0)),
    passTo: (moment: string) => pass((Date.parse(moment) - clock.now().getTime()) / 1000),
  };
}

export type Office = Awaited<ReturnType<typeof openAt>>;
