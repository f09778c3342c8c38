import type { Message } from '@bpc/protocol';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '@/api/client';
import type { FileShelf } from '@/utils/fileShelf';
import type { MessageEditing } from '@/stores/composerStore';
import { type KeyValueStore, scoped } from '@/utils/keyValueStore';
import type { Tabs } from '@/utils/tabs';
import { Alerts } from './alerts/alerts';
import { Cache } from './cache';
import { CallNotes } from './calls/callNotes';
import { LiveCalls } from './calls/liveCalls';
import { ConversationBook } from './conversations/conversationBook';
import { ReadMarks } from './conversations/readMarks';
import { Drafts } from './drafts';
import { Trays } from './files/trays';
import { Uploads } from './files/uploads';
import { Histories } from './history/histories';
import { Link } from './link';
import { createDelivery } from './outbox/delivery';
import { Outbox } from './outbox/outbox';
import { OwnDuty } from './ownDuty';
import { PresenceWatch } from './presence/presenceWatch';
import { Typists } from './presence/typists';
import { UnsentRecords } from './unsentRecords';

export interface TextDraft {
  body: string;
  clientId: string;
  /** Send was pressed, and the server has not said that it has the text. */
  tried?: boolean;
}

export interface EngineParts {
  api: ApiClient;
  userId: string;
  /** This person's part of the device's storage, for this server. */
  storage: KeyValueStore;
  shelf: FileShelf;
  tabs: Tabs;
}

const checkEveryMs = 60_000;

/** Keeps one person's messages on this device equal to the server's. It knows no screen and no platform. */
export class SyncEngine {
  readonly userId: string;
  readonly cache: Cache;
  readonly link: Link;
  readonly conversations: ConversationBook;
  readonly presence: PresenceWatch;
  readonly duty: OwnDuty;
  readonly typists: Typists;
  readonly readMarks: ReadMarks;
  readonly histories: Histories;
  readonly outbox: Outbox;
  readonly drafts: Drafts;
  readonly uploads: Uploads;
  readonly trays: Trays;
  /** Rewordings that are being typed, by the key of their place. They stay on this device. */
  readonly edits: UnsentRecords<MessageEditing>;
  readonly alerts: Alerts;
  readonly calls: LiveCalls;
  readonly callNotes: CallNotes;
  /** Texts that are being typed, by their party. A text's id stays until it changes, so trying again sends once. */
  readonly textDrafts: UnsentRecords<TextDraft>;
  /** True from connecting until what was missed meanwhile is in. */
  readonly catchingUp = createStore<boolean>(() => false);
  private epoch?: string;
  private checkTimer?: ReturnType<typeof setInterval>;

  constructor({ api, userId, storage, shelf, tabs }: EngineParts) {
    const unsentWork = <Value>(name: string): UnsentRecords<Value> =>
      new UnsentRecords(this.cache.givingWayTo(scoped(storage, name)), tabs, `${userId}/${name}`);
    this.userId = userId;
    this.cache = new Cache(scoped(storage, 'cache'));
    this.link = new Link(api);
    this.presence = new PresenceWatch(this.link, userId);
    this.duty = new OwnDuty(api, this.cache, this.link);
    this.typists = new Typists(this.link, userId);
    this.conversations = new ConversationBook(api, this.cache, userId, (work) => this.inBackground(work));
    this.readMarks = new ReadMarks(api, this.link, this.conversations);
    this.histories = new Histories(api, this.cache);
    this.uploads = new Uploads(unsentWork('uploads'), shelf, api, this.link, tabs);
    const deliver = createDelivery(api, this.link, this.histories, this.uploads);
    this.outbox = new Outbox(unsentWork('outbox'), this.link, tabs, deliver);
    this.trays = new Trays(unsentWork('trays'), this.outbox.records, this.uploads);
    this.drafts = new Drafts(unsentWork('drafts'), api);
    this.edits = unsentWork('edits');
    this.textDrafts = unsentWork('textDrafts');
    this.calls = new LiveCalls(api, this.link, (work) => this.inBackground(work));
    this.callNotes = new CallNotes(unsentWork('callNotes'), api);
    this.alerts = new Alerts(this, tabs);
    this.listen();
  }

