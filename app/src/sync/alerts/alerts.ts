import {
  countsIn,
  attention,
  type AttentionEvent,
  type Conversation,
  type MentionEdit,
  mentionsPerson,
  type Moment,
  type NewMessage,
} from '@bpc/protocol';
import { Chore } from '@/utils/chore';
import type { Tabs } from '@/utils/tabs';
import { Attendance } from './attendance';
import { followNotices, type NoticeOutlet } from './notices';
import { dismissWhenRead, hasBeenRead } from './readAlerts';
import type { AlertSources } from './sources';
import { Turns } from './turns';

interface Cause {
  message: NewMessage;
  before?: MentionEdit['before'];
  reminder?: boolean;
  at: number;
}

export interface Alert extends Cause {
  tag: string;
  conversation: Conversation;
  mention: boolean;
}

/** Whatever shows alerts to the person. */
export interface AlertOutlet extends NoticeOutlet {
  show(alert: Alert, inFront: boolean): void;
}

const away: Moment = { looking: false, activeElsewhere: false };
const groupOf = ({ reminder, message }: Cause): string => (reminder ? message.id : message.conversationId);

/** Decides which messages, edits and reminders interrupt the person on this device. */
export class Alerts {
  readonly attendance: Attendance;
  private readonly turns: Turns;
  private readonly deciding = new Chore(() => this.decide());
  private waiting: Cause[] = [];
  private timer?: ReturnType<typeof setTimeout>;
  private outlet?: AlertOutlet;

  constructor(
    private readonly engine: AlertSources,
    tabs: Tabs,
  ) {
    this.attendance = new Attendance(engine.link);
    this.turns = new Turns(engine.cache.store, tabs);
  }

  /** Returns a function that stops alerting. */
  start(outlet: AlertOutlet): () => void {
    const { link } = this.engine;
    this.outlet = outlet;
    const stops = [
      link.on('message:new', (messages) => messages.forEach((message) => this.consider({ message }))),
      link.on('message:mentioned', (edit) => this.consider(edit)),
      link.on('reminder:due', (message) => this.consider({ message, reminder: true })),
      link.on('message:updated', (messages) => {
        for (const cause of this.waiting)
          cause.message = { ...cause.message, ...messages.find(({ id }) => id === cause.message.id) };
      }),
      ...this.considerMissed(),
      ...followNotices(this.engine, { attendance: this.attendance, turns: this.turns }, outlet),
      ...dismissWhenRead(this.engine, outlet.dismiss),
    ];
    return () => {
      for (const stop of stops) stop();
      this.outlet = undefined;
      this.waiting = [];
    };
  }

  /** Notes that a page to which notices lead is on screen, and takes them down. Returns a function for leaving it. */
  showPage(path: string): () => void {
    this.attendance.openPath = path;
    this.outlet?.dismiss((note) => note.path === path);
    return () => {
      if (this.attendance.openPath === path) this.attendance.openPath = undefined;
    };
  }

  /** After a spell offline, each conversation's newest message stands for it. Opening the app alerts for nothing. */
  private considerMissed(): (() => void)[] {
    const { link, conversations, catchingUp, duty } = this.engine;
    let known: ReadonlyMap<string, Conversation> | undefined;
    return [
      link.store.subscribe((_, was) => {
        if (was.status === 'online' && !catchingUp.getState()) known ??= conversations.store.getState().byId;
      }),
      catchingUp.subscribe((busy) => {
        if (busy || !known || !link.online) return;
        // What came while I was off duty stays quiet, however late it gets here.
        const onSince = duty.current().onSince ?? '';
        for (const { id, lastMessage: message } of conversations.store.getState().byId.values()) {
          if (message && message.createdAt >= onSince && message.seq > (known.get(id)?.lastSeq ?? 0))
            this.consider({ message });
        }
        known = undefined;
      }),
    ];
  }

  private consider(cause: Omit<Cause, 'at'>): void {
    this.waiting.push({ ...cause, at: Date.now() });
    const decide = (): void => {
      clearTimeout(this.timer);
      this.timer = undefined;
      // An alert that fails still shows in the unread counts.
      this.deciding.run().catch(() => {});
    };
    const graceMs = this.attendance.inFront ? 0 : this.outlet?.graceMs;
    if (graceMs) this.timer ??= setTimeout(decide, graceMs);
    else decide();
  }

  private async decide(): Promise<void> {
    const { conversations } = this.engine;
    const causes = this.waiting.splice(0);
    // A first message can come before its conversation does.
    if (causes.some(({ message }) => !conversations.get(message.conversationId)))
      await conversations.refresh().catch(() => {});

    const chosen = new Map<string, Alert>();
    for (const alert of causes.flatMap((cause) => this.toAlert(cause) ?? [])) {
      if (this.matters(alert, this.attendance.momentFor(alert.message))) {
        if (alert.mention || !chosen.get(groupOf(alert))?.mention) chosen.set(groupOf(alert), alert);
      } else if (this.attendance.inFront && this.matters(alert, away)) {
        // Seen here, so the other tabs must keep quiet about it too.
        await this.takeTurn(alert, undefined);
      }
    }
    for (const alert of chosen.values()) {
      if (await this.takeTurn(alert, alert.at)) this.outlet?.show(alert, this.attendance.inFront);
    }
  }

  private toAlert(cause: Cause): Alert | undefined {
    const { message, before, reminder } = cause;
    const conversation = this.engine.conversations.get(message.conversationId);
    const tag = reminder ? message.id : countsIn(message);
    if (!conversation || (!before && hasBeenRead({ tag, message }, conversation))) return undefined;
    return { ...cause, tag, conversation, mention: mentionsPerson(message, this.engine.userId) };
  }

  private matters({ message, before, reminder, conversation }: Alert, moment: Moment): boolean {
    const id = this.engine.userId;
    const preferences = this.outlet?.preferences();
    const { notify, kind } = conversation;
    const following = message.followerIds?.includes(id) ?? false;
    const event: AttentionEvent = reminder
      ? { type: 'reminder' }
      : { type: 'message', message, before, notify, direct: kind === 'direct', following };
    return (
      preferences !== undefined &&
      attention({ id, preferences, duty: this.engine.duty.current() }, moment, event) === 'alert'
    );
  }

  private takeTurn(alert: Alert, at: number | undefined): Promise<boolean> {
    const { message, before, reminder, mention, conversation } = alert;
    // A snoozed reminder falls due again with the same message.
    const key = `${message.id}/${reminder ? alert.at : before ? `${message.editedAt}${message.urgentFor?.length}` : ''}`;
    return this.turns.take({ group: groupOf(alert), key, at, mention, seq: message.seq }, conversation.readSeq);
  }
}
