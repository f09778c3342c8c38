import type { Attachment } from '@bpc/protocol';
import type { Handle, Transaction } from '../../../platform/database/database';
import type { Platform } from '../../../platform/platform';
import type { Holds } from './holds';
import { findAttachments, findKeepers, setKeep, setOwner, toAttachment } from './store';

type Audience = (db: Handle, holderId: string, userId: string) => Promise<boolean>;

/**
 * Files that another feature's record holds, as a recording holds its sound. Each comes from `Uploads`, and stays
 * until its holder drops it. Its owner can always fetch it, and others through a message or `shareWith`.
 * The methods that change or copy files check no access.
 */
export class KeptFiles {
  private readonly audiences: Audience[] = [];

  constructor(
    private readonly platform: Platform,
    private readonly holds: Holds,
  ) {}

  /** `holderId` is the id of the record. */
  async keep(tx: Transaction, holderId: string, ids: string[]): Promise<void> {
    await this.holds.reserve(tx, holderId, ids);
  }

  /** Deletes the files, kept yet or not, unless a message or another record holds them. */
  async drop(tx: Transaction, holderId: string, ids: string[]): Promise<void> {
    await setKeep(tx, ids, '');
    await this.holds.letGo(tx, holderId, ids);
  }

  /** Lets someone fetch a record's files whenever `audience` says so. It is asked about other features' records too. */
  shareWith(audience: Audience): void {
    this.audiences.push(audience);
  }

  async isSharedWith(db: Handle, id: string, userId: string): Promise<boolean> {
    for (const holderId of await findKeepers(db, id))
      for (const audience of this.audiences) if (await audience(db, holderId, userId)) return true;
    return false;
  }

  handOver(tx: Transaction, ids: string[], ownerId: string): Promise<void> {
    return setOwner(tx, ids, ownerId);
  }

  async describe(db: Handle, ids: string[]): Promise<Map<string, Attachment>> {
    return new Map((await findAttachments(db, ids)).map((row) => [row.id, toAttachment(row)]));
  }

  async copyTo(id: string, localPath: string): Promise<void> {
    await this.platform.space.save(await this.platform.files.read(id), localPath);
  }
}
