import { existsSync, mkdirSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { day, hour } from '../../src/platform/clock';
import { openOffice } from '../messaging/office';
import { TestClock } from '../support';

test('an abandoned device stops getting push, and can still be told to wipe', async () => {
  const clock = new TestClock();
  const { server, ana, ben } = await openOffice({ clock });
  const { sql } = server.running.platform.database;
  const lost = await server.addDevice(ana);
  await ana.call(routes.removeDevice, { params: { id: lost.deviceId } });
  await ana.call(routes.switchWebPush, { body: { on: true } });
  const keys = { p256dh: 'a'.repeat(87), auth: 'a'.repeat(22) };
  await ben.call(routes.setPushTarget, { body: { service: 'web', endpoint: `${server.url}/unused`, keys } });

  clock.advance(60 * day);
  await ana.call(routes.getMe);
  expect(await sql.selectFrom('pushTargets').selectAll().execute()).toHaveLength(1);
  clock.advance(31 * day);
  const left = async () => ({
    devices: (await sql.selectFrom('devices').select('id').where('endedAs', 'is', null).execute()).map(({ id }) => id),
    targets: await sql.selectFrom('pushTargets').selectAll().execute(),
    links: await sql.selectFrom('links').selectAll().execute(),
  });
  await expect.poll(left).toEqual({ devices: [ana.deviceId], targets: [], links: [] });
  await ana.call(routes.getMe);
  await expect(ben.call(routes.getMe)).rejects.toMatchObject({ code: 'unauthenticated' });
  await expect(lost.call(routes.getMe)).rejects.toMatchObject({ code: 'revoked' });
  await ana.call(routes.deactivatePerson, { params: { id: ben.id }, body: {} });
  await expect(ben.call(routes.getMe)).rejects.toMatchObject({ code: 'revoked' });
});

test('what a killed server left of an upload goes without another restart, and a slow upload stays', async () => {
  const clock = new TestClock();
  const { server } = await openOffice({ clock });
  const [dead, slow] = [2 * day, 2 * hour].map((ageMs) => {
    const folder = join(server.settings.DATA_DIR, 'incoming', `file-${ageMs}`);
    mkdirSync(folder, { recursive: true });
    utimesSync(folder, new Date(), new Date(Date.now() - ageMs));
    return folder;
  });
  clock.advance(hour);
  await server.stop();
  expect([dead, slow].map((folder) => existsSync(folder))).toEqual([false, true]);
});
