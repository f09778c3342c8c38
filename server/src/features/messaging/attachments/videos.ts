import { type FileHandle, open } from 'node:fs/promises';

/** A part of an MP4 or QuickTime file: its size, its type, and from `start` to `end` its contents. */
interface Box {
  type: string;
  typeAt: number;
  start: number;
  end: number;
}

const boxedTypes = /^video\/(mp4|quicktime|x-m4v|3gpp2?)$/;
/** How Android, 3GPP, Apple and XMP name a position. */
const positionMarks = /\u00A9xyz|loci|location\.ISO6709|GPS/;
/** Far more than a camera writes side by side. It keeps a file of nothing but empty boxes quick. */
const maxBoxes = 1000;
const chunkBytes = 2 ** 20;

async function boxesIn(file: FileHandle, start: number, end: number): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let at = start; at + 8 <= end && boxes.length < maxBoxes;) {
    const { buffer: head } = await file.read(Buffer.alloc(16), 0, 16, at);
    // A size of 1 means that a longer one follows the type, and 0 that the box takes all that is left.
    const given = head.readUInt32BE(0);
    const [headBytes, size] = given === 1 ? [16, Number(head.readBigUInt64BE(8))] : [8, given || end - at];
    if (size < headBytes || at + size > end) break;
    boxes.push({ type: head.toString('latin1', 4, 8), typeAt: at + 4, start: at + headBytes, end: at + size });
    at += size;
  }
  return boxes;
}

async function mayHoldPosition(file: FileHandle, { start, end }: Box): Promise<boolean> {
  if (end - start > chunkBytes) return true;
  const { buffer } = await file.read(Buffer.alloc(end - start), 0, end - start, start);
  return positionMarks.test(buffer.toString('latin1'));
}

/** Turns a box into padding of the same size, so that no offset in the file moves. */
async function blank(file: FileHandle, { typeAt, start, end }: Box): Promise<void> {
  await file.write('free', typeAt);
  const zeros = Buffer.alloc(Math.min(chunkBytes, end - start));
  for (let at = start; at < end; at += chunkBytes) await file.write(zeros, 0, Math.min(chunkBytes, end - at), at);
}

/** Blanks the notes in which a phone says where it filmed. Pictures, sound and orientation are kept elsewhere. */
export async function removeVideoPosition(path: string, mime: string): Promise<void> {
  if (!boxedTypes.test(mime)) return;
  const file = await open(path, 'r+');
  try {
    const movie = (await boxesIn(file, 0, (await file.stat()).size)).find(({ type }) => type === 'moov');
    for (const box of movie ? await boxesIn(file, movie.start, movie.end) : []) {
      if (['udta', 'meta'].includes(box.type) && (await mayHoldPosition(file, box))) await blank(file, box);
    }
  } finally {
    await file.close();
  }
}
