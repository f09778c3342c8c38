import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { act, dial, historyOf, numbers, recordOf } from '../calls/phones';
import { silentWav } from '../calls/sounds';
import { openAt, setHours, tap } from './evenings';

/** Ben is off duty, and Cleo covers. */
async function openEvening() {
  const office = await openAt('20:00');
  await setHours(office.ben, { coverUserId: office.cleo.id });
  return office;
}

const quiet = { state: 'missed', reason: 'off_duty' };

test('my cover takes my call, knows whose it is, and I get a quiet record', async () => {
  const { ana, ben, cleo, ring, pass, pushed } = await openEvening();
  const cleos = await cleo.connect();
  const call = await dial(ana, ben);
  expect(await cleos.next('call:incoming')).toMatchObject({
    remoteUserId: ana.id,
    via: { how: 'cover', userId: ben.id },
  });
  await act(cleo, routes.acceptCall, call);
  const cover = { userId: cleo.id, answered: true };
  expect(await recordOf(ana, call)).toMatchObject({ state: 'active', cover });
  expect(await recordOf(ben, call)).toMatchObject({ ...quiet, cover, seen: true });
  await expect(act(ben, routes.acceptCall, call)).rejects.toThrow('This call has ended.');
  await act(ana, routes.endCall, call);

  const unanswered = await ring(numbers.customer, numbers.ben, { voicemailPath: silentWav() });
  await pass(45, 0);
  expect(await historyOf(ben, { view: 'missed' })).toMatchObject([
    { ...quiet, cover: { ...cover, answered: false }, seen: false, voicemail: { heard: false } },
  ]);
  expect(await recordOf(cleo, unanswered)).toMatchObject({ state: 'missed', voicemail: null });
  expect(await pushed()).toEqual([]);
});

test('a call takes one hop at most, and never goes back to its caller', async () => {
  const { ana, ben, cleo } = await openEvening();
  const toVoicemail = { state: 'ended', reason: 'off_duty', voicemailFor: ben.id, cover: null };
  expect(await dial(cleo, ben)).toMatchObject(toVoicemail);
  for (const coverUserId of [ben.id, ana.id]) {
    await setHours(cleo, { coverUserId });
    expect(await dial(ana, numbers.ben)).toMatchObject(toVoicemail);
  }
  expect(await historyOf(ben)).toMatchObject([quiet, quiet, quiet]);
  expect(await historyOf(cleo)).toHaveLength(1);
});

test('a transferred customer reaches the cover, or else the voicemail of the person meant', async () => {
  const { ana, ben, cleo, ring, pass } = await openEvening();
  const transfer = async () => {
    const call = await ring(numbers.customer, numbers.ana, { voicemailPath: silentWav() });
    await act(ana, routes.acceptCall, call);
    expect(await act(ana, routes.transferCall, call, { to: ben.id })).toMatchObject({ reason: 'transferred' });
    return call;
  };
  const covered = await act(cleo, routes.acceptCall, await transfer());
  expect(covered).toMatchObject({ state: 'active', remoteNumber: numbers.customer, via: { how: 'cover' } });

  await tap(cleo, { action: 'end' });
  const call = await transfer();
  await pass(0);
  expect(await recordOf(ben, call)).toMatchObject({ ...quiet, via: { how: 'transfer' }, voicemail: { heard: false } });
});
