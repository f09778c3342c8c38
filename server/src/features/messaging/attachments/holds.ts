import { filesOf, type Message } from '@bpc/protocol';
import { day, timestamp } from '../../../platform/clock';
import { insertRows } from '../../../platform/database/bulk';
import type { Transaction } from '../../../platform/database/database';
import type { JobKind } from '../../../platform/jobs';
import type { Platform } from '../../../platform/platform';
import type { MessagingSignals, Revision } from '../signals';
import { deleteAttachment, deleteHolds, findHolders, lockAttachments, nowhere, setKeep } from './store';

/** How long a file waits for its message. */
const graceMs = day;

export const thumbnailKey = (id: string): string => `${id}.thumbnail`;
const idsIn = (message: Message): string[] => [...new Set(filesOf(message).map(({ id }) => id))];

/** Which messages hold which files. A file goes with the last of them, or when no message comes for it. */
export class Holds {
  private readonly sweep: JobKind<string>;
  private readonly erase: JobKind<string>;

  constructor(
    private readonly platform: Platform,
    signals: MessagingSignals,
  ) {
    const { jobs, files } = platform;
    this.sweep = jobs.define('file-sweep', (id: string) => platform.database.write((tx) => this.release(tx, [id])));
    this.erase = jobs.define('file-erase', async (id: string) => {
      await Promise.all([id, thumbnailKey(id)].map((key) => files.remove(key)));
    });
    signals.written.listen((tx, { added, revised }) => this.follow(tx, added, revised));
  }

  /** Gives a new file time to be sent. */
  async keepNew(tx: Transaction, id: string): Promise<void> {
    const at = timestamp(this.platform.clock, graceMs);
    await setKeep(tx, [id], at);
    await this.sweep.schedule(tx, id, { at, key: id });
  }

  /** Holds files for a message that is not sent yet, however long that takes. They stay their owner's alone. */
  async reserve(tx: Transaction, unsentId: string, ids: string[]): Promise<void> {
    const holds = ids.map((attachmentId) => ({ attachmentId, messageId: unsentId, conversationId: nowhere, seq: 0 }));
    await insertRows(tx, 'holds', holds, 'on conflict do nothing');
  }

  /** Ends a message's hold on some files, whether it was sent or not. */
  async letGo(tx: Transaction, messageId: string, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await deleteHolds(tx, messageId, ids);
    await this.release(tx, ids);
  }

  private async follow(tx: Transaction, added: Message[], revised: Revision[]): Promise<void> {
    const holds = added
      .filter((message) => message.attachments ?? message.quote)
      .flatMap((message) =>
        idsIn(message).map((attachmentId) => {
          const { id: messageId, conversationId, seq } = message;
          return { attachmentId, messageId, conversationId, seq };
        }),
      );
    if (holds.length > 0) {
      await insertRows(tx, 'holds', holds);
      // A file that a message has held needs no more time to be sent.
      await setKeep(
        tx,
        holds.map(({ attachmentId }) => attachmentId),
        '',
      );
    }
    for (const { before, after } of revised) {
      const dropped = idsIn(before).filter((id) => !idsIn(after).includes(id));
      await this.letGo(tx, after.id, dropped);
    }
  }

  /** Removes those of some files that nothing holds or waits for. */
  private async release(tx: Transaction, ids: string[]): Promise<void> {
    for (const { id, keepUntil } of await lockAttachments(tx, ids)) {
      if (keepUntil > timestamp(this.platform.clock) || (await findHolders(tx, id)).length > 0) continue;
      await deleteAttachment(tx, id);
      await this.erase.schedule(tx, id);
    }
  }
}
