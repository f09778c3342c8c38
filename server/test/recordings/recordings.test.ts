import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { appendFileSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { day, minute, second } from '../../src/platform/clock';
import { onDisk } from '../files/upload';
import { post } from '../messaging/office';
import { cleanUp } from '../support/cleanUp';
import { scratchDir } from '../support/storage';
import { capturedSizes, connectSender, makeOffer } from './sender';
import { openStudio } from './studio';

const noFfmpeg = { FFMPEG_PATH: 'no-such-program' };
/** Framed as Opus. Nothing decodes it here: e2e/media listens to real sound. */
const talk = (seconds: number) => Array.from({ length: seconds * 50 }, () => Buffer.alloc(40, 0xf8));

test('without ffmpeg the tracks are offered as they are, to their owner alone, until they are removed', async () => {
  const studio = await openStudio(noFfmpeg);
  const { server, ana, ben, room, clock, recordings } = studio;
  const id = await studio.begin({ transcribe: true });
  const first = await studio.connect(id, 'ana');
  expect(first.answerSdp).toMatch(/a=ice-lite[^]*a=recvonly|a=recvonly[^]*a=ice-lite/);
  expect(first.answerSdp.match(/(?<=a=candidate:(\S+ ){4})\S+/g)).toEqual(['127.0.0.1']);
  await first.speak(talk(1));
  clock.advance(2 * second);
  await first.speak(talk(1));
  await (await studio.connect(id, 'ana')).speak(talk(1));
  expect(await studio.describe(id)).toMatchObject({ state: 'recording', files: [] });

  const { files, ...rest } = await studio.finish(id);
  expect(rest).toEqual({ id, state: 'ready', durationSec: 5, storageKey: files[0].id, transcript: null });
  expect(files.map(({ mime }) => mime)).toEqual(['audio/ogg', 'audio/ogg']);
  expect((await studio.download(files[0])).toString('latin1')).toMatch(/^OggS[^]*OpusHead/);
  await expect.poll(() => capturedSizes(server.settings.DATA_DIR)).toEqual([]);
  await expect(studio.connect(id, 'late')).rejects.toThrow('This recording has ended.');
  await studio.finish(id);
  expect(studio.changes).toEqual(['ready']);

  const statuses = () =>
    Promise.all([ana, ben].map(async (who) => (await who.attempt(routes.linkAttachment, { params: files[0] })).status));
  expect(await statuses()).toEqual([200, 404]);
  const message = await post(ana, room, '', { attachmentIds: [files[0].id] });
  expect(await statuses()).toEqual([200, 200]);
  await ana.call(routes.deleteMessage, { params: message });
  expect(await statuses()).toEqual([200, 404]);
  await studio.write((tx) => recordings().handOver(tx, [id], ben.id));
  expect(await statuses()).toEqual([404, 200]);

  clock.advance(2 * day);
  await server.running.platform.jobs.settle();
  expect(onDisk(server)).toHaveLength(2);
  await studio.write((tx) => recordings().remove(tx, [id]));
  await server.running.platform.jobs.settle();
  expect([await studio.describe(id), onDisk(server)]).toEqual([undefined, []]);
});

test('a recording ends by itself, is empty if nothing was heard, and leaves nothing when removed half-way', async () => {
  const studio = await openStudio(noFfmpeg);
  const { server, clock, recordings } = studio;
  const [silent, removed] = [await studio.begin({ maxSeconds: 30 }), await studio.begin()];
  await studio.connect(silent, 'a');
  await (await studio.connect(removed, 'a')).speak(talk(1));
  await studio.write((tx) => recordings().remove(tx, [removed]));
  clock.advance(30 * second);
  expect(await studio.settled(silent)).toMatchObject({ state: 'empty', durationSec: 0, files: [] });
  await expect.poll(() => [...capturedSizes(server.settings.DATA_DIR), ...onDisk(server)]).toEqual([]);
});

test('what a stopped server had on disk is saved when it is back, even after a torn write', async () => {
  const studio = await openStudio(noFfmpeg);
  const id = await studio.begin({ maxSeconds: 60 });
  await (await studio.connect(id, 'a')).speak(talk(2));
  await studio.server.stop();
  const folder = join(studio.server.settings.DATA_DIR, 'recordings');
  appendFileSync(join(folder, readdirSync(folder)[0]), Buffer.alloc(20, 1));
  studio.clock.advance(2 * day);
  await studio.server.restart();
  expect(await studio.settled(id)).toMatchObject({ state: 'ready', durationSec: 2 });
});

test('a track on a server that is down is waited for, and joins the recording when that server is back', async () => {
  const studio = await openStudio(noFfmpeg);
  const { server, clock, recordings } = studio;
  const id = await studio.begin();
  await (await studio.connect(id, 'away')).speak(talk(1));
  await server.stop();
  const [folder, away] = [join(server.settings.DATA_DIR, 'recordings'), join(scratchDir(), 'recordings')];
  renameSync(folder, away);
  await server.restart();
  await (await studio.connect(id, 'here')).speak(talk(2));
  await studio.write((tx) => recordings().finish(tx, id));
  await server.running.platform.jobs.settle();
  expect(await studio.describe(id)).toMatchObject({ state: 'processing' });
  clock.advance(6 * minute);
  expect(await studio.settled(id)).toMatchObject({ state: 'ready', durationSec: 2 });

  await server.stop();
  renameSync(away, folder);
  await server.restart();
  await expect.poll(() => studio.describe(id), { timeout: 10_000 }).toMatchObject({ durationSec: 3 });
});

test('the recorder uses the given ports, and sends nothing to an address that an offer names', async () => {
  const bystander = createSocket('udp4').bind(0, '127.0.0.1');
  cleanUp(() => bystander.close());
  await once(bystander, 'listening');
  const heard: Buffer[] = [];
  bystander.on('message', (message) => heard.push(message));
  const studio = await openStudio({ ...noFfmpeg, RECORDER_PORTS: '24000-24999' });
  const id = await studio.begin();
  const named = `a=candidate:1 1 udp 2130706431 127.0.0.1 ${bystander.address().port} typ host`;
  const { answerSdp, send } = await connectSender(studio.server.settings.DATA_DIR, (offer) =>
    studio.recordings().answer(id, 'a', offer.replace(/a=candidate:.*/, named)),
  );
  await send(talk(1));
  expect(answerSdp).toMatch(/ 127\.0\.0\.1 24\d{3} typ host/);
  expect([(await studio.finish(id)).state, heard]).toEqual(['ready', []]);
});

test('bad offers are refused, as is a link that reconnects without end', async () => {
  const studio = await openStudio(noFfmpeg);
  const id = await studio.begin();
  const answer = (sdp: string, link = 'a') => studio.recordings().answer(id, link, sdp);
  const { sdp } = await makeOffer();
  for (const bad of [
    '',
    'm=audio 9 opus/48000',
    sdp.replace(/opus/gi, 'PCMU'),
    sdp.repeat(5),
    sdp + ' '.repeat(70_000),
  ])
    await expect(answer(bad)).rejects.toMatchObject({ code: 'invalid' });
  for (let count = 0; count < 20; count++) await answer(sdp);
  await expect(answer(sdp)).rejects.toMatchObject({ code: 'limit_reached' });
  expect(await answer(sdp, 'b')).toContain('a=candidate:');
  expect((await studio.finish(id)).state).toBe('empty');
});

test('without ffmpeg an audio file is adopted as it is, and anything else is refused', async () => {
  const studio = await openStudio(noFfmpeg);
  const id = await studio.begin();
  await (await studio.connect(id, 'a')).speak(talk(1));
  const bytes = await studio.download((await studio.finish(id)).files[0]);
  const path = join(scratchDir(), 'message.ogg');
  await expect(studio.adopt(path)).rejects.toThrow('The file "message.ogg" does not exist');
  writeFileSync(path, 'Not sound');
  await expect(studio.adopt(path)).rejects.toThrow('"message.ogg" is not an audio file.');
  writeFileSync(path, bytes);
  const adopted = await studio.adopt(path);
  expect(adopted).toMatchObject({ state: 'ready', durationSec: 1, files: [{ mime: 'audio/ogg' }] });
  expect([await studio.download(adopted.files[0]), readFileSync(path)]).toEqual([bytes, bytes]);
});
