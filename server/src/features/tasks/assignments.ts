import type { Notice } from '@bpc/protocol';
import type { Database, Transaction } from '../../platform/database/database';
import type { Accounts } from '../accounts';
import type { Away } from '../away';
import type { Hours } from '../hours';
import type { Notifications } from '../notifications';
import type { NoticeKind } from '../notifications/notices';
import type { TaskNews } from './news';
import { toTask } from './rows';
import { countUnseen, findTask, findUnstarted, markSeen, type Sighting } from './store';
import type { TaskRow } from './tables';

interface Needs {
  accounts: Accounts;
  hours: Hours;
  notifications: Notifications;
  away: Away;
}

const tagOf = (id: string): string => `task/${id}`;

/** How a newly assigned task reaches its assignee: an alert, the badge, and the summary of an absence. */
export class Assignments {
  private readonly notice: NoticeKind<string>;

  constructor(
    private readonly database: Database,
    private readonly features: Needs,
    private readonly news: TaskNews,
  ) {
    const { notifications, away } = features;
    this.notice = notifications.notices.define('task', {
      compose: (userId, id: string) => this.compose(userId, id),
      withdrawn: true,
    });
    notifications.badges.add(async (userIds) => {
      const summaries = [...(await countUnseen(database, userIds))];
      return new Map(summaries.map(([userId, { unseen }]) => [userId, unseen]));
    });
    away.add(async (db, userId, absence) =>
      (await findUnstarted(db, userId, absence)).map((row) => ({
        type: 'task',
        id: `task:${row.id}`,
        section: 'needsYou',
        at: row.assignedAt ?? row.createdAt,
        count: 1,
        task: toTask(row),
      })),
    );
  }

  /** A new task has no `before`, and a deleted one no `after`. */
  async follow(tx: Transaction, before: TaskRow | undefined, after: TaskRow | undefined): Promise<void> {
    if (before?.assigneeId && before.assignedAt) this.features.away.announce(tx, before.assigneeId);
    if (before?.assigneeId && before.unseen && !(after?.unseen && after.assigneeId === before.assigneeId))
      await this.features.notifications.clearing.withdraw(tx, before.assigneeId, [tagOf(before.id)]);
    if (!after || before?.assigneeId === after.assigneeId) return;
    if (before?.assigneeId) this.news.nudge(tx, before.assigneeId);
    if (after.assigneeId && after.unseen) await this.notice.send(tx, after.assigneeId, after.id);
  }

  see(userId: string, which: Sighting): Promise<void> {
    return this.database.write(async (tx) => {
      const ids = await markSeen(tx, userId, which);
      if (ids.length === 0) return;
      this.news.nudge(tx, userId);
      await this.features.notifications.clearing.withdraw(tx, userId, ids.map(tagOf));
    });
  }

  private async compose(userId: string, id: string): Promise<Notice | undefined> {
    const { database, features } = this;
    const row = await findTask(database, id);
    if (row?.assigneeId !== userId || !row.assignerId || !row.unseen) return undefined;
    const { assignerId, assignedAt, conversationId, title } = row;
    const { people, rooms } = (await features.hours.rota.ofOne(database, userId)).alwaysThrough;
    const name = (await features.accounts.people.names(database, [assignerId])).get(assignerId);
    return {
      id: `task/${id}/${assignedAt}`,
      tag: tagOf(id),
      event: { type: 'task', through: people.includes(assignerId) || rooms.includes(conversationId ?? '') },
      path: `/app/tasks/${id}`,
      title: name ?? 'Tasks',
      body: 'Assigned you a task',
      preview: { body: `Assigned you a task: ${title}` },
    };
  }
}
