import { Refusal, routes } from '@bpc/protocol';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '@/api/client';
import { isRefusedAs, Unreachable } from '@/api/failure';
import { uploadFile } from '@/api/upload';
import { backoffMs } from '@/utils/backoff';
import type { FileShelf, PickedFile, Preview } from '@/utils/fileShelf';
import type { Tabs } from '@/utils/tabs';
import type { Link } from '../link';
import type { UnsentRecords } from '../unsentRecords';
import type { KeptFile, UploadStatus } from './keptFile';

/** Browsers open six connections to a server, and the rest of the app needs some. */
const atOnce = 3;
/** Tries for a fault of the server's, such as a full disk. Each one sends the whole file. */
const maxAttempts = 3;

interface Job {
  attachmentId: Promise<string>;
  control: AbortController;
}

/** The bytes of unsent files: it keeps them on the device, and takes each to the server once. */
export class Uploads {
  readonly statuses = createStore<Record<string, UploadStatus | undefined>>(() => ({}));
  private readonly jobs = new Map<string, Job>();
  private readonly keeping = new Map<string, Promise<void>>();
  private readonly waiters = new Map<() => void, 'paused' | 'inLine'>();
  private wanted = new Set<string>();
  private active = 0;

  constructor(
    /** The server's id for each file that it has. */
    readonly finished: UnsentRecords<string>,
    private readonly shelf: FileShelf,
    private readonly api: ApiClient,
    private readonly link: Link,
    private readonly tabs: Tabs,
  ) {
    link.on('ready', () => this.wake());
  }

  /** What a crash left behind goes at the first `keepOnly`. */
  async open(): Promise<void> {
    const [kept] = await Promise.all([this.shelf.ids(), this.finished.open()]);
    this.wanted = new Set([...kept, ...this.finished.store.getState().keys()]);
  }

  close(): void {
    for (const { control } of this.jobs.values()) control.abort();
    this.finished.close();
    this.wake();
  }

  async wipe(): Promise<void> {
    await Promise.allSettled(this.keeping.values());
    await this.shelf.remove(await this.shelf.ids());
  }

  /** Stops the upload of every other file, and removes its bytes. */
  keepOnly(ids: string[]): void {
    const before = this.wanted;
    this.wanted = new Set(ids);
    // What cannot be removed now is removed at the next start.
    for (const id of before) if (!this.wanted.has(id)) this.forget(id).catch(() => {});
  }

  keep(id: string, picked: PickedFile): Promise<void> {
    const keeping = this.tabs.exclusively(`upload:${id}`, () => this.shelf.keep(id, picked));
    this.keeping.set(id, keeping);
    return keeping;
  }

  async preview(id: string): Promise<Preview> {
    await this.kept(id);
    return this.shelf.preview(id);
  }

  /** Starts an upload, or tries a failed one again. The outcome shows in `statuses` and `finished`. */
  start(file: KeptFile): void {
    this.upload(file).catch(() => {});
  }

  /** Hands the files' ids on the server to a request, uploading whichever the server lacks or has swept. */
  async whenUploaded<Result>(files: KeptFile[], request: (ids: string[]) => Promise<Result>): Promise<Result> {
    const attempt = async (): Promise<Result> => {
      const ids = await Promise.all(files.map((file) => this.upload(file)));
      if (files.some(({ id }) => !this.wanted.has(id))) throw new Unreachable();
      return request(ids);
    };
    try {
      return await attempt();
    } catch (error) {
      if (!isRefusedAs(error, 'not_found')) throw error;
      const swept = await Promise.all(files.map(({ id }) => this.forgetIfSwept(id)));
      if (!swept.includes(true)) throw error;
      return attempt();
    }
  }

