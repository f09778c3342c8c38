import { routes } from '@bpc/protocol';
import { beforeAll, expect, test, vi } from 'vitest';
import { ServerProcess } from '../../scripts/serverProcess';
import { type RedisServer, startRedis } from '../../scripts/testing/redis';
import { startS3 } from '../../scripts/testing/s3';
import { minute, second, timestamp } from '../../server/src/platform/clock';
import { exportFrom } from '../../server/test/export/archive';
import { upload } from '../../server/test/files/upload';
import { bodies, openOffice, post } from '../../server/test/messaging/office';
import { startTestServer, TestClock } from '../../server/test/support';
import { cleanUp } from '../../server/test/support/cleanUp';
import { freshStorage } from '../../server/test/support/storage';
import { faultRun, faultRunTimeout } from '../faults/faultRun';
import { appOf, rows } from '../sync/support';

let redis: RedisServer;
let shared: Record<string, string>;

beforeAll(async () => {
  const [s3] = await Promise.all([startS3(), startRedis().then((started) => (redis = started))]);
  cleanUp(() => Promise.all([s3.stop(), redis.stop()]));
  shared = { ...s3.settings, REDIS_URL: redis.url, SECRET_KEY: 'one key for all of these servers, 32+' };
});

/** Two servers with a data folder each. Ana is on the first, and `benThere` is Ben's device on the second. */
async function twoServers(settings: Record<string, string> = {}) {
  const clock = new TestClock();
  const office = await openOffice({ clock, settings: { ...shared, ...settings } });
  const { DATABASE_URL } = office.server.settings as Record<string, string>;
  const other = await startTestServer({ clock, settings: { ...shared, ...settings, DATABASE_URL } });
  return { ...office, clock, other, DATABASE_URL, benThere: await other.addDevice(office.ben) };
}

test('messages, read marks, removals and sign-outs cross between servers', async () => {
  const { ana, ben, benThere, room } = await twoServers();
  const [here, there] = [await ben.connect(), await benThere.connect()];
  await post(ana, room, 'hello');
  expect(await there.next('message:new')).toMatchObject([{ body: 'hello' }]);
  await there.send('read', { conversationId: room });
  expect((await here.next('unread:count')).unreadCount).toBe(0);

  await ana.call(routes.removeMember, { params: { id: room, userId: ben.id } });
  await post(ana, room, 'secret');
  await ben.call(routes.removeDevice, { params: { id: benThere.deviceId } });
  await there.next('disconnect');
  expect(there.events.map(({ event }) => event).slice(-3)).toEqual([
    'conversation:removed',
    'session:revoked',
    'disconnect',
  ]);
  expect(JSON.stringify(there.events)).not.toContain('secret');
});

test('if word of a removal is lost, the socket stops hearing when its token is renewed', async () => {
  const { server, ana, ben, benThere, room, cleo } = await twoServers();
  const there = await benThere.connect();
  vi.spyOn(server.running.platform.bus, 'publish').mockImplementationOnce(() => {});
  await ana.call(routes.removeMember, { params: { id: room, userId: ben.id } });
  await there.send('auth:renew', { token: benThere.tokens.accessToken });
  await post(ana, room, 'secret');
  await cleo.call(routes.updateMe, { body: { displayName: 'Later' } });
  await there.next('user:updated');
  expect(JSON.stringify(there.events)).not.toContain('secret');
});

test('presence is one picture, and does not outlive a server that falls silent', async () => {
  const { server, other, ana, ben, benThere, clock } = await twoServers();
  const { board } = server.running.features.presence;
  const there = await benThere.connect();
  await there.send('presence:active', { active: true });
  await expect.poll(() => board.activeDevices(ben.id)).toEqual([benThere.deviceId]);
  const watcher = await ana.connect();
  await watcher.send('presence:watch', { userIds: [ben.id] });
  expect(await watcher.next('presence')).toMatchObject([{ presence: 'available' }]);

  vi.spyOn(other.running.platform.bus, 'publish').mockImplementation(() => {});
  clock.advance(minute);
  clock.advance(second);
  await watcher.next('presence', ([{ presence }]) => presence === 'offline');
});

