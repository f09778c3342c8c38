import { routes, type SyncedDraft } from '@bpc/protocol';
import type { ApiClient } from '@/api/client';
import { isPassing } from '@/api/failure';
import { Chore } from '@/utils/chore';
import type { UnsentRecords } from './unsentRecords';

/** Where something is typed: a conversation's own timeline, or one of its threads. */
export interface Place {
  conversationId: string;
  threadId?: string | null;
}

export interface Draft extends Place {
  /** Empty while the server has yet to hear that the draft is gone. */
  body: string;
  /** What the server may hold. The draft is waiting to go out while its body differs. */
  synced?: string;
  /** A write is on its way, or its answer was lost, so the server may hold something else again. */
  inDoubt?: boolean;
  /** The server's epoch, for which alone `synced` holds. */
  epoch?: string;
}

export const placeKey = ({ conversationId, threadId }: Place): string => threadId ?? conversationId;

const pushDelayMs = 1000;
const isWaiting = ({ body, synced = '', inDoubt }: Draft): boolean => body !== synced || inDoubt === true;

/** What the person has typed and not sent. It is stored as they type, and follows them to their other devices. */
export class Drafts {
  private readonly pushing = new Chore(() => this.pushAll());
  private timer?: ReturnType<typeof setTimeout>;
  /** Places that changed while the server's list was on its way, for which that list may be the older news. */
  private touched = new Set<string>();
  private reconciled = false;
  private epoch?: string;

  constructor(
    readonly records: UnsentRecords<Draft>,
    private readonly api: ApiClient,
  ) {}

  get(place: Place): Draft | undefined {
    return this.records.get(placeKey(place));
  }

  set(draft: Draft): Promise<void> {
    const { synced, inDoubt } = this.get(draft) ?? {};
    clearTimeout(this.timer);
    // A sent message should leave the other devices' composers at once.
    this.timer = setTimeout(() => void this.flush(), draft.body ? pushDelayMs : 0);
    return this.store({ ...draft, synced, inDoubt });
  }

  /** Takes another device's change, unless this one has typing of its own that is about to go out. */
  async applyRemote({ deviceId, ...remote }: SyncedDraft): Promise<void> {
    const local = this.get(remote);
    this.touched.add(placeKey(remote));
    if (deviceId === this.api.deviceId || (local && isWaiting(local))) return;
    await this.store({ ...remote, synced: remote.body });
  }

  /** After time offline. Where two devices both typed, both texts are kept. */
  async reconcile(epoch: string): Promise<void> {
    this.reconciled = false;
    this.epoch = epoch;
    // A server that was restored from a backup has forgotten these drafts, which is not the same as their being sent.
    const forgotten = this.records.values().filter((draft) => (draft.epoch ?? epoch) !== epoch);
    await Promise.all(forgotten.map((draft) => this.store({ ...draft, synced: undefined })));
    await this.flush();
    this.touched = new Set();
    const remotes = new Map((await this.api.call(routes.listDrafts)).items.map((draft) => [placeKey(draft), draft]));
    for (const place of [...this.records.values(), ...remotes.values()]) {
      const key = placeKey(place);
      if (this.touched.has(key)) continue;
      this.touched.add(key);
      const { conversationId, threadId } = place;
      const local = this.get(place) ?? { conversationId, threadId, body: '' };
      const remote = remotes.get(key);
      await this.store({ ...local, body: this.merged(local, remote), synced: remote?.body, inDoubt: false });
    }
    this.reconciled = true;
    await this.flush();
  }

  flush(): Promise<void> {
    clearTimeout(this.timer);
    // Only the device's own storage can fail here, and the draft then stays waiting.
    return this.pushing.run().catch(() => {});
  }

  close(): void {
    clearTimeout(this.timer);
    this.records.close();
  }

  private merged(local: Draft, remote: SyncedDraft | undefined): string {
    const theirs = remote?.body ?? '';
    if (!isWaiting(local)) return theirs;
    const isNews = remote?.deviceId !== this.api.deviceId && theirs !== local.synced && !local.body.includes(theirs);
    return isNews ? [theirs, local.body].filter(Boolean).join('\n') : local.body;
  }

  private async pushAll(): Promise<void> {
    for (const place of this.records.values()) {
      const draft = this.get(place);
      if (!this.reconciled || !draft || !isWaiting(draft)) continue;
      const { conversationId, threadId, body } = draft;
      await this.store({ ...draft, inDoubt: true });
      try {
        await this.api.call(routes.saveDraft, { params: { id: conversationId }, body: { threadId, body } });
      } catch (error) {
        if (isPassing(error)) return;
        // Refused, as when it is too long: it stays waiting, on this device alone.
        continue;
      }
      await this.store({ ...(this.get(place) ?? draft), synced: body, inDoubt: false });
    }
  }

  private store(draft: Draft): Promise<void> {
    const stamped = { ...draft, epoch: this.epoch ?? this.get(draft)?.epoch };
    return this.records.writeBehind(placeKey(draft), draft.body || isWaiting(draft) ? stamped : undefined);
  }
}
