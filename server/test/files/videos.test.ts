import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { openOffice } from '../messaging/office';
import { onDisk, upload } from './upload';

function box(type: string, ...parts: (string | Buffer)[]) {
  const bytes = Buffer.concat(['size', type, ...parts].map((part) => Buffer.from(part as string, 'latin1')));
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}

const position = '+51.5007-000.1246/';
const film = (notes: Buffer) =>
  Buffer.concat([box('ftyp', 'isom\0\0\0\0isom'), box('mdat', 'frames'), box('moov', box('trak', 'turn'), notes)]);

async function stored(bytes: Buffer) {
  const { server, ana } = await openOffice();
  const { mime } = await upload(ana, 'site.mp4', bytes);
  expect(mime).toBe('video/mp4');
  return readFileSync(onDisk(server)[0]);
}

test.each([
  ['Android', box('udta', box('©xyz', position))],
  ['Apple', box('meta', box('keys', 'com.apple.quicktime.location.ISO6709'), box('ilst', position))],
])('a video loses a position that is written as %s does, and nothing else', async (_, notes) => {
  expect(await stored(film(notes))).toEqual(film(box('free', Buffer.alloc(notes.length - 8))));
});

test('a video with no position, or one that is cut short, is kept to the byte', async () => {
  const titled = film(box('udta', box('©nam', 'Site visit')));
  for (const bytes of [titled, titled.subarray(0, -5)]) expect(await stored(bytes)).toEqual(bytes);
});
