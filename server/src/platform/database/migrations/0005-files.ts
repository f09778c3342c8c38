import type { Sql } from '../schema';
import { runStatements } from './run';

export const createFileTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    create table attachments (
      id text primary key,
      "ownerId" text not null references users (id),
      "fileName" text not null,
      mime text not null,
      "sizeBytes" integer not null,
      width integer,
      height integer,
      "createdAt" text not null,
      "keepUntil" text not null
    );

    create table holds (
      "attachmentId" text not null references attachments (id),
      "messageId" text not null,
      "conversationId" text not null,
      seq integer not null,
      primary key ("attachmentId", "messageId")
    );
    create index holds_in_conversation on holds ("conversationId", seq);
    `,
  );
