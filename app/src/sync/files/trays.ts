import { limits } from '@bpc/protocol';
import { nanoid } from 'nanoid/non-secure';
import type { PickedFile, RefusedFile } from '@/utils/fileShelf';
import { type Place, placeKey } from '../drafts';
import { filesOfEntry, type OutboxEntry } from '../outbox/entry';
import type { UnsentRecords } from '../unsentRecords';
import type { KeptFile } from './keptFile';
import type { Uploads } from './uploads';

interface TrayFile extends KeptFile {
  place: Place;
  order: number;
}

/** The files that are attached in each place and not yet sent. Bytes stay while a tray or the outbox holds them. */
export class Trays {
  constructor(
    readonly records: UnsentRecords<TrayFile>,
    private readonly queue: UnsentRecords<OutboxEntry>,
    private readonly uploads: Uploads,
  ) {}

  /** Call once the trays, the outbox and the uploads are all open. */
  async start(): Promise<void> {
    const tidy = (): void => this.uploads.keepOnly([...this.records.values(), ...this.queued()].map(({ id }) => id));
    tidy();
    this.records.store.subscribe(tidy);
    this.queue.store.subscribe(tidy);
    // The app may have stopped between queueing a message and emptying its tray.
    await this.remove(this.queued());
    for (const file of this.records.values()) this.uploads.start(file);
  }

  at(place: Place): TrayFile[] {
    return this.records
      .values()
      .filter((file) => placeKey(file.place) === placeKey(place))
      .sort((a, b) => a.order - b.order);
  }

  /** The files show at once. It resolves when their bytes are safe on the device. */
  async attach(place: Place, files: PickedFile[], onRefused: (file: RefusedFile) => void): Promise<void> {
    await Promise.all(
      files.map(async (picked) => {
        const { name, sizeBytes, mime } = picked;
        const cause = this.objection(place, picked);
        if (cause) return onRefused({ name, cause });
        const file = { id: nanoid(), name, sizeBytes, mime };
        try {
          await Promise.all([this.uploads.keep(file.id, picked), this.put(place, [file])]);
          this.uploads.start(file);
        } catch {
          await this.remove([file]);
          onRefused({ name, cause: 'notKept' });
        }
      }),
    );
  }

  /** Adds files whose bytes are kept already, such as those of a message that was taken back. */
  async put({ conversationId, threadId }: Place, files: KeptFile[]): Promise<void> {
    const place = { conversationId, threadId };
    const first = (this.at(place).at(-1)?.order ?? 0) + 1;
    await Promise.all(
      files.map((file, index) => this.records.writeBehind(file.id, { ...file, place, order: first + index })),
    );
  }

  async remove(files: KeptFile[]): Promise<void> {
    const held = files.filter(({ id }) => this.records.get(id));
    await Promise.all(held.map(({ id }) => this.records.discard(id)));
  }

  private queued(): KeptFile[] {
    return this.queue.values().flatMap(filesOfEntry);
  }

  private objection(place: Place, { isFolder, sizeBytes }: PickedFile): RefusedFile['cause'] | undefined {
    if (isFolder) return 'folder';
    if (sizeBytes > limits.fileBytes) return 'tooLarge';
    return this.at(place).length >= limits.attachmentsPerMessage ? 'tooMany' : undefined;
  }
}
