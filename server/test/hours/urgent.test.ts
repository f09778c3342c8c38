import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { hour, timestamp } from '../../src/platform/clock';
import { act } from '../calls/phones';
import { createRoom, post } from '../messaging/office';
import type { TestPerson } from '../support';
import { openAt, tap } from './evenings';

const urgent = { urgent: true };
const allowance = (sender: TestPerson, params: { id: string }) => sender.call(routes.getUrgentAllowance, { params });

test('messages and calls share three breakthroughs a day, also in a race, and no message is lost', async () => {
  const { ana, ben, cleo, chat, clock, pass, pushed } = await openAt('10:00');
  expect(await post(ana, chat, 'On duty', urgent)).toMatchObject(urgent);
  await tap(ben, { action: 'end' });
  expect(await allowance(ana, ben)).toEqual({ allowed: true, left: 3, renewsAt: null });
  const renewsAt = timestamp(clock, 24 * hour);

  const callAnyway = () => ana.call(routes.placeCall, { body: { to: ben.id, anyway: true } });
  const [calls, messages] = await Promise.all([
    Promise.all([1, 2, 3].map(callAnyway)),
    Promise.all([1, 2, 3].map((n) => post(ana, chat, `Help ${n}`, urgent))),
  ]);
  const through = [...calls.filter(({ through }) => through), ...messages.filter(({ urgentFor }) => urgentFor)];
  expect([through.length, messages.map(({ urgent }) => urgent)]).toEqual([3, [true, true, true]]);
  expect([await allowance(ana, ben), (await allowance(cleo, ben)).left]).toEqual([
    { allowed: true, left: 0, renewsAt },
    3,
  ]);
  for (const call of calls) await act(ana, routes.endCall, call);
  await pushed();

  expect(await callAnyway()).toMatchObject({ through: null, reason: 'off_duty', voicemailFor: ben.id });
  const held = await post(ana, chat, 'Please', urgent);
  expect([held.urgentFor, await pushed()]).toEqual([undefined, []]);
  await pass(24 * 3600);
  for (let repeat = 0; repeat < 2; repeat++) {
    expect(await ana.call(routes.markUrgent, { params: held })).toMatchObject({ urgentFor: [ben.id] });
    await post(ana, chat, 'Please', { ...urgent, clientId: held.clientId });
  }
  expect([await pushed(), (await allowance(ana, ben)).left]).toMatchObject([[{ title: 'Urgent: Ana' }], 2]);
});

test('urgent is for those named, and gives way to a muted room and to turning it off', async () => {
  const { ana, ben, cleo, chat, clock, pass, pushed } = await openAt('10:00');
  const room = await createRoom(ana, [ben, cleo]);
  for (const person of [ben, cleo]) await tap(person, { action: 'end' });
  const chatter = await post(ana, room, 'Everyone', urgent);
  expect(chatter.urgent).toBeUndefined();
  await expect(ana.call(routes.markUrgent, { params: chatter })).rejects.toMatchObject({ code: 'invalid' });

  await ben.call(routes.updateMembership, { params: { id: room }, body: { notify: 'off' } });
  const both = await post(ana, room, `<@${ben.id}> <@${cleo.id}>`, urgent);
  expect(both.urgentFor).toEqual([cleo.id]);
  await expect(cleo.call(routes.markUrgent, { params: both })).rejects.toMatchObject({ code: 'forbidden' });

  const sendAt = timestamp(clock, hour);
  await ana.call(routes.scheduleMessage, { params: { id: chat }, body: { body: 'Later', sendAt, ...urgent } });
  expect([await pushed(), (await allowance(ana, ben)).left]).toEqual([[], 3]);
  await pass(3600);
  expect(await pushed()).toMatchObject([{ title: 'Urgent: Ana' }]);

  await ben.call(routes.updateDuty, { body: { allowUrgent: false } });
  expect(await allowance(ana, ben)).toMatchObject({ allowed: false, left: 0 });
  expect([(await post(ana, chat, 'Now', urgent)).urgentFor, await pushed()]).toEqual([undefined, []]);
});
