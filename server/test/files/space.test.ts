import { statSync } from 'node:fs';
import { join } from 'node:path';
import { routes } from '@bpc/protocol';
import { expect, test, vi } from 'vitest';
import { checkFreeSpace } from '../../src/cli/doctor/machine';
import { FrameLog, readFrameLog } from '../../src/features/recordings/capture/frameLog';
import { PacketLog, readPacketLog } from '../../src/features/recordings/capture/packetLog';
import { hour } from '../../src/platform/clock';
import { readConfig } from '../../src/platform/config';
import { megabyte } from '../../src/platform/files/diskSpace';
import { numbers, openPhones } from '../calls/phones';
import { silentWav } from '../calls/sounds';
import { faxIn, pdfOf } from '../fax/papers';
import { bodies, createRoom, openOffice, post } from '../messaging/office';
import { capturedSizes } from '../recordings/sender';
import { openStudio } from '../recordings/studio';
import { startTestServer, type TestServer } from '../support';
import { scratchDir } from '../support/storage';
import { fileForm, onDisk, upload } from './upload';

const quiet = { LOG_LEVEL: 'silent' };
const noSpace = { code: 'no_space', message: expect.stringMatching(/out of storage space/) };
const fill = (server: TestServer) => vi.spyOn(server.running.platform.space, 'freeBytes').mockReturnValue(-1);

function sizeOf(path: string) {
  return statSync(path, { throwIfNoEntry: false })?.size ?? 0;
}

test('with a reserve larger than the disk, it starts and takes messages, refuses files, and tells the operator', async () => {
  const { server, ana, ben, room } = await openOffice({ settings: { ...quiet, DISK_RESERVE_MB: '999999999' } });
  const logged = vi.spyOn(server.running.platform.log, 'error');
  const csv = 'name,email,phone\nSam Lee,sam@example.com,+12025550143\n';
  const answers = [
    await ana.attempt(routes.uploadAttachment, { body: fileForm('big.bin', Buffer.alloc(8 * megabyte)) }),
    await ana.attempt(routes.setPhoto, { body: fileForm('me.png', 'bytes') }),
    await ana.attempt(routes.importContacts, { query: {}, body: fileForm('contacts.csv', csv) }),
    await ana.attempt(routes.importPeople, { query: {}, body: fileForm('people.csv', csv) }),
  ];
  expect(answers).toMatchObject(Array(4).fill({ status: 507, body: { error: noSpace } }));
  await post(ana, room, 'Still here');
  expect([await bodies(ben, room), onDisk(server)]).toEqual([['Still here'], []]);
  expect(logged.mock.calls).toEqual([[expect.anything(), expect.stringMatching(/nearly full/)]]);
  expect(checkFreeSpace(readConfig(server.settings))).toMatchObject({
    status: 'broken',
    message: expect.stringContaining('DISK_RESERVE_MB'),
  });
});

test('a machine with 250 MB free has room for the largest file', () => {
  expect(readConfig({ DATA_DIR: scratchDir() }).diskReserveBytes).toBeLessThan(150 * megabyte);
});

test('uploads that run at once share the room, and never touch the reserve', async () => {
  const { server, ana } = await openOffice({ settings: { ...quiet, DISK_RESERVE_MB: '1' } });
  const { space } = server.running.platform;
  const used = () => onDisk(server).reduce((sum, path) => sum + sizeOf(path), 0);
  vi.spyOn(space, 'freeBytes').mockImplementation(() => 4 * megabyte - used());
  // Room that is promised is gone, before a byte of it is written.
  await space.withRoom(2 * megabyte, async () => {
    expect([space.hasRoom(megabyte), space.hasRoom(megabyte + 1)]).toEqual([true, false]);
  });

  const send = () => upload(ana, 'a.bin', Buffer.alloc(0.9 * megabyte));
  const outcomes = await Promise.allSettled(Array.from({ length: 8 }, send));
  const kept = outcomes.filter(({ status }) => status === 'fulfilled').length;
  expect(kept).toBeLessThanOrEqual(3);
  expect(onDisk(server)).toHaveLength(kept);
  for (let count = kept; count < 3; count++) await send();
  await expect(send()).rejects.toThrow('out of storage space');
});

