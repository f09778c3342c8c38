import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { type Me, Refusal } from '@bpc/protocol';
import { fileTypeFromFile } from 'file-type';
import { hour, timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import { loadImage, pictureTypes } from '../../platform/files/images';
import { withScratch } from '../../platform/files/scratch';
import type { Bytes } from '../../platform/http/sendBytes';
import type { JobKind } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import type { RateLimit } from '../../platform/rateLimits';
import { notFound } from '../../platform/refusals';
import type { People } from './people';
import type { Profiles } from './profiles';
import { lockUser, requireUser } from './store/users';

/** The largest avatar on a screen with four pixels to the point. */
const side = 256;

async function cropSquare(from: string, to: string): Promise<void> {
  const unreadable = new Refusal('invalid', 'This is not a picture that can be read. Choose a JPEG, PNG or WebP.');
  const type = await fileTypeFromFile(from).catch(() => undefined);
  if (!type || !pictureTypes.test(type.mime)) throw unreadable;
  const square = (await loadImage(from)).resize(side, side, { fit: 'cover' }).webp({ quality: 85 });
  await square.toFile(to).catch(() => Promise.reject(unreadable));
}

/** People's photos. Each is a file under its own id, which changes with the picture, so that copies never go stale. */
export class Photos {
  private readonly removals: JobKind<string>;
  private readonly limit: RateLimit;

  constructor(
    private readonly platform: Platform,
    private readonly profiles: Profiles,
    people: People,
  ) {
    this.removals = platform.jobs.define('photo-removal', (id: string) => platform.files.remove(id));
    this.limit = platform.rateLimit({ name: 'photos', uses: 10, seconds: 60 });
    people.removed.listen(async (tx, { userId, how }) => {
      if (how === 'deleted') await this.discardCurrent(tx, userId);
    });
  }

  async receive(userId: string, bytes: AsyncIterable<Buffer>): Promise<Me> {
    const { config, database, clock, files, space, virusScan } = this.platform;
    await this.limit.use(userId);
    const id = randomUUID();
    await withScratch(config.dataDir, async (folder) => {
      const [given, square] = [join(folder, 'given'), join(folder, 'square')];
      await space.save(bytes, given);
      await virusScan.requireClean(given, userId);
      await cropSquare(given, square);
      // Its removal comes first, so that no crash can leave bytes that nothing knows of.
      await database.write((tx) => this.removals.schedule(tx, id, { key: id, at: timestamp(clock, hour) }));
      await files.put(id, square);
    });
    return this.replace(userId, id);
  }

  replace(userId: string, photoId: string | null): Promise<Me> {
    return this.platform.database.write(async (tx) => {
      await this.discardCurrent(tx, userId);
      if (photoId) await this.removals.cancel(tx, photoId);
      return this.profiles.updateIn(tx, userId, { photoId });
    });
  }

  async open(orgId: string, userId: string, photoId: string): Promise<Bytes> {
    const { database, files } = this.platform;
    const user = await requireUser(database, userId);
    if (user.orgId !== orgId || user.photoId !== photoId) throw notFound('person');
    return { fileName: 'photo.webp', mime: 'image/webp', read: () => files.read(photoId) };
  }

  private async discardCurrent(tx: Transaction, userId: string): Promise<void> {
    const { photoId } = await lockUser(tx, userId);
    if (photoId) await this.removals.schedule(tx, photoId, { key: photoId });
  }
}
