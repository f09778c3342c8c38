import type { Sql } from '../schema';
import { runStatements } from './run';

export const createAutomationTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    alter table devices add column "isToken" integer not null default 0;
    alter table conversations add column relayed integer not null default 0;

    create table webhooks (
      id text primary key,
      "orgId" text not null references organisations (id),
      "conversationId" text references conversations (id),
      "makerId" text not null references users (id),
      direction text not null,
      name text not null,
      host text,
      events text not null,
      target text,
      "secretHash" text unique,
      error text,
      "busyUntil" text not null,
      "createdAt" text not null
    );
    create index webhooks_of_organisation on webhooks ("orgId", "conversationId");
    create index webhooks_of_room on webhooks ("conversationId");

    create table deliveries (
      id text primary key,
      "webhookId" text not null references webhooks (id) on delete cascade,
      type text not null,
      "messageId" text,
      payload text not null,
      state text not null,
      attempts integer not null,
      error text,
      "dueAt" text,
      "createdAt" text not null
    );
    create index deliveries_of_webhook on deliveries ("webhookId", id);
    create index deliveries_due on deliveries ("webhookId", "dueAt", id);
    create index deliveries_of_message on deliveries ("messageId");
    `,
  );
