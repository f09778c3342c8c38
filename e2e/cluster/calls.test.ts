import { routes, type Tokens } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { ServerProcess } from '../../scripts/serverProcess';
import { startRedis } from '../../scripts/testing/redis';
import { systemClock } from '../../server/src/platform/clock';
import { act, dial, openPhones, reaches, recordOf } from '../../server/test/calls/phones';
import { TestClock, TestPerson } from '../../server/test/support';
import { cleanUp } from '../../server/test/support/cleanUp';

/** Ben's server runs in the test, on its clock. Ana's is a process of its own, which can be killed. */
async function twoServers() {
  const redis = await startRedis();
  cleanUp(redis.stop);
  const shared = { REDIS_URL: redis.url, SECRET_KEY: 'k'.repeat(32) };
  const office = await openPhones(shared, new TestClock(new Date().toISOString()));
  const { DATABASE_URL } = office.server.settings as Record<string, string>;
  const other = await ServerProcess.launch({ settings: { ...shared, DATABASE_URL } });
  cleanUp(() => other.dispose());
  const { email } = office.ana;
  const anaThere = new TestPerson(other.url, systemClock, email, await other.cli<Tokens>('token', email));
  return { ...office, other, anaThere, anasApp: await anaThere.connect(), bensApp: await office.ben.connect() };
}

test('a call rings, is signalled and ends across two servers', async () => {
  const { anaThere, anasApp, ben, bensApp } = await twoServers();
  const { id } = await dial(anaThere, ben);
  expect(await bensApp.next('call:incoming')).toMatchObject({ id, caller: { name: 'Ana' } });
  expect(await bensApp.next('notice')).toMatchObject({ callId: id, event: { type: 'call' } });
  await act(ben, routes.acceptCall, { id });
  const linkId = (await reaches(anasApp, 'active')).media.links[0].id;

  for (const [from, to, type] of [
    [anasApp, bensApp, 'offer'],
    [bensApp, anasApp, 'answer'],
  ] as const) {
    const signal = { id, linkId, description: { type, sdp: `v=0 ${type}` } };
    expect(await from.send('call:signal', signal)).toEqual({});
    expect(await to.next('call:signal')).toEqual(signal);
  }
  await act(ben, routes.endCall, { id });
  expect(await reaches(anasApp, 'ended')).toMatchObject({ id, media: { links: [] } });
});

test("a call rings out though the caller's server was killed", async () => {
  const { other, ana, anaThere, ben, bensApp, clock, pass } = await twoServers();
  const call = await dial(anaThere, ben);
  await bensApp.next('call:incoming');
  await other.stop('SIGKILL');
  await pass((Date.parse(call.startedAt) - clock.now().getTime()) / 1000 + 46);
  expect(await reaches(bensApp, 'missed')).toMatchObject({ id: call.id, reason: 'no_answer' });
  expect(await recordOf(ana, call)).toMatchObject({ state: 'ended', reason: 'no_answer' });
});
