import type { Sql } from '../schema';
import { runStatements } from './run';

export const createCustomerTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    alter table "callLegs" add column "contactId" text;
    create index calls_by_number on "callLegs" ("userId", "remoteNumber", id);

    create table "customerLinks" (
      id text primary key,
      "conversationId" text not null references conversations (id),
      subject text not null,
      "contactId" text,
      name text not null
    );
    create unique index customers_of_room on "customerLinks" ("conversationId", subject);
    create index rooms_of_customer on "customerLinks" (subject);

    create table "customerShares" (
      "linkId" text not null references "customerLinks" (id),
      "userId" text not null,
      sharing integer not null,
      primary key ("linkId", "userId")
    );

    create table "callNotes" (
      position text primary key,
      "userId" text not null,
      number text,
      at text not null,
      text text not null,
      "editId" text,
      kept text not null
    );
    create index notes_by_number on "callNotes" ("userId", number, position);

    create table "callCards" (
      "messageId" text primary key,
      "conversationId" text not null,
      position text not null,
      number text not null,
      kind text not null
    );
    create index cards_by_number on "callCards" (number, kind, position);
    `,
  );
