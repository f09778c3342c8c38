import { type Recording, routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { onDisk } from '../files/upload';
import type { TestPerson } from '../support';
import { act, dial, historyOf, numbers, openPhones, recordOf, talk } from './phones';
import { fileOf, silentWav } from './sounds';
import { speak, whenReady } from './speaking';

// Sound is framed here, not decoded: the browser tests listen to it.
const noFfmpeg = { FFMPEG_PATH: 'no-such-program' };

const fetchers = (people: TestPerson[], { files }: Recording) =>
  Promise.all(people.map(async (who) => (await who.attempt(routes.downloadAttachment, { params: files[0] })).status));

test('a colleague who is declined leaves a voicemail, which only its owner can fetch, hear and delete', async () => {
  const { server, ana, ben, cleo } = await openPhones(noFfmpeg);
  const call = await dial(ana, ben);
  await act(ben, routes.declineCall, call);
  expect(await recordOf(ana, call)).toMatchObject({ state: 'ended', reason: 'no_answer', voicemailFor: ben.id });
  await expect(act(cleo, routes.startVoicemail, call)).rejects.toMatchObject({ code: 'not_found' });
  await ana.call(routes.startVoicemail, { params: call });
  await act(ana, routes.finishVoicemail, call, { send: false });
  const { links } = await ana.call(routes.startVoicemail, { params: call });
  await speak(server, ana, call.id, links[0].id);
  expect(await historyOf(ben, { view: 'voicemail' })).toEqual([]);
  await act(ana, routes.finishVoicemail, call, { send: true });

  const voicemail = await whenReady(server, async () => (await recordOf(ben, call)).voicemail);
  expect(await fetchers([ben, ana, cleo], voicemail)).toEqual([200, 404, 404]);
  await expect(act(ana, routes.startVoicemail, call)).rejects.toMatchObject({ code: 'conflict' });
  await expect(act(ana, routes.deleteVoicemail, call)).rejects.toMatchObject({ code: 'not_found' });
  expect(await ben.call(routes.summariseCalls)).toMatchObject({ unseenMissed: 0, unheardVoicemail: 1 });
  await act(ben, routes.markVoicemailHeard, call);
  expect(await historyOf(ben, { view: 'voicemail' })).toMatchObject([{ voicemail: { heard: true } }]);
  expect(await act(ben, routes.deleteVoicemail, call)).toMatchObject({ state: 'missed', voicemail: null });
  expect(await fetchers([ben], voicemail)).toEqual([404]);
});

test("the simulated line leaves its file only when nobody answers, and a deleted person's heir gets it", async () => {
  const { server, ana, ben, cleo, ring, pass } = await openPhones(noFfmpeg);
  const notSound = { voicemailPath: fileOf(Buffer.from('words')) };
  await expect(ring(numbers.customer, numbers.ben, notSound)).rejects.toThrow('not an audio file');
  const answered = await ring(numbers.customer, numbers.ben, { voicemailPath: silentWav() });
  await act(ben, routes.acceptCall, answered);
  await act(ben, routes.endCall, answered);
  const missed = await ring(numbers.customer, numbers.ben, { voicemailPath: silentWav() });
  await pass(45);
  const voicemail = await whenReady(server, async () => (await recordOf(ben, missed)).voicemail);
  expect(onDisk(server)).toHaveLength(1);

  const live = await talk(cleo, ben);
  await ana.call(routes.deletePerson, { params: ben, body: { heirId: ana.id, freeNumber: true } });
  expect((await recordOf(cleo, live)).state).toBe('ended');
  expect((await historyOf(ana)).map(({ id }) => id)).toEqual([missed.id, answered.id]);
  expect(await fetchers([ana], voicemail)).toEqual([200]);
});

test('a recording shows to everyone, stops when its owner leaves, and is theirs alone', async () => {
  const { server, ana, ben, cleo } = await openPhones(noFfmpeg);
  const call = await talk(ana, ben);
  await act(ana, routes.recordCall, call);
  await act(ana, routes.addToCall, call, { to: cleo.id });
  const { recordedBy, media } = await act(cleo, routes.acceptCall, call);
  expect(recordedBy).toBe(ana.id);
  await speak(server, cleo, call.id, media.links.find(({ userId }) => !userId)!.id);
  await act(ana, routes.endCall, call);
  expect(await recordOf(ben, call)).toMatchObject({ state: 'active', recordedBy: null, recordings: [] });

  const recording = await whenReady(server, async () => (await recordOf(ana, call)).recordings[0]);
  expect(await fetchers([ana, ben, cleo], recording)).toEqual([200, 404, 404]);
  const params = { id: call.id, recordingId: recording.id };
  await expect(ben.call(routes.deleteCallRecording, { params })).rejects.toMatchObject({ code: 'not_found' });
  await ana.call(routes.deleteCallRecording, { params });
  expect(await fetchers([ana], recording)).toEqual([404]);
});
