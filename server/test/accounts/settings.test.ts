import { fillPath, limits, routes } from '@bpc/protocol';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { minute } from '../../src/platform/clock';
import { fileForm } from '../files/upload';
import { startTestServer, type TestPerson, type TestServer } from '../support';
import { startMailingServer } from '../support/mailing';
import { join, password, submitPassword, tokenOf } from './signInSteps';

const newPassword = 'a different password';

async function office(server: TestServer) {
  const ana = await server.addDevice(await join(server));
  const ada = await server.addPerson({ id: ana.orgId }, 'Ada', { role: 'admin' });
  const makeLink = async (id = ana.id) => (await ada.call(routes.createResetLink, { params: { id } })).resetUrl;
  const accept = (link: string) =>
    server.anonymous.call(routes.acceptLink, { body: { token: tokenOf(link), password: newPassword } });
  const audited = async () => (await ada.call(routes.listAudit)).items;
  return { ana, ada, makeLink, accept, audited };
}

describe('changing my password', () => {
  test('needs the current one, and ends my other sessions and links', async () => {
    const server = await startTestServer();
    const { ana, makeLink, accept } = await office(server);
    const other = await server.addDevice(ana);
    const socket = await other.connect();
    const link = await makeLink();
    const change = (body: object) =>
      ana.call(routes.changePassword, { body: { currentPassword: password, newPassword, ...body } });

    await expect(change({ currentPassword: 'a wrong guess' })).rejects.toMatchObject({ code: 'forbidden' });
    await expect(change({ newPassword: 'short' })).rejects.toMatchObject({ code: 'invalid' });
    await other.call(routes.getMe);
    await change({});

    await socket.next('disconnect');
    await expect(other.call(routes.getMe)).rejects.toMatchObject({ code: 'unauthenticated' });
    await expect(accept(link)).rejects.toMatchObject({ code: 'link_expired' });
    expect((await ana.call(routes.listDevices)).items).toMatchObject([{ current: true }]);
    expect((await submitPassword(server, { email: ana.email })).status).toBe(401);
    expect((await submitPassword(server, { email: ana.email }, newPassword)).status).toBe(303);
  });

  test('is no way to guess it', async () => {
    const { ana } = await office(await startTestServer({ settings: { RATE_LIMITS: 'on' } }));
    const change = (currentPassword: string) =>
      ana.attempt(routes.changePassword, { body: { currentPassword, newPassword } });
    await Promise.all(Array.from({ length: 10 }, () => change('a wrong guess')));
    expect((await change(password)).status).toBe(429);
  });
});

describe("an administrator's reset link", () => {
  test('ends all sessions when used, and tells the person and the audit log who made it', async () => {
    const { server, clock, delivered } = await startMailingServer();
    const { ana, ada, makeLink, accept, audited } = await office(server);
    await delivered();
    const link = await makeLink();
    expect(await ana.call(routes.getSecurity)).toMatchObject({ hasPassword: true, resets: [] });
    clock.advance(5 * minute);
    await accept(link);

    await expect(ana.call(routes.getMe)).rejects.toMatchObject({ code: 'unauthenticated' });
    await expect(accept(link)).rejects.toMatchObject({ code: 'link_expired' });
    expect(await delivered()).toMatchObject([
      { recipients: [ana.email], text: expect.stringContaining('that Ada made on 4 January 2027 at 09:00') },
    ]);
    expect((await (await server.addDevice(ana)).call(routes.getSecurity)).resets).toEqual([
      {
        madeById: ada.id,
        madeAt: '2027-01-04T09:00:00.000Z',
        usedAt: '2027-01-04T09:05:00.000Z',
        clearedFactor: false,
      },
    ]);
    expect((await audited()).slice(0, 2)).toMatchObject([
      { action: 'user.resetUsed', subjectId: ana.id },
      { action: 'user.reset', actorId: ada.id, subjectId: ana.id },
    ]);
  });

  test('is not for oneself, and dies when its maker is no administrator any more', async () => {
    const server = await startTestServer();
    const { ada, makeLink, accept } = await office(server);
    await expect(makeLink(ada.id)).rejects.toMatchObject({ code: 'conflict' });
    const link = await makeLink();
    const { platform, features } = server.running;
    await platform.database.write((tx) => features.accounts.people.change(tx, ada.id, { role: 'member' }));
    await expect(accept(link)).rejects.toMatchObject({ code: 'link_expired' });
  });
});

