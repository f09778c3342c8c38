import { cpSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { minute } from '../../server/src/platform/clock';
import { onDisk } from '../../server/test/files/upload';
import { openStudio } from '../../server/test/recordings/studio';
import { scratchDir } from '../../server/test/support/storage';
import { ffmpeg, opusPackets, speechFile, tone, tonesBySecond } from './sound';

const [low, high] = [440, 1000];

test('two people are mixed into one file, in time through a late start, a hold and a restart', async () => {
  const studio = await openStudio();
  const [anaTone, benTone] = [await tone(low), await tone(high)];
  const id = await studio.begin();
  const ana = await studio.connect(id, 'ana');
  studio.clock.advance(3000);
  await ana.speak(anaTone);
  const ben = await studio.connect(id, 'ben');
  await ben.speak(benTone);
  studio.clock.advance(1000);
  await ana.speak(anaTone);
  await ben.send(benTone);
  await studio.server.restart();
  await (await studio.connect(id, 'ben')).speak(benTone);

  const { files, durationSec } = await studio.finish(id);
  expect([durationSec, files]).toMatchObject([5, [{ fileName: 'recording-2027-01-04.m4a', mime: 'audio/x-m4a' }]]);
  expect(tonesBySecond(await studio.download(files[0]), [low, high])).toEqual([[low], [high], [], [low, high], [high]]);
  expect(onDisk(studio.server)).toHaveLength(1);
});

test('a track from a server that was down is mixed in when it returns', async () => {
  const studio = await openStudio();
  const { server, clock, recordings } = studio;
  const id = await studio.begin();
  await (await studio.connect(id, 'away')).speak(await tone(low));
  await server.stop();
  const [folder, away] = [join(server.settings.DATA_DIR, 'recordings'), join(scratchDir(), 'recordings')];
  renameSync(folder, away);
  await server.restart();
  await (await studio.connect(id, 'here')).speak(await tone(high));
  await studio.write((tx) => recordings().finish(tx, id));
  clock.advance(6 * minute);
  expect((await studio.settled(id)).durationSec).toBe(1);

  cpSync(away, folder, { recursive: true });
  await recordings().sweep();
  const { files } = await studio.settled(id);
  expect(files).toHaveLength(1);
  expect(tonesBySecond(await studio.download(files[0]), [low, high])).toEqual([[low], [high]]);
});

test('where ffmpeg fails, the raw track plays, with its gap', async () => {
  const studio = await openStudio({ FFMPEG_PATH: 'false' });
  const id = await studio.begin();
  const ana = await studio.connect(id, 'ana');
  await ana.speak(await tone(low));
  studio.clock.advance(1000);
  await ana.speak(await tone(high));
  const { files } = await studio.finish(id);
  expect(files).toMatchObject([{ mime: 'audio/ogg' }]);
  expect(tonesBySecond(await studio.download(files[0]), [low, high])).toEqual([[low], [], [high]]);
});

test('pocketsphinx transcribes a voicemail', async () => {
  const studio = await openStudio();
  const id = await studio.begin({ transcribe: true });
  await (await studio.connect(id, 'caller')).speak(await opusPackets('-i', speechFile('please call me tomorrow')));
  expect((await studio.finish(id)).transcript).toMatch(/call me tomorrow/);
  expect(studio.changes).toEqual(['ready', 'ready']);
});

test("the operator's command gets 16 kHz mono sound and no shell, and its failure loses nothing", async () => {
  const script = join(scratchDir(), 'my transcriber.cjs');
  const studio = await openStudio({ TRANSCRIBE_COMMAND: `"${process.execPath}" "${script}" $HOME;` });
  const path = speechFile('hello');
  const original = readFileSync(path);
  writeFileSync(
    script,
    `const wav = require('fs').readFileSync(process.argv[3]);
     console.log(process.argv[2], wav.readUInt16LE(22), '\\n\\0', wav.readUInt32LE(24));`,
  );
  expect((await studio.adopt(path, true)).transcript).toBe('$HOME; 1 16000');
  expect((await studio.adopt(path, false)).transcript).toBeNull();
  writeFileSync(script, 'console.log("half"); process.exit(1)');
  expect(await studio.adopt(path, true)).toMatchObject({ state: 'ready', transcript: null, files: [{}] });
  expect(readFileSync(path).equals(original)).toBe(true);
});

test('an adopted file keeps its sound, and one that only names another file is refused', async () => {
  const studio = await openStudio();
  const path = join(scratchDir(), 'tone.mp3');
  ffmpeg('-f', 'lavfi', '-i', `sine=${low}:d=2`, path);
  const { files, durationSec } = await studio.adopt(path);
  expect([durationSec, tonesBySecond(await studio.download(files[0]), [low])]).toEqual([2, [[low], [low]]]);

  const refused = {
    'list.m3u8': `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n${path}\n#EXT-X-ENDLIST\n`,
    'script.wav': 'ffconcat version 1.0\nfile tone.mp3\n',
    'nothing.wav': '',
  };
  for (const [name, text] of Object.entries(refused)) {
    writeFileSync(join(dirname(path), name), text);
    await expect(studio.adopt(join(dirname(path), name))).rejects.toThrow(`"${name}" is not an audio file.`);
  }
  expect(onDisk(studio.server)).toHaveLength(1);
});