test('rate limits are shared, and a job runs once', async () => {
  const { server, other, ana, ben, benThere, room, clock } = await twoServers({ RATE_LIMITS: 'on' });
  const refusals = [];
  for (let n = 0; n < 11; n++) refusals.push((await (n % 2 ? ben : benThere).attempt(routes.testPush)).status);
  expect(refusals).toEqual([...Array(10).fill(409), 429]);

  const runs: number[] = [];
  const platforms = [server, other].map(({ running }) => running.platform);
  const [kind] = platforms.map(({ jobs }) => jobs.define('count', async (n: number) => void runs.push(n)));
  const at = timestamp(clock, minute);
  for (let n = 0; n < 100; n++) await platforms[0].database.write((tx) => kind.schedule(tx, n, { at }));
  await ana.call(routes.scheduleMessage, { params: { id: room }, body: { body: 'once', sendAt: at } });
  clock.advance(minute);
  await Promise.all(platforms.map(({ jobs }) => jobs.settle()));
  expect([runs.length, new Set(runs).size]).toEqual([100, 100]);
  expect(await bodies(ben, room)).toEqual(['once']);
});

test('a server with another key refuses to start', async () => {
  const { DATABASE_URL } = await twoServers();
  const settings = { ...shared, DATABASE_URL, SECRET_KEY: 'another key, which is as long as the first' };
  await expect(startTestServer({ settings })).rejects.toThrow('SECRET_KEY');
});

test('without Redis, messages are late and not lost', async () => {
  const { other, ana, ben, room, clock } = await twoServers({ RATE_LIMITS: 'on' });
  const timeline = await (await appOf(other, ben)).open(room);
  await redis.stop();
  await post(ana, room, 'during');
  await expect.poll(() => (clock.advance(15 * second), rows(timeline)), { interval: 500 }).toEqual(['during']);
  await post(ana, room, 'just before');
  await redis.start();
  await expect.poll(() => rows(timeline)).toEqual(['during', 'just before']);
});

test('the fault run holds with a server killed and Redis restarted', { timeout: faultRunTimeout }, async () => {
  const settings = { ...shared, DATABASE_URL: (await freshStorage()).DATABASE_URL };
  const servers = await Promise.all([1, 2].map(() => ServerProcess.launch({ settings })));
  cleanUp(() => Promise.all(servers.map((server) => server.dispose())));
  await faultRun(servers, () => redis.stop().then(() => redis.start()));
});

// These come last, since SeaweedFS holds uploads back for its first 15 s.
test('an export from either server has the files in the bucket, and names one that is gone', async () => {
  const { server, other, ana, room } = await twoServers();
  const [kept, lost] = [await upload(ana, 'kept.txt', 'Kept'), await upload(ana, 'lost.txt', 'Lost')];
  await post(ana, room, '', { attachmentIds: [kept.id, lost.id] });
  await server.running.platform.files.remove(lost.id);
  const { text, manifest } = await exportFrom(other, ana.orgId);
  expect(text(`files/${kept.id}-kept.txt`)).toBe('Kept');
  expect(manifest).toMatchObject({ files: 1, missingFiles: [`files/${lost.id}-lost.txt`] });
});

test('a file sent to one server is served by the other, and goes with its message', async () => {
  const { server, ana, benThere, room } = await twoServers();
  const file = await upload(ana, 'notes.txt', '0123456789');
  const message = await post(ana, room, '', { attachmentIds: [file.id] });
  expect((await benThere.request('GET', `/attachments/${file.id}`, undefined, { range: 'bytes=3-5' })).body).toBe(
    '345',
  );
  await ana.call(routes.deleteMessage, { params: message });
  await expect.poll(() => server.running.platform.files.read(file.id).catch(({ name }) => name)).toBe('NoSuchKey');
});
