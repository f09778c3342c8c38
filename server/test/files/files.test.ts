import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { limits, routes } from '@bpc/protocol';
import readExif from 'exif-reader';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { day, minute, timestamp } from '../../src/platform/clock';
import { createRoom, openOffice, post } from '../messaging/office';
import { TestClock, type TestPerson, type TestServer } from '../support';
import { fileForm, onDisk, upload } from './upload';

const download = (who: TestPerson, { id }: { id: string }, headers = {}) =>
  who.request('GET', `/attachments/${id}`, undefined, headers);

/** An upload whose bytes the test feeds in, with no length given. */
function openUpload(server: TestServer, { tokens }: TestPerson) {
  const headers = {
    authorization: `Bearer ${tokens.accessToken}`,
    'content-type': 'multipart/form-data; boundary=edge',
  };
  const sending = request(`${server.url}/attachments`, { method: 'POST', headers }).on('error', () => {});
  sending.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="big.bin"\r\n\r\n');
  const status = new Promise((resolve) => sending.on('response', (answer) => resolve(answer.resume().statusCode)));
  return { sending, status, finish: () => sending.end('\r\n--edge--\r\n') };
}

test.each(['Résumé.pdf', '見積書.pdf', '50% off.pdf'])(
  '%s keeps its name, from a browser and from a phone',
  async (name) => {
    const { ana, ben, room } = await openOffice();
    const fromBrowser = await upload(ana, name.normalize('NFD'), '%PDF-1.4');
    const escaped = encodeURIComponent(name);
    const { body: fromPhone } = await ana.request(
      'POST',
      `/attachments?name=${escaped}`,
      fileForm(escaped, '%PDF-1.4'),
    );
    const { attachments } = await post(ana, room, '', { attachmentIds: [fromBrowser.id, fromPhone.id] });
    expect(attachments).toMatchObject([1, 2].map(() => ({ fileName: name, mime: 'application/pdf', sizeBytes: 8 })));
    const disposition = (await download(ben, fromPhone)).headers.get('content-disposition');
    expect(disposition).toContain(name.includes('%') ? `"${name}"` : `UTF-8''${escaped}`);
  },
);

test('only those who can read a message get its file, whole or by range', async () => {
  const { ana, ben, cleo, room } = await openOffice();
  const file = await upload(ben, '../../notes\u202E.txt', '0123456789');
  expect(file.fileName).toBe('notes.txt');
  const statuses = () => Promise.all([ana, ben, cleo].map(async (who) => (await download(who, file)).status));
  expect(await statuses()).toEqual([404, 200, 404]);
  await expect(post(ana, room, '', { attachmentIds: [file.id] })).rejects.toMatchObject({ code: 'not_found' });

  const message = await post(ben, room, '', { attachmentIds: [file.id] });
  expect((await ana.call(routes.listFiles, { params: { id: room } })).items).toEqual([message]);
  const part = await download(ana, file, { range: 'bytes=2-4' });
  expect([part.status, part.body, part.headers.get('content-range')]).toEqual([206, '234', 'bytes 2-4/10']);
  expect((await download(ana, file, { range: 'bytes=99-' })).status).toBe(416);
  await ana.call(routes.removeMember, { params: { id: room, userId: ben.id } });
  expect(await statuses()).toEqual([200, 404, 404]);
});

test('a link carries no token, and ends with time, the session or the membership', async () => {
  const clock = new TestClock();
  const { server, ana, ben, room } = await openOffice({ clock });
  const file = await upload(ana, 'a.txt', 'secret');
  await post(ana, room, '', { attachmentIds: [file.id] });
  const phone = await server.addDevice(ana);
  const paths = await Promise.all(
    [ana, phone, ben].map(async (who) => (await who.call(routes.linkAttachment, { params: file })).path),
  );
  const statuses = () => Promise.all(paths.map(async (path) => (await server.anonymous.request('GET', path)).status));
  expect(paths[0]).not.toContain(ana.tokens.accessToken);
  expect(await statuses()).toEqual([200, 200, 200]);
  await ana.call(routes.removeDevice, { params: { id: phone.deviceId } });
  await ana.call(routes.removeMember, { params: { id: room, userId: ben.id } });
  expect(await statuses()).toEqual([200, 404, 404]);
  clock.advance(15 * minute);
  expect(await statuses()).toEqual([404, 404, 404]);
});

test.each([
  ['page.html', '<script>alert(1)</script>'],
  ['logo.svg', '<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'],
  ['photo.png', '<html><script>alert(1)</script>'],
])('%s is only ever a download', async (name, text) => {
  const { ana } = await openOffice();
  const file = await upload(ana, name, text);
  expect(file.picture).toBeUndefined();
  expect(Object.fromEntries((await download(ana, file)).headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': `attachment; filename="${name}"`,
    'content-security-policy': expect.stringMatching(/^default-src 'none';.*; sandbox$/),
    'x-content-type-options': 'nosniff',
  });
});

const canvas = () => sharp({ create: { width: 400, height: 200, channels: 3, background: 'teal' } });
const position = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } };

