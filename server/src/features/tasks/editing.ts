import { randomUUID } from 'node:crypto';
import { type NewTask, Refusal, type SeenTask, type TaskChanges } from '@bpc/protocol';
import type { Caller } from '../../platform/caller';
import { timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import type { RateLimit } from '../../platform/rateLimits';
import type { Accounts } from '../accounts';
import type { Contacts } from '../contacts';
import { membersAmong, type Messaging, requireMember, requireReadable } from '../messaging';
import type { Assignments } from './assignments';
import { cardOf, type TaskNews } from './news';
import type { TaskReading } from './reading';
import { assignment, completeRow } from './rows';
import { deleteTask, findIdOfRequest, insertTask, lockTask, saveTask } from './store';
import type { TaskRow } from './tables';

/** Makes, changes and deletes tasks. A conversation is locked before its task, as when someone leaves it. */
export class TaskEditing {
  private readonly limit: RateLimit;

  constructor(
    private readonly platform: Platform,
    private readonly features: { accounts: Accounts; messaging: Messaging; contacts: Contacts },
    private readonly parts: { reading: TaskReading; news: TaskNews; assignments: Assignments },
  ) {
    this.limit = platform.rateLimit({ name: 'tasks', uses: 100, seconds: 10 });
  }

  async create(caller: Caller, wanted: NewTask): Promise<SeenTask> {
    const { userId, orgId } = caller;
    const { title, assigneeId = null, dueDate = null, status = 'open', clientId = randomUUID() } = wanted;
    const { conversationId = null, messageId = null, contactId = null } = wanted;
    const { reading, news, assignments } = this.parts;
    await this.limit.use(userId);
    return this.platform.database.write(async (tx) => {
      await this.lockRoom(tx, conversationId);
      if (conversationId) await requireMember(tx, conversationId, userId);
      const request = { creatorId: userId, clientId };
      const firstId = await findIdOfRequest(tx, request);
      if (firstId) return reading.get(tx, caller, firstId);

      const now = timestamp(this.platform.clock);
      const row = completeRow({
        ...{ id: randomUUID(), orgId, ...request, title, dueDate, status, createdAt: now, updatedAt: now },
        ...{ conversationId, messageId, contactId, cardId: null, ...assignment(assigneeId, userId, now) },
      });
      await this.requireAssignable(tx, row);
      if (messageId) await requireReadable(tx, messageId, userId);
      if (contactId) await this.features.contacts.work.get(tx, orgId, contactId);
      // With no conversation to lock, two tries of one request can both get this far.
      if (!(await insertTask(tx, row))) return reading.get(tx, caller, (await findIdOfRequest(tx, request)) ?? row.id);
      if (conversationId) await this.postCard(tx, conversationId, row);
      await news.tell(tx, 'created', row);
      await assignments.follow(tx, undefined, row);
      return reading.show(tx, caller, row);
    });
  }

  async update(caller: Caller, id: string, changes: TaskChanges): Promise<SeenTask> {
    const { userId } = caller;
    const { reading, news, assignments } = this.parts;
    await this.limit.use(userId);
    return this.holding(caller, id, async (tx, before, editable) => {
      const changed = (Object.keys(changes) as (keyof TaskChanges)[]).filter((key) => changes[key] !== before[key]);
      if (!editable && before.assigneeId !== userId) {
        throw new Refusal('forbidden', 'Only a task’s creator or assignee can change it.');
      }
      if (!editable && changed.some((key) => key !== 'status')) {
        throw new Refusal('forbidden', 'Only a task’s creator can edit it. You can change its status.');
      }
      if (changed.length === 0) return reading.show(tx, caller, before);

      const now = timestamp(this.platform.clock);
      const isReassigned = changed.includes('assigneeId');
      const after = completeRow({
        ...{ ...before, ...changes, updatedAt: now },
        ...(before.assigneeId === userId && { unseen: 0 }),
        ...(isReassigned && assignment(changes.assigneeId ?? null, userId, now)),
      });
      if (isReassigned) await this.requireAssignable(tx, after);
      await saveTask(tx, after);
      await news.tell(tx, 'updated', after);
      await assignments.follow(tx, before, after);
      return reading.show(tx, caller, after);
    });
  }

  delete(caller: Caller, id: string): Promise<void> {
    return this.holding(caller, id, async (tx, row, editable) => {
      if (!editable) throw new Refusal('forbidden', 'Only a task’s creator can delete it.');
      await deleteTask(tx, id);
      await this.parts.news.tell(tx, 'deleted', row);
      await this.parts.assignments.follow(tx, row, undefined);
    });
  }

  async lock(tx: Transaction, { id, conversationId }: TaskRow): Promise<void> {
    await this.lockRoom(tx, conversationId);
    await lockTask(tx, id);
  }

  private holding<Result>(
    caller: Caller,
    id: string,
    work: (tx: Transaction, row: TaskRow, editable: boolean) => Promise<Result>,
  ): Promise<Result> {
    const { reading } = this.parts;
    return this.platform.database.write(async (tx) => {
      await this.lock(tx, await reading.requireVisible(tx, caller, id));
      // Read again under the lock: the task, or the membership, may have changed while waiting for it.
      const row = await reading.requireVisible(tx, caller, id);
      return work(tx, row, (await reading.editRule(tx, caller.userId, [row]))(row));
    });
  }

  private async lockRoom(tx: Transaction, id: string | null): Promise<void> {
    if (id) await this.features.messaging.ledgers.within(tx, (ledger) => ledger.lock([id]));
  }

  private async requireAssignable(tx: Transaction, { orgId, conversationId, assigneeId }: TaskRow): Promise<void> {
    if (!assigneeId) return;
    await this.features.accounts.people.requireColleagues(tx, orgId, [assigneeId]);
    if (conversationId && (await membersAmong(tx, conversationId, [assigneeId])).length === 0) {
      throw new Refusal('invalid', 'Assign this task to a member of its conversation.');
    }
  }

  private async postCard(tx: Transaction, conversationId: string, row: TaskRow): Promise<void> {
    const post = { conversationId, senderId: row.creatorId, clientId: row.id, attachmentIds: [], ...cardOf(row) };
    const posted = await this.features.messaging.posting.postWithin(tx, post);
    if (posted instanceof Refusal) throw posted;
    await saveTask(tx, { ...row, cardId: posted.id });
  }
}
