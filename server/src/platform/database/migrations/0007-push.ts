import type { Sql } from '../schema';
import { runStatements } from './run';

export const createPushTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    create table "webPushOrganisations" ("orgId" text primary key references organisations (id));

    create table "pushTargets" (
      "deviceId" text primary key,
      "userId" text not null references users (id),
      "orgId" text not null,
      service text not null,
      address text not null unique,
      target text not null
    );
    create index push_targets_of_user on "pushTargets" ("userId");

    create table "shownAlerts" (
      "userId" text not null references users (id),
      tag text not null,
      "conversationId" text not null,
      seq integer not null,
      primary key ("userId", tag)
    );
    `,
  );
