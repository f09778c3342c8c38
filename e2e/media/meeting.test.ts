import { randomUUID } from 'node:crypto';
import { cpSync, readFileSync, renameSync } from 'node:fs';
import { join as joinPath } from 'node:path';
import { routes } from '@bpc/protocol';
import { expect, test } from 'vitest';
import { minute } from '../../server/src/platform/clock';
import { Programs } from '../../server/src/features/recordings/sound/programs';
import { onDisk } from '../../server/test/files/upload';
import { join } from '../../server/test/meetings/seats';
import { connectSender } from '../../server/test/recordings/sender';
import { openStudio } from '../../server/test/recordings/studio';
import type { TestPerson } from '../../server/test/support';
import { scratchDir } from '../../server/test/support/storage';
import { coloursBySecond, framesOf, openMedia } from './picture';
import { ffmpeg, tone, tonesBySecond } from './sound';

const [low, high] = [440, 1000];

type Studio = Awaited<ReturnType<typeof openStudio>>;
type Sender = Awaited<ReturnType<typeof connectSender>>;

/** Opus that says it has no frames. It is long, so that no straggling packet is mistaken for it. */
const noSound = Buffer.alloc(1000).fill(3, 0, 1);

/** Sends a frame, and then a packet on the sound track, whose arrival shows that the frame has been taken. */
async function show({ clock }: Studio, sender: Sender, kind: 'camera' | 'screen', frame: Uint8Array, damaged = false) {
  await sender[kind].send(frame, clock.now().getTime(), { damaged });
  await sender.send([noSound]);
}

async function openMeeting() {
  const studio = await openStudio();
  const { server, org, ana, ben } = studio;
  await server.running.features.accounts.organisations.change(org.id, { plan: 'premium' });
  const body = { title: 'Planning', inviteeIds: [ben.id], recordingEnabled: true };
  const meeting = await ana.call(routes.createMeeting, { body });
  async function enter(person: TestPerson) {
    const seat = await join(server, person, meeting);
    const answer = async (sdp: string) => {
      await seat.send('signal', { peer: 'recorder', linkId: randomUUID(), description: { type: 'offer', sdp } });
      return (await seat.next('signal')).description!.sdp;
    };
    return { seat, ...(await connectSender(server.settings.DATA_DIR, answer, 2)) };
  }
  return { studio, enter };
}

test('a meeting becomes one MP4 of the screen or the cameras, in time with its sound, for those invited', async () => {
  const { studio, enter } = await openMeeting();
  const { clock } = studio;
  const [red, blue, narrow, lime] = await Promise.all([
    ...['red', 'blue'].map((colour) => framesOf(colour)),
    framesOf('yellow', '36x48'),
    framesOf('lime', '160x90'),
  ]);
  const [ana, ben] = [await enter(studio.ana), await enter(studio.ben)];
  const { recordingId, myId: benId } = await ben.seat.room();
  const speak = async (who: Sender, hertz: number) => {
    clock.advance(1000);
    await who.send(await tone(hertz));
  };

  await speak(ana, low);
  await ana.seat.send('switches', { camera: true });
  await expect.poll(() => ana.camera.keyFramesAsked).toBe(1);
  await show(studio, ana, 'camera', red.key);
  await speak(ben, high);
  await ben.seat.send('switches', { camera: true });
  await show(studio, ben, 'camera', blue.key);
  clock.advance(1000);
  await ben.seat.send('switches', { screen: true });
  await show(studio, ben, 'screen', lime.key);
  await speak(ana, low);
  await ben.seat.send('switches', { screen: false });
  clock.advance(1000);
  await ana.seat.send('remove', { seatId: benId });
  for (const payload of await tone(high)) await ben.sendOne(payload);
  await show(studio, ana, 'camera', red.next, true);
  await show(studio, ana, 'camera', red.next);
  clock.advance(1000);
  await show(studio, ana, 'camera', red.next);
  await expect.poll(() => ana.camera.keyFramesAsked).toBe(2);
  await show(studio, ana, 'camera', narrow.key);
  await speak(ana, low);
  await ana.seat.send('end', null);

  const { files, durationSec } = await studio.settled(recordingId!);
  expect([durationSec, files]).toMatchObject([7, [{ fileName: 'recording-2027-01-04.mp4', mime: 'video/mp4' }]]);
  const bytes = await studio.download(files[0]);
  expect((await openMedia(bytes).getTracks()).map(({ codec }) => codec)).toEqual(['avc', 'aac']);
  expect(coloursBySecond(bytes)).toEqual(['black', 'red', 'red blue', 'lime', 'red blue', 'red', 'black yellow black']);
  expect(tonesBySecond(bytes, [low, high])).toEqual([[low], [high], [], [low], [], [], [low]]);
  expect(onDisk(studio.server)).toHaveLength(1);

  const asking = [studio.ben, studio.cleo, studio.server.anonymous].map((who) =>
    who.attempt(routes.linkAttachment, { params: files[0] }),
  );
  expect((await Promise.all(asking)).map(({ status }) => status)).toEqual([200, 404, 401]);
});