  private upload(file: KeptFile): Promise<string> {
    const running = this.jobs.get(file.id);
    if (running) return running.attachmentId;
    const done = this.finished.get(file.id);
    if (done) return Promise.resolve(done);
    const control = new AbortController();
    const attachmentId = this.persevere(file, control.signal).finally(() => this.jobs.delete(file.id));
    this.jobs.set(file.id, { attachmentId, control });
    return attachmentId;
  }

  private async persevere(file: KeptFile, signal: AbortSignal): Promise<string> {
    const { id, name } = file;
    const stopped = (): boolean => signal.aborted || !this.wanted.has(id);
    this.show(id, undefined);
    await this.kept(id);
    for (let pauses = 0, attempts = 0; ; pauses++) {
      while (!stopped() && (!this.link.online || this.active >= atOnce)) await this.nextChance();
      if (stopped()) throw new Unreachable();
      try {
        return await this.takeTurn(file, signal);
      } catch (error) {
        if (stopped()) throw new Unreachable();
        const passing =
          error instanceof Unreachable || isRefusedAs(error, 'rate_limited', 'unauthenticated', 'no_plan');
        if (!passing && !(isRefusedAs(error, 'unavailable', 'internal') && ++attempts < maxAttempts)) {
          const reason = (error as Error).message;
          this.show(id, { state: 'failed', reason });
          // Not `invalid`, whose first word is taken for a field's name and left out.
          throw new Refusal('conflict', `${name}: ${reason}`);
        }
        this.show(id, { state: 'paused' });
        await this.nextChance((error instanceof Refusal && error.retryAfterMs) || backoffMs(pauses));
      }
    }
  }

  private async takeTurn(file: KeptFile, signal: AbortSignal): Promise<string> {
    const { id } = file;
    const onProgress = (fraction: number): void => this.show(id, { state: 'uploading', fraction });
    this.active += 1;
    try {
      return await this.tabs.exclusively(`upload:${id}`, async () => {
        const byAnotherTab = await this.finished.reread(id);
        if (byAnotherTab) return byAnotherTab;
        if (!(await this.shelf.ids()).includes(id)) throw new Error('It is no longer on this device. Attach it again.');
        onProgress(0);
        const attachment = await uploadFile(this.api, this.shelf, file, { signal, onProgress });
        // A device too full to note this can still send the message.
        if (!signal.aborted) await this.finished.writeBehind(id, attachment.id).catch(() => {});
        return attachment.id;
      });
    } finally {
      this.active -= 1;
      this.show(id, undefined);
      this.wake('inLine');
    }
  }

  private async forgetIfSwept(id: string): Promise<boolean> {
    const attachmentId = this.finished.get(id);
    if (!attachmentId) return false;
    try {
      await this.api.call(routes.linkAttachment, { params: { id: attachmentId } });
      return false;
    } catch (error) {
      if (!isRefusedAs(error, 'not_found')) throw error;
      await this.finished.write(id, undefined);
      return true;
    }
  }

  private async forget(id: string): Promise<void> {
    this.jobs.get(id)?.control.abort();
    this.wake();
    await this.kept(id);
    this.keeping.delete(id);
    this.show(id, undefined);
    await this.shelf.remove([id]);
    await this.finished.write(id, undefined);
  }

  /** Resolves once the file's bytes are on the shelf, or have failed to get there. */
  private async kept(id: string): Promise<void> {
    await this.keeping.get(id)?.catch(() => {});
  }

  private show(id: string, status: UploadStatus | undefined): void {
    this.statuses.setState({ [id]: status });
  }

  private nextChance(withinMs?: number): Promise<void> {
    return new Promise((resolve) => {
      const resume = (): void => {
        clearTimeout(timer);
        this.waiters.delete(resume);
        resolve();
      };
      const timer = withinMs === undefined ? undefined : setTimeout(resume, withinMs);
      this.waiters.set(resume, timer ? 'paused' : 'inLine');
    });
  }

  private wake(only?: 'inLine'): void {
    for (const [resume, kind] of this.waiters) if (!only || kind === only) resume();
  }
}