test("an administrator signs a colleague's device out, which ends its socket and requests", async () => {
  const server = await startTestServer();
  const { ana, ada, audited } = await office(server);
  const lost = await server.addDevice(ana);
  const socket = await lost.connect();
  const listed = async () => (await ada.call(routes.listPersonDevices, { params: ana })).items.map(({ id }) => id);
  expect(await listed()).toContain(lost.deviceId);
  await ada.call(routes.removeDevice, { params: { id: lost.deviceId } });

  await expect(lost.call(routes.getMe)).rejects.toMatchObject({ code: 'revoked' });
  await socket.next('disconnect');
  expect(socket.received('session:revoked')).toHaveLength(1);
  expect(await listed()).not.toContain(lost.deviceId);
  expect((await ana.call(routes.getMe)).user.id).toBe(ana.id);
  expect((await audited())[0]).toMatchObject({ action: 'device.signedOut', actorId: ada.id, subjectId: ana.id });
});

describe('my profile', () => {
  const setPhoto = (person: TestPerson, bytes: Buffer | string) =>
    person.attempt(routes.setPhoto, { body: fileForm('me.jpg', bytes) });
  const holidayPhoto = () =>
    sharp({ create: { width: 900, height: 300, channels: 3, background: 'teal' } })
      .withExif({ IFD0: { Artist: 'Ana' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();

  test('reaches colleagues at once, and a title stays until it is cleared', async () => {
    const { ana, ada } = await office(await startTestServer());
    const socket = await ada.connect();
    const update = async (body: object) => (await ana.call(routes.updateMe, { body })).user;
    await update({ title: ' Dispatcher ', timeZone: 'Asia/Tokyo' });
    expect(await socket.next('user:updated')).toMatchObject({ title: 'Dispatcher', timeZone: 'Asia/Tokyo' });
    expect(await update({ callerNumber: 'main' })).toMatchObject({ title: 'Dispatcher', callerNumber: 'main' });
    expect(await update({ title: '' })).toMatchObject({ title: null });
    expect((await ana.call(routes.listTimeZones)).items).toContain('Asia/Tokyo');
  });

  test('has a square, bare photo that only colleagues get, and whose bytes go with it or me', async () => {
    const server = await startTestServer();
    const { ana, ada } = await office(server);
    const foreigner = await server.addPerson(await server.createOrg(), 'Zoe', { role: 'admin' });
    const { photoId } = (await setPhoto(ana, await holidayPhoto())).body.user;
    const params = { id: ana.id, photoId };

    const answer = await fetch(server.url + fillPath(routes.getPhoto, params), {
      headers: { authorization: `Bearer ${await ada.accessToken()}` },
    });
    expect(answer.headers.get('cache-control')).toBe('no-store');
    const { width, height, exif } = await sharp(await answer.arrayBuffer()).metadata();
    expect([width, height, exif]).toEqual([256, 256, undefined]);
    expect((await foreigner.attempt(routes.getPhoto, { params })).status).toBe(404);
    expect((await server.anonymous.attempt(routes.getPhoto, { params })).status).toBe(401);

    const next = (await setPhoto(ana, await holidayPhoto())).body.user.photoId;
    expect((await ana.call(routes.removePhoto)).user.photoId).toBeNull();
    const last = (await setPhoto(ana, await holidayPhoto())).body.user.photoId;
    await ada.call(routes.deletePerson, { params: ana, body: {} });
    const { jobs, files } = server.running.platform;
    await jobs.settle();
    for (const id of [photoId, next, last]) await expect(files.read(id)).rejects.toThrow();
  });

  test('keeps its photo when the next is no picture, cut short or too large', async () => {
    const { ana } = await office(await startTestServer());
    const photo = await holidayPhoto();
    const { photoId } = (await setPhoto(ana, photo)).body.user;
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const bytes of ['', 'words', svg, photo.subarray(0, -200)]) {
      expect((await setPhoto(ana, bytes)).body.error.code).toBe('invalid');
    }
    expect((await setPhoto(ana, Buffer.alloc(limits.photoBytes + 1))).status).toBe(413);
    expect((await ana.call(routes.getMe)).user.photoId).toBe(photoId);
  });
});