test('faxes and voicemail stop short of the reserve', async () => {
  const { server, ana, ben } = await openPhones(quiet);
  const { id: attachmentId } = await upload(ana, 'Order.pdf', await pdfOf(1));
  fill(server);
  const sending = ana.call(routes.sendFax, { body: { to: numbers.customer, attachmentId } });
  await expect(sending).rejects.toMatchObject(noSpace);
  await expect(faxIn(server, numbers.customer, numbers.ana)).rejects.toMatchObject(noSpace);
  const ringing = server.running.features.carrier.ring(numbers.customer, numbers.ana, {
    voicemailPath: silentWav(),
  });
  await expect(ringing).rejects.toMatchObject(noSpace);
  await post(ana, await createRoom(ana, [ben]), 'Still here');
  expect(onDisk(server)).toHaveLength(1);
});

test('no recording starts without room, and one that has run out of it is finished however late room comes', async () => {
  const studio = await openStudio({ ...quiet, FFMPEG_PATH: 'no-such-program' });
  const { server, clock, recordings } = studio;
  const id = await studio.begin();
  const link = await studio.connect(id, 'ana');
  await link.speak(Array.from({ length: 50 }, () => Buffer.alloc(40, 0xf8)));
  const full = fill(server);
  await expect(studio.begin()).rejects.toMatchObject(noSpace);
  await studio.write((tx) => recordings().finish(tx, id));
  for (let hours = 0; hours < 15; hours++) {
    await server.running.platform.jobs.settle();
    clock.advance(hour);
  }
  expect([await studio.describe(id), onDisk(server)]).toMatchObject([{ state: 'processing' }, []]);
  expect(capturedSizes(server.settings.DATA_DIR)).toHaveLength(1);
  full.mockRestore();
  await server.running.platform.jobs.settle();
  clock.advance(hour);
  expect(await studio.settled(id)).toMatchObject({ state: 'ready', durationSec: 1 });
});

test('a recording under way has a gap while there is no room, and its picture goes on from a key frame', async () => {
  const { platform } = (await startTestServer({ settings: quiet })).running;
  const [soundPath, videoPath] = [join(scratchDir(), 'sound'), join(scratchDir(), 'video')];
  const [sound, video] = [new PacketLog(soundPath, 60, platform), new FrameLog(videoPath, platform)];
  const free = vi.spyOn(platform.space, 'freeBytes');
  const [key, delta] = [Buffer.from('0000009d012a10001000', 'hex'), Buffer.alloc(10, 1)];
  for (const [atMs, data] of [key, delta, delta, key, delta].entries()) {
    free.mockReturnValue(atMs === 1 ? 0 : megabyte);
    sound.append({ arrivedMs: atMs, timestamp: atMs, ssrc: 1, payload: data });
    video.append({ atMs, data });
  }
  await Promise.all([sound.close(), video.close()]);
  const shownMs = [];
  for await (const { atMs } of readFrameLog(videoPath)) shownMs.push(atMs);
  expect(shownMs).toEqual([0, 3, 4]);
  expect((await readPacketLog(soundPath)).map(({ arrivedMs }) => arrivedMs)).toEqual([0, 2, 3, 4]);
});

test("each person has a day's allowance, which only stored files use up", async () => {
  const { server, ana, ben } = await openOffice({ settings: { ...quiet, RATE_LIMITS: 'on', DAILY_UPLOAD_MB: '2' } });
  const bytes = Buffer.alloc(0.9 * megabyte);
  const full = fill(server);
  for (let tries = 0; tries < 3; tries++)
    await expect(upload(ana, 'a.bin', bytes)).rejects.toThrow('out of storage space');
  full.mockRestore();
  const answers = await Promise.all([1, 2, 3].map(() => ana.request('POST', '/attachments', fileForm('a.bin', bytes))));
  expect(answers.flatMap(({ body }) => body.error ?? [])).toEqual([
    { code: 'limit_reached', message: 'You can upload 2 MB a day, and this is past it. Try again in 24 hours.' },
  ]);
  await upload(ana, 'small.txt', 'This still fits');
  await upload(ben, 'b.bin', bytes);
  expect(onDisk(server)).toHaveLength(4);
});
