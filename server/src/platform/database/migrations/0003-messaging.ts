import type { Sql } from '../schema';
import { runStatements } from './run';

export const createMessagingTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    create table conversations (
      id text primary key,
      "orgId" text not null references organisations (id),
      kind text not null,
      "directKey" text unique,
      name text,
      description text,
      "ownerId" text,
      archived integer not null,
      open integer not null,
      "autoJoin" integer not null,
      announcement integer not null,
      "memberCount" integer not null,
      "pinnedCount" integer not null,
      version integer not null,
      rev integer not null,
      "lastSeq" integer not null,
      "previewSeq" integer not null,
      "lastActivityAt" text not null
    );
    create index conversations_of_organisation on conversations ("orgId", kind);

    create table memberships (
      "conversationId" text not null references conversations (id),
      "userId" text not null references users (id),
      "joinedAt" text not null,
      "joinSeq" integer not null,
      notify text not null,
      favourite integer not null,
      "readSeq" integer not null,
      "lastReadAt" text not null,
      stamp integer not null,
      primary key ("conversationId", "userId")
    );
    create index memberships_of_user on memberships ("userId", "conversationId");

    create table messages (
      id text primary key,
      "conversationId" text not null,
      "senderId" text not null,
      "clientId" text not null,
      seq integer not null,
      rev integer not null,
      kind text not null,
      body text not null,
      "threadId" text,
      "inRoom" integer not null,
      countable integer not null,
      "quoteId" text,
      "pinnedAt" text,
      extras text,
      "createdAt" text not null,
      "editedAt" text,
      "deletedAt" text
    );
    create unique index messages_once on messages ("clientId", "senderId");
    create index messages_by_rev on messages ("conversationId", rev);
    create index messages_in_room on messages ("conversationId", seq, countable, "senderId") where "inRoom" = 1;
    create index messages_in_thread on messages ("threadId", seq) where "threadId" is not null;
    create index messages_quoting on messages ("quoteId") where "quoteId" is not null;
    create index messages_pinned on messages ("conversationId", "pinnedAt") where "pinnedAt" is not null;

    create table mentions (
      place text not null,
      target text not null,
      seq integer not null,
      "senderId" text not null,
      "messageId" text not null,
      primary key (place, target, seq, "senderId")
    );
    create index mentions_of_message on mentions ("messageId");

    create table follows (
      "threadId" text not null,
      "userId" text not null,
      "conversationId" text not null,
      following integer not null,
      "readSeq" integer not null,
      primary key ("threadId", "userId")
    );
    create index follows_of_member on follows ("userId", "conversationId");
    `,
  );