  /** Resolves once what the device holds can be shown. Connecting goes on behind it. */
  async start(): Promise<void> {
    [this.epoch] = await Promise.all([
      this.cache.store.get<string>('epoch'),
      // What cannot be removed now is never read, and is removed at the next start.
      this.cache.dropOtherVersions().catch(() => {}),
      this.conversations.open(),
      this.histories.open(),
      this.duty.open(),
      this.outbox.records.open(),
      this.drafts.records.open(),
      this.trays.records.open(),
      this.uploads.open(),
      this.edits.open(),
      this.textDrafts.open(),
      this.callNotes.records.open(),
    ]);
    await this.trays.start();
    this.link.start();
    this.checkTimer = setInterval(() => void this.check(), checkEveryMs);
  }

  async stop(): Promise<void> {
    clearInterval(this.checkTimer);
    this.link.stop();
    this.duty.stop();
    this.outbox.endPauses();
    this.outbox.records.close();
    this.drafts.close();
    this.trays.records.close();
    this.uploads.close();
    this.edits.close();
    this.textDrafts.close();
    this.callNotes.close();
    await this.cache.close();
  }

  /** Makes sure that nothing was missed. It runs now and then, and when the app comes to the front. */
  async check(): Promise<void> {
    if (!this.link.online) return;
    const checking = this.catchUp(async () => {
      await this.link.renewToken();
      await this.conversations.refresh();
    });
    this.inBackground(checking);
    await checking.catch(() => {});
  }

  private listen(): void {
    const { link, conversations, histories } = this;
    const applyChanges = (messages: Message[]): void => {
      const id = messages[0]?.conversationId;
      if (!id) return;
      histories.peek(id)?.applyLive(messages);
      conversations.applyChanges(id, messages);
    };
    link.on('message:new', applyChanges);
    link.on('message:updated', applyChanges);
    link.on('draft:updated', (draft) => this.inBackground(this.drafts.applyRemote(draft)));
    link.on('unread:count', (standing) => conversations.applyStanding(standing));
    link.on('conversation:updated', (info) => conversations.applyInfo(info));
    link.on('conversation:added', () => this.inBackground(conversations.refresh()));
    link.on('conversation:removed', ({ conversationId }) => conversations.applyRemoval(conversationId));
    link.on('ready', ({ epoch }) => {
      this.enterEpoch(epoch);
      this.outbox.endPauses();
      this.catchingUp.setState(true);
      this.inBackground(
        this.catchUp(() =>
          Promise.all([conversations.refresh(), this.drafts.reconcile(epoch), this.duty.refresh()]),
        ).finally(() => this.catchingUp.setState(false)),
      );
    });
    conversations.store.subscribe((state) => {
      if (link.online) this.inBackground(histories.follow(state));
    });
  }

  private async catchUp(refreshList: () => Promise<unknown>): Promise<void> {
    this.outbox.wake();
    void this.callNotes.flush();
    await Promise.all([refreshList(), this.readMarks.flush()]);
    await this.histories.follow(this.conversations.store.getState());
    this.link.provenHealthy();
  }

  /** After a restore, positions mean something else. Caches go; the outbox stays. */
  private enterEpoch(epoch: string): void {
    if (this.epoch !== undefined && this.epoch !== epoch) {
      this.conversations.clear();
      this.histories.clear();
    }
    this.epoch = epoch;
    this.cache.put('epoch', () => epoch);
  }

  /** Whatever fails while catching up has one cure: connect again, which catches everything up. */
  private inBackground(work: Promise<unknown>): void {
    work.catch(() => {
      if (this.link.online) this.link.drop();
    });
  }
}
