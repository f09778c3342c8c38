import type { Sql } from '../schema';
import { runStatements } from './run';

export const createHoursTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    create table "usualHours" (
      "orgId" text primary key references organisations (id),
      shifts text not null,
      holidays text not null
    );

    create table duties (
      id text primary key,
      rev integer not null,
      shifts text,
      "daysOff" text,
      override text,
      "tappedAt" text,
      "coverUserId" text,
      "autoReply" text,
      "allowUrgent" integer not null,
      "alwaysThrough" text,
      "offSince" text,
      "onSince" text,
      "dueAt" text
    );
    create index duties_by_cover on duties ("coverUserId") where "coverUserId" is not null;

    create table breakthroughs (
      "senderId" text not null,
      "recipientId" text not null,
      slot integer not null,
      "usedAt" text not null,
      primary key ("senderId", "recipientId", slot)
    );

    alter table memberships add column "shownSeq" integer;
    alter table follows add column "shownSeq" integer;

    alter table "callLegs" add column through text;
    alter table "callLegs" add column "forLegId" text;
    alter table "callLegs" add column covered integer not null default 0;
    `,
  );
