import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { extname, join } from 'node:path';
import type { Attachment } from '@bpc/protocol';
import { fileTypeFromFile } from 'file-type';
import { lookup as mimeByName } from 'mime-types';
import { timestamp } from '../../../platform/clock';
import { pictureTypes } from '../../../platform/files/images';
import { withScratch } from '../../../platform/files/scratch';
import type { FilePart } from '../../../platform/http/filePart';
import type { Platform } from '../../../platform/platform';
import type { RateLimit } from '../../../platform/rateLimits';
import { Allowance } from './allowance';
import { type Holds, thumbnailKey } from './holds';
import { preparePicture } from './pictures';
import { insertAttachment, toAttachment } from './store';
import { removeVideoPosition } from './videos';

const maxNameLength = 200;

/** Without folders, control characters, or the direction marks that can disguise an extension. */
function cleanName(given: string): string {
  const name = given
    .normalize('NFC')
    .replace(/^.*[\\/]/s, '')
    .replace(/[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu, '')
    .trim();
  const extension = [...extname(name)].length < 16 ? extname(name) : '';
  const stem = [...name.slice(0, name.length - extension.length)].slice(0, maxNameLength).join('');
  return stem + extension || 'file';
}

/** A name alone never makes a file a picture, a sound or a video, which browsers would open. */
async function detectMime(path: string, fileName: string): Promise<string> {
  const detected = await fileTypeFromFile(path).catch(() => undefined);
  const byName = mimeByName(extname(fileName)) || '';
  const [mime = ''] = (detected?.mime ?? (/^(image\/(?!svg)|audio\/|video\/)/.test(byName) ? '' : byName)).split(';');
  return mime || 'application/octet-stream';
}

/** Takes files in. The bytes stream to a scratch folder, and reach the store only once they are whole. */
export class Uploads {
  readonly allowance: Allowance;
  private readonly limit: RateLimit;

  constructor(
    private readonly platform: Platform,
    private readonly holds: Holds,
  ) {
    this.allowance = new Allowance(platform);
    this.limit = platform.rateLimit({ name: 'uploads', uses: 120, seconds: 60 });
  }

  async receive(ownerId: string, { bytes, name, mostBytes }: FilePart): Promise<Attachment> {
    const { config, space, virusScan } = this.platform;
    await this.limit.use(ownerId);
    return this.allowance.spend(ownerId, mostBytes, () =>
      withScratch(config.dataDir, async (folder) => {
        const path = join(folder, 'file');
        await space.save(bytes, path);
        await virusScan.requireClean(path, ownerId);
        return this.take(ownerId, name, path);
      }),
    );
  }

  /** Takes over a file in a scratch folder. Like an upload, it goes after a day unless something holds it. It is not scanned here. */
  async take(ownerId: string, givenName: string, path: string): Promise<Attachment> {
    const { database, clock, files, space } = this.platform;
    const fileName = cleanName(givenName);
    const mime = await detectMime(path, fileName);
    await removeVideoPosition(path, mime);
    // A photo may be written again, without its position.
    const copyBytes = pictureTypes.test(mime) ? (await stat(path)).size : 0;
    const picture = await space.withRoom(copyBytes, () => preparePicture(path, mime));
    // What other programs wrote may have outgrown its estimate.
    space.requireRoom();
    const row = {
      id: randomUUID(),
      ownerId,
      fileName,
      mime,
      sizeBytes: (await stat(path)).size,
      width: picture?.width ?? null,
      height: picture?.height ?? null,
      createdAt: timestamp(clock),
      keepUntil: '',
    };
    // The record and its sweep come first, so that no crash can leave bytes that nothing knows of.
    await database.write(async (tx) => {
      await insertAttachment(tx, row);
      await this.holds.keepNew(tx, row.id);
    });
    await files.put(row.id, path);
    if (picture) await files.put(thumbnailKey(row.id), picture.thumbnailPath);
    return toAttachment(row);
  }
}
