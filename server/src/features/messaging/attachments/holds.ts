import { filesOf, type Message } from '@bpc/protocol';
import { day, timestamp } from '../../../platform/clock';
import { insertRows } from '../../../platform/database/bulk';
import type { Transaction } from '../../../platform/database/database';
import type { JobKind } from '../../../platform/jobs';
import type { Platform } from '../../../platform/platform';
import type { MessagingSignals, Revision } from '../signals';
import { deleteAttachment, deleteHolds, endFirstKeep, extendKeep, findHolders, lockAttachments } from './store';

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

  /** Keeps files for a message that is to be sent at some moment. */
  async keepFor(tx: Transaction, ids: string[], moment: string): Promise<void> {
    if (ids.length === 0) return;
    const at = new Date(Date.parse(moment) + graceMs).toISOString();
    await extendKeep(tx, ids, at);
    for (const id of ids) await this.sweep.schedule(tx, id, { at, key: `${id} ${at}` });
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
      await endFirstKeep(
        tx,
        holds.map(({ attachmentId }) => attachmentId),
        timestamp(this.platform.clock, graceMs),
      );
    }
    for (const { before, after } of revised) {
      const dropped = idsIn(before).filter((id) => !idsIn(after).includes(id));
      if (dropped.length === 0) continue;
      await deleteHolds(tx, after.id, dropped);
      await this.release(tx, dropped);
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