test('without ffmpeg video is offered as WebM, and only so many cameras are taken, after the screen', async () => {
  const studio = await openStudio({ FFMPEG_PATH: 'no-such-program' });
  const [red, lime] = [await framesOf('red'), await framesOf('lime')];
  const id = await studio.begin();
  const others = Array.from({ length: 8 }, (_, n) => `other ${n}`);
  await studio.write((tx) => studio.recordings().show(tx, id, { screen: 'ana', cameras: [...others, 'ana'] }));
  const ana = await studio.connect(id, 'ana', 2);
  await show(studio, ana, 'camera', red.key);
  await show(studio, ana, 'screen', lime.key);
  studio.clock.advance(1000);
  await show(studio, ana, 'screen', lime.next);
  const { files } = await studio.finish(id);
  expect(files).toMatchObject([{ mime: 'video/webm' }]);
  expect(coloursBySecond(await studio.download(files[0]))).toEqual(['lime']);
});

test('a screen from a server that was down is cut into the film when it returns', async () => {
  const studio = await openStudio();
  const { server, clock, recordings } = studio;
  const [red, lime] = [await framesOf('red'), await framesOf('lime')];
  const id = await studio.begin();
  await studio.write((tx) => recordings().show(tx, id, { screen: 'away', cameras: ['here'] }));
  const away = await studio.connect(id, 'away', 2);
  await show(studio, away, 'screen', lime.key);
  await away.speak(await tone(low));
  await server.stop();
  const [folder, aside] = [joinPath(server.settings.DATA_DIR, 'recordings'), joinPath(scratchDir(), 'recordings')];
  renameSync(folder, aside);
  await server.restart();
  await studio.write((tx) => recordings().show(tx, id, { screen: null, cameras: ['here'] }));
  const here = await studio.connect(id, 'here', 2);
  await show(studio, here, 'camera', red.key);
  clock.advance(950);
  await show(studio, here, 'camera', red.next);
  await studio.write((tx) => recordings().finish(tx, id));
  clock.advance(6 * minute);
  expect(coloursBySecond(await studio.download((await studio.settled(id)).files[0]))).toEqual(['red']);

  cpSync(aside, folder, { recursive: true });
  await recordings().sweep();
  const bytes = await studio.download((await studio.settled(id)).files[0]);
  expect([coloursBySecond(bytes), tonesBySecond(bytes, [low])]).toEqual([
    ['lime', 'red'],
    [[low], []],
  ]);
});

test('more sound tracks than ffmpeg is given at once keep their places', async () => {
  const folder = scratchDir();
  for (const hertz of [low, high]) ffmpeg('-f', 'lavfi', '-i', `sine=${hertz}:d=1`, joinPath(folder, `${hertz}.wav`));
  const tones = Array.from({ length: 18 }, (_, second) => (second % 3 ? low : high));
  const sources = tones.map((hertz, second) => ({ path: joinPath(folder, `${hertz}.wav`), delayMs: second * 1000 }));
  await new Programs({ ffmpeg: 'ffmpeg' }).mixToM4a(sources, joinPath(folder, 'mix'));
  expect(tonesBySecond(readFileSync(joinPath(folder, 'mix')), [low, high])).toEqual(tones.map((hertz) => [hertz]));
});
