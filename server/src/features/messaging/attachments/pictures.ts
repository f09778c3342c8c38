import { open, readFile, rename } from 'node:fs/promises';
import { Refusal } from '@bpc/protocol';
import readExif from 'exif-reader';
import type { Metadata } from 'sharp';
import { loadImage, pictureTypes } from '../../../platform/files/images';

export interface Picture {
  width: number;
  height: number;
  thumbnailPath: string;
}

const thumbnailSide = 960;

function mayHoldPosition({ exif, xmp, comments = [] }: Metadata): boolean {
  if (xmp?.includes('GPS') || comments.some(({ keyword }) => keyword.startsWith('Raw profile'))) return true;
  try {
    return exif !== undefined && readExif(exif).GPSInfo !== undefined;
  } catch {
    return true;
  }
}

/** For what cannot be decoded here, above all HEIC, which keeps its orientation apart from these blocks. */
async function blankMetadata(path: string, { exif, xmp }: Metadata): Promise<void> {
  const bytes = await readFile(path);
  const file = await open(path, 'r+');
  try {
    for (const block of [exif, xmp].filter((part) => part !== undefined)) {
      // sharp puts a label of its own before some formats' EXIF.
      const body = block.subarray(block.toString('latin1', 0, 4) === 'Exif' ? 6 : 0);
      const at = bytes.indexOf(body);
      if (at < 0)
        throw new Refusal('invalid', 'The position could not be removed from this photo, so it was not shared.');
      await file.write(Buffer.alloc(body.length), 0, body.length, at);
    }
  } finally {
    await file.close();
  }
}

/** Writes the picture again, upright and with no metadata but its colours. */
async function removePosition(path: string, metadata: Metadata): Promise<void> {
  const rewritten = `${path}.clean`;
  const { format, compression } = metadata;
  const options = { png: {}, heif: { quality: 80, compression, effort: 2 } }[format as string] ?? { quality: 92 };
  try {
    await (await loadImage(path)).keepIccProfile().toFormat(format, options).toFile(rewritten);
  } catch {
    return blankMetadata(path, metadata);
  }
  await rename(rewritten, path);
}

/** Removes a photo's GPS position, and makes a thumbnail if it can be decoded. Any other file is left as it is. */
export async function preparePicture(path: string, mime: string): Promise<Picture | undefined> {
  if (!pictureTypes.test(mime)) return undefined;
  const metadata = await (await loadImage(path, false)).metadata().catch(() => undefined);
  if (!metadata) return undefined;
  if (mayHoldPosition(metadata)) await removePosition(path, metadata);
  const thumbnailPath = `${path}.thumbnail`;
  return (await loadImage(path))
    .resize(thumbnailSide, thumbnailSide, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toFile(thumbnailPath)
    .then(
      () => ({ ...metadata.autoOrient, thumbnailPath }),
      () => undefined,
    );
}
