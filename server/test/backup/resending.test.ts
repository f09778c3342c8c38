import { limits, organisationEvents, routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { openWorkshop } from '../automation/workshop';
import { act, dial, numbers, openPhones, recordOf } from '../calls/phones';
import { silentWav } from '../calls/sounds';
import { speak, whenReady } from '../calls/speaking';
import { openAt, setHours } from '../hours/evenings';
import { post } from '../messaging/office';
import { backupOf, rollBack } from './archives';

test('a voicemail that was on its way is finished after a restore, and not announced a second time', async () => {
  const { server, ana, ben, receiver, ring, pass } = await openWorkshop({ FFMPEG_PATH: 'no-such-program' });
  const body = { name: 'Calls', url: receiver.url, events: [...organisationEvents] };
  await ana.call(routes.createWebhook, { body });
  const leaveOne = () => ring(numbers.customer, numbers.ben, { voicemailPath: silentWav() });
  const voicemailsSent = () => receiver.requests.splice(0).filter(({ body }) => body.includes('voicemail.received'));
  const call = await leaveOne();
  await pass(0);
  await server.running.platform.jobs.stop();
  await ben.call(routes.declineCall, { params: call, body: {} });
  const backup = await backupOf(server);
  await pass(0, 2);
  expect(voicemailsSent()).toHaveLength(1);

  await rollBack(server, backup);
  await pass(0, 2, 600);
  const benAgain = await server.addDevice(ben);
  expect((await recordOf(benAgain, call)).voicemail).toMatchObject({ state: 'ready' });
  expect(receiver.requests).toEqual([]);

  await leaveOne();
  await pass(45, 2);
  expect(voicemailsSent()).toHaveLength(1);
});

test('so is one that was still being recorded', async () => {
  const { server, ana, ben, pass } = await openPhones({ FFMPEG_PATH: 'no-such-program' });
  const call = await dial(ana, ben);
  await act(ben, routes.declineCall, call);
  const { links } = await ana.call(routes.startVoicemail, { params: call });
  await speak(server, ana, call.id, links[0].id);

  await rollBack(server, await backupOf(server));
  const benAgain = await server.addDevice(ben);
  const socket = await benAgain.connect();
  await pass(limits.voicemailSeconds);
  await whenReady(server, async () => (await recordOf(benAgain, call)).voicemail);
  await pass(0);
  await socket.flush();
  expect(socket.received('notice')).toEqual([]);
});

test('a return to duty that fell after the backup keeps its summary, and is not announced a second time', async () => {
  const { server, ana, ben, chat, pass, passTo } = await openAt('16:00');
  await setHours(ben);
  await passTo('2027-01-04T20:00Z');
  await post(ana, chat, 'Invoice sent');
  const backup = await backupOf(server);
  await passTo('2027-01-05T09:30Z');

  await rollBack(server, backup);
  const benAgain = await server.addDevice(ben);
  const socket = await benAgain.connect();
  await pass(0, 10, 10);
  await socket.flush();
  expect((await benAgain.call(routes.getAway)).items).toHaveLength(1);
  expect(socket.received('notice')).toEqual([]);
});