test.each(['jpeg', 'png', 'webp', 'avif'] as const)(
  'a %s photo loses its position and stays upright',
  async (format) => {
    const { server, ana } = await openOffice();
    const photo = await canvas().withExif(position).withMetadata({ orientation: 6 }).toFormat(format).toBuffer();
    expect(readExif((await sharp(photo).metadata()).exif!).GPSInfo).toBeDefined();

    expect((await upload(ana, `site.${format}`, photo)).picture).toEqual({ width: 200, height: 400 });
    expect(onDisk(server)).toHaveLength(2);
    for (const path of onDisk(server)) {
      const { exif, autoOrient } = await sharp(readFileSync(path)).metadata();
      expect([exif, autoOrient]).toEqual([undefined, { width: 200, height: 400 }]);
    }
  },
);

test('a photo that cannot be decoded loses its position too, and one without any is kept to the byte', async () => {
  const { server, ana } = await openOffice();
  const cutShort = (await canvas().withExif(position).jpeg().toBuffer()).subarray(0, -200);
  expect((await upload(ana, 'cut.jpg', cutShort)).picture).toBeUndefined();
  const tiff = (await sharp(cutShort).metadata()).exif!.subarray(6);
  expect([cutShort, readFileSync(onDisk(server)[0])].map((bytes) => bytes.includes(tiff))).toEqual([true, false]);

  const plain = await canvas().png().toBuffer();
  const { id } = await upload(ana, 'plain.png', plain);
  expect(readFileSync(onDisk(server).find((path) => path.endsWith(id))!)).toEqual(plain);
});

test('a file goes with the last message that holds it, and one that none comes for is swept', async () => {
  const clock = new TestClock();
  const { server, ana, cleo, room } = await openOffice({ clock });
  const kept = async () => {
    await server.running.platform.jobs.settle();
    return onDisk(server)
      .map((path) => readFileSync(path, 'utf8'))
      .sort();
  };
  const [shared, , later] = [
    await upload(ana, 'a', 'shared'),
    await upload(ana, 'b', 'abandoned'),
    await upload(ana, 'c', 'later'),
  ];
  const [first, second] = [
    await post(ana, room, '', { attachmentIds: [shared.id] }),
    await post(ana, room, '', { attachmentIds: [shared.id] }),
  ];
  await post(ana, await createRoom(ana, [cleo]), '', { quoteId: first.id });
  await ana.call(routes.scheduleMessage, {
    params: { id: room },
    body: { attachmentIds: [later.id], sendAt: timestamp(clock, 3 * day) },
  });
  expect((await download(cleo, shared)).body).toBe('shared');

  await ana.call(routes.deleteMessage, { params: first });
  expect((await download(cleo, shared)).status).toBe(404);
  expect(await kept()).toEqual(['abandoned', 'later', 'shared']);
  expect((await ana.call(routes.deleteMessage, { params: second })).attachments).toBeUndefined();
  expect(await kept()).toEqual(['abandoned', 'later']);
  for (let days = 0; days < 5; days++) {
    clock.advance(day);
    expect(await kept()).toEqual(['later']);
  }
});

test('the limit is exact, and a file past it leaves nothing behind', async () => {
  const { server, ana } = await openOffice();
  for (const [extra, expected] of [
    [1, 413],
    [0, 200],
  ]) {
    const { sending, status, finish } = openUpload(server, ana);
    sending.write(Buffer.alloc(limits.fileBytes + extra));
    finish();
    expect(await status).toBe(expected);
    expect(onDisk(server)).toHaveLength(1 - extra);
  }
});

test('a dropped connection, a broken form or a full disk leaves nothing behind', async () => {
  const { server, ana } = await openOffice({ settings: { LOG_LEVEL: 'silent' } });
  const dropped = openUpload(server, ana);
  dropped.sending.write(Buffer.alloc(100_000));
  await expect.poll(() => onDisk(server)).toHaveLength(1);
  dropped.sending.destroy();
  await expect.poll(() => onDisk(server)).toEqual([]);

  const unfinished = openUpload(server, ana);
  unfinished.sending.end('half');
  expect(await unfinished.status).toBe(400);
  expect((await ana.request('POST', '/attachments', { file: 'x' })).status).toBe(400);

  const noSpace = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  vi.spyOn(server.running.platform.files, 'put').mockRejectedValueOnce(noSpace);
  await expect(upload(ana, 'a.txt', 'text')).rejects.toThrow('storage');
  expect(onDisk(server)).toEqual([]);
});

test('a file that comes with no name is given one', async () => {
  const { server, ana } = await openOffice();
  const answer = await fetch(`${server.url}/attachments`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${ana.tokens.accessToken}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
    body: '--edge\r\nContent-Disposition: form-data; name="file"\r\nContent-Type: application/octet-stream\r\n\r\nabc\r\n--edge--\r\n',
  });
  expect(await answer.json()).toMatchObject({ fileName: 'file', sizeBytes: 3 });
});
