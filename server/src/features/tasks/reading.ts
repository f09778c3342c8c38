import { limits, type List, type SeenTask, type TaskList, type TaskSummary } from '@bpc/protocol';
import type { Caller } from '../../platform/caller';
import type { Database, Handle } from '../../platform/database/database';
import { notFound } from '../../platform/refusals';
import type { Accounts } from '../accounts';
import type { Contacts } from '../contacts';
import { checkMembers, type Messaging, readableAmong } from '../messaging';
import { toTask } from './rows';
import { countUnseen, findPage, findUnfinishedAbout, findVisible, type Viewer } from './store';
import type { TaskRow } from './tables';

/** What each person may see of tasks, and may do with them. */
export class TaskReading {
  constructor(
    private readonly database: Database,
    private readonly features: { accounts: Accounts; messaging: Messaging; contacts: Contacts },
  ) {}

  list(caller: Caller, list: TaskList, after?: string): Promise<List<SeenTask>> {
    return this.database.snapshot(async (db) =>
      this.page(db, caller, await findPage(db, this.viewer(caller), list, after)),
    );
  }

  about(caller: Caller, contactId: string): Promise<List<SeenTask>> {
    return this.database.snapshot(async (db) => {
      await this.features.contacts.work.get(db, caller.orgId, contactId);
      return this.page(db, caller, await findUnfinishedAbout(db, this.viewer(caller), contactId));
    });
  }

  async summary(userId: string): Promise<TaskSummary> {
    return (await countUnseen(this.database, [userId])).get(userId) ?? { unseen: 0, newestAt: null };
  }

  async get(db: Handle, caller: Caller, id: string): Promise<SeenTask> {
    return this.show(db, caller, await this.requireVisible(db, caller, id));
  }

  async requireVisible(db: Handle, caller: Caller, id: string): Promise<TaskRow> {
    const row = await findVisible(db, this.viewer(caller), id);
    if (!row) throw notFound('task');
    return row;
  }

  async show(db: Handle, caller: Caller, row: TaskRow): Promise<SeenTask> {
    return (await this.presenter(db, caller, [row]))(row);
  }

  /**
   * A task is its creator's to edit. Once they have left its room or the organisation, it is its assignee's and the
   * room owner's. Where there is no owner, it falls to anyone who sees it.
   */
  async editRule(db: Handle, userId: string, rows: TaskRow[]): Promise<(row: TaskRow) => boolean> {
    const { accounts, messaging } = this.features;
    const others = rows.filter(({ creatorId }) => creatorId !== userId);
    if (others.length === 0) return () => true;
    const gone = await accounts.people.goneAmong(db, [...new Set(others.map(({ creatorId }) => creatorId))]);
    const isMember = await checkMembers(
      db,
      others.flatMap(({ conversationId, creatorId }) => (conversationId ? [[conversationId, creatorId] as const] : [])),
    );
    const isLeftBehind = ({ creatorId, conversationId }: TaskRow): boolean =>
      gone.has(creatorId) || (conversationId !== null && !isMember(conversationId, creatorId));
    const rooms = await messaging.lookups.findConversations(
      db,
      others.filter(isLeftBehind).flatMap(({ conversationId }) => conversationId ?? []),
    );
    const ownerOf = ({ conversationId }: TaskRow): string | null | undefined =>
      rooms.find(({ id }) => id === conversationId)?.ownerId;
    return (row) =>
      row.creatorId === userId || (isLeftBehind(row) && [row.assigneeId, ownerOf(row) ?? userId].includes(userId));
  }

  private viewer({ userId, orgId }: Caller): Viewer {
    return { userId, orgId, lookups: this.features.messaging.lookups };
  }

  private async page(db: Handle, caller: Caller, rows: TaskRow[]): Promise<List<SeenTask>> {
    const shown = rows.slice(0, limits.pageSize);
    return { items: shown.map(await this.presenter(db, caller, shown)), more: rows.length > shown.length };
  }

  private async presenter(db: Handle, { userId, orgId }: Caller, rows: TaskRow[]): Promise<(row: TaskRow) => SeenTask> {
    const idsIn = (column: 'messageId' | 'contactId'): string[] => rows.flatMap((row) => row[column] ?? []);
    const mayEdit = await this.editRule(db, userId, rows);
    const messages = await readableAmong(db, idsIn('messageId'), userId);
    const contacts = await this.features.contacts.directory.find(db, orgId, idsIn('contactId'));
    return (row) => {
      const message = messages.get(row.messageId ?? '');
      const contact = contacts.find(({ id }) => id === row.contactId);
      return {
        ...toTask(row),
        position: row.position,
        editable: mayEdit(row),
        unseen: row.unseen === 1 && row.assigneeId === userId,
        source: message && !message.deletedAt ? { id: message.id, conversationId: message.conversationId } : null,
        contact: contact ? { id: contact.id, name: contact.name } : null,
      };
    };
  }
}
