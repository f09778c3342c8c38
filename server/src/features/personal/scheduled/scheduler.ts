import { limits, type Message, Refusal, type ScheduledMessage, type SendMessage } from '@bpc/protocol';
import { v7 as timeOrderedId } from 'uuid';
import { requireFuture, timestamp } from '../../../platform/clock';
import type { Transaction } from '../../../platform/database/database';
import type { JobKind } from '../../../platform/jobs';
import type { Platform } from '../../../platform/platform';
import { noPlan, notFound } from '../../../platform/refusals';
import type { Accounts } from '../../accounts';
import type { Hours } from '../../hours';
import type { Messaging } from '../../messaging';
import { announceChange, requireWithin } from '../lists';
import type { ScheduledRow } from '../tables';
import { findScheduled, insertScheduled, takeDue, takeScheduled } from './store';

type Content = Omit<SendMessage, 'conversationId' | 'clientId'>;

const contentOf = (row: ScheduledRow): Content => JSON.parse(row.content) as Content;

function toScheduled(row: ScheduledRow): ScheduledMessage {
  const { id, conversationId, sendAt, failure } = row;
  return { ...contentOf(row), id, conversationId, sendAt, failure };
}

function toPost(row: ScheduledRow): SendMessage & { senderId: string } {
  return { ...contentOf(row), conversationId: row.conversationId, senderId: row.userId, clientId: row.id };
}

/** Messages to send later. Each is checked when it is scheduled, and again when it is sent. */
export class Scheduler {
  private readonly job: JobKind<{ userId: string }>;

  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
    private readonly messaging: Messaging,
    private readonly hours: Hours,
  ) {
    this.job = platform.jobs.define('scheduled-send', ({ userId }: { userId: string }) => this.sendDue(userId));
  }

  async list(userId: string): Promise<ScheduledMessage[]> {
    return (await findScheduled(this.platform.database, userId)).map(toScheduled);
  }

  schedule(
    userId: string,
    conversationId: string,
    { sendAt, ...content }: Content & { sendAt: string },
  ): Promise<ScheduledMessage> {
    const row = {
      id: timeOrderedId(),
      userId,
      conversationId,
      content: JSON.stringify(content),
      sendAt,
      failure: null,
    };
    return this.platform.database.write((tx) => this.book(tx, row));
  }

  update(userId: string, id: string, { body, sendAt }: { body?: string; sendAt?: string }): Promise<ScheduledMessage> {
    return this.take(userId, id, (tx, row) => {
      const content = JSON.stringify({ ...contentOf(row), ...(body !== undefined && { body }) });
      return this.book(tx, { ...row, content, sendAt: sendAt ?? row.sendAt, failure: null });
    });
  }

  sendNow(userId: string, id: string): Promise<Message> {
    return this.take(userId, id, async (tx, row) => {
      const outcome = await this.send(tx, { ...row, heldFor: null });
      if (outcome instanceof Refusal) throw outcome;
      return outcome;
    });
  }

  cancel(userId: string, id: string): Promise<void> {
    return this.take(userId, id, (tx, row) => this.letFilesGo(tx, row));
  }

  async cancelAll(tx: Transaction, userId: string): Promise<void> {
    for (const row of await findScheduled(tx, userId)) {
      await takeScheduled(tx, userId, row.id);
      await this.job.cancel(tx, row.id);
      await this.letFilesGo(tx, row);
    }
  }

  private take<Result>(
    userId: string,
    id: string,
    use: (tx: Transaction, row: ScheduledRow) => Promise<Result>,
  ): Promise<Result> {
    return this.platform.database.write(async (tx) => {
      const row = await takeScheduled(tx, userId, id);
      if (!row) throw notFound('scheduled message');
      await this.job.cancel(tx, id);
      announceChange(tx, this.platform.realtime, 'scheduled', [row]);
      return use(tx, row);
    });
  }

  private async book(tx: Transaction, row: ScheduledRow): Promise<ScheduledMessage> {
    const { id, userId, sendAt } = row;
    const message = await this.messaging.posting.check(tx, toPost(row));
    requireFuture(this.platform.clock, sendAt);
    const returning = await this.hours.rota.returningAt(tx, await this.addressees(tx, message), sendAt);
    await insertScheduled(tx, { ...row, heldFor: returning.length > 0 ? JSON.stringify(returning) : null });
    await this.messaging.holds.reserve(tx, id, contentOf(row).attachmentIds);
    await requireWithin(tx, 'scheduled', userId, limits.scheduledMessages, 'scheduled messages');
    await this.job.schedule(tx, { userId }, { at: sendAt, key: id });
    announceChange(tx, this.platform.realtime, 'scheduled', [row]);
    return toScheduled(row);
  }

  private async addressees(tx: Transaction, { conversationId, senderId, mentionIds = [] }: Message): Promise<string[]> {
    const [conversation] = await this.messaging.lookups.findConversations(tx, [conversationId]);
    return (conversation?.directKey?.split(',') ?? mentionIds).filter((userId) => userId !== senderId);
  }

  private async send(tx: Transaction, row: ScheduledRow): Promise<Message | Refusal> {
    const heldFor = row.heldFor ? (JSON.parse(row.heldFor) as string[]) : undefined;
    const outcome = await this.messaging.posting.postWithin(tx, { ...toPost(row), heldFor });
    if (!(outcome instanceof Refusal)) await this.letFilesGo(tx, row);
    return outcome;
  }

  private letFilesGo(tx: Transaction, row: ScheduledRow): Promise<void> {
    return this.messaging.holds.letGo(tx, row.id, contentOf(row).attachmentIds);
  }

  /** Whichever job runs first sends all that is due, so that messages for the same minute keep their order. */
  private sendDue(userId: string): Promise<void> {
    const { database, clock, realtime } = this.platform;
    return database.write(async (tx) => {
      const due = await takeDue(tx, userId, timestamp(clock));
      // Kept as failed, not held back: sent weeks late, its words may no longer be true.
      const hasPlan = await this.accounts.organisations.hasPlanFor(tx, userId);
      for (const row of due) {
        const outcome = hasPlan ? await this.send(tx, row) : noPlan();
        if (outcome instanceof Refusal) await insertScheduled(tx, { ...row, failure: outcome.message });
      }
      announceChange(tx, realtime, 'scheduled', due);
    });
  }
}
