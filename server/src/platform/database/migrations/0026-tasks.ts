import type { Engine, Sql } from '../schema';
import { runStatements } from './run';

// SQLite reads the head of each room's range and stops. PostgreSQL cannot, and walks the organisation's tasks in order.
const inOrder = 'create index room_tasks_in_order on tasks ("orgId", position) where "conversationId" is not null;';

export const createTaskTables = (sql: Sql, engine: Engine): Promise<void> =>
  runStatements(
    sql,
    `
    create table tasks (
      id text primary key,
      "orgId" text not null references organisations (id),
      "creatorId" text not null references users (id),
      "clientId" text not null,
      "conversationId" text,
      "cardId" text,
      "messageId" text,
      "contactId" text,
      title text not null,
      "assigneeId" text references users (id),
      "assignerId" text,
      "assignedAt" text,
      unseen integer not null,
      "dueDate" text,
      status text not null,
      position text not null,
      "createdAt" text not null,
      "updatedAt" text not null,
      unique ("clientId", "creatorId")
    );
    create index tasks_of_assignee on tasks ("assigneeId", position);
    create index tasks_of_creator on tasks ("creatorId", position);
    create index tasks_of_room on tasks ("conversationId", position);
    create index tasks_of_contact on tasks ("contactId", position) where "contactId" is not null;
    create index tasks_by_assignment on tasks ("assigneeId", unseen, "assignedAt");
    ${engine === 'postgres' ? inOrder : ''}
    `,
  );
