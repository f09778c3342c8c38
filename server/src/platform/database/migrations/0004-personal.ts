import type { Sql } from '../schema';
import { runStatements } from './run';

export const createPersonalTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    create table drafts (
      "userId" text not null references users (id),
      place text not null,
      "conversationId" text not null,
      body text not null,
      "deviceId" text not null,
      primary key ("userId", place)
    );

    create table scheduled (
      id text primary key,
      "userId" text not null references users (id),
      "conversationId" text not null,
      content text not null,
      "sendAt" text not null,
      failure text
    );
    create index scheduled_of_user on scheduled ("userId", "sendAt");

    create table saves (
      "userId" text not null references users (id),
      "messageId" text not null,
      "conversationId" text not null,
      "savedAt" text not null,
      "remindAt" text,
      primary key ("userId", "messageId")
    );
    create index saves_of_message on saves ("messageId");

    create table activity (
      "userId" text not null references users (id),
      id text not null,
      kind text not null,
      "conversationId" text not null,
      "messageId" text not null,
      at text not null,
      primary key ("userId", id)
    );
    create index activity_in_order on activity ("userId", at, id);
    create index activity_of_message on activity ("messageId");

    create table "roomMentions" (
      id text primary key,
      "conversationId" text not null,
      "messageId" text not null,
      "lastSeq" integer not null,
      at text not null
    );
    create index room_mentions_in_order on "roomMentions" ("conversationId", at, id);

    create table "roomMentionSkips" (
      id text not null references "roomMentions" (id) on delete cascade,
      "userId" text not null,
      primary key (id, "userId")
    );

    create table statuses (
      "userId" text primary key references users (id),
      busy integer not null default 0,
      text text not null default '',
      "expiresAt" text
    );
    `,
  );
