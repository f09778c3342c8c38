import type { PartyKind, SmsMessage } from '@bpc/protocol';
import { timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { Signal } from '../../platform/signal';
import { farEnd, partyKey, toText } from './rules';
import { insertText, updateText } from './store';
import type { TextRow } from './tables';
import { touchThread } from './threadStore';

/** A text is new, or has a new status. */
interface TextChange {
  orgId: string;
  text: SmsMessage;
}

type Entry = Omit<TextRow, 'party' | 'failure' | 'attempts' | 'createdAt'>;

/** The one way to write a text down. It keeps the thread in step, and tells the person's apps and other features. */
export class Journal {
  readonly changed = new Signal<TextChange>();

  constructor(private readonly platform: Platform) {}

  /** Gives nothing for a text that is there already. */
  async add(tx: Transaction, entry: Entry, kind: PartyKind): Promise<TextRow | undefined> {
    const party = partyKey(farEnd(entry));
    const row = { ...entry, party, failure: null, attempts: 1, createdAt: timestamp(this.platform.clock) };
    if (!(await insertText(tx, row))) return undefined;
    await touchThread(tx, { userId: row.userId, party, kind, lastId: row.id });
    return this.tell(tx, row);
  }

  async revise(tx: Transaction, row: TextRow, changes: Partial<TextRow>): Promise<TextRow> {
    await updateText(tx, row.id, changes);
    return this.tell(tx, { ...row, ...changes });
  }

  /** Has the apps on a channel fetch their texts again. */
  announce(tx: Transaction, channel: string): void {
    tx.afterCommit(() => this.platform.realtime.emit(channel, 'texts:changed', null));
  }

  private async tell(tx: Transaction, row: TextRow): Promise<TextRow> {
    this.announce(tx, channels.user(row.userId));
    await this.changed.emit(tx, { orgId: row.orgId, text: toText(row) });
    return row;
  }
}
