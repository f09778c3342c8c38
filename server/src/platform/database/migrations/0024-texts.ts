import type { Sql } from '../schema';
import { runStatements } from './run';

export const createTextTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    create table texts (
      id text primary key,
      "userId" text not null,
      "orgId" text not null,
      party text not null,
      "clientId" text,
      direction text not null,
      "fromNumber" text not null,
      "toNumber" text not null,
      body text not null,
      status text not null,
      failure text,
      attempts integer not null,
      "autoReply" integer not null,
      seen integer not null,
      simulated integer not null,
      "createdAt" text not null
    );
    create index texts_of_person on texts ("userId", id);
    create index texts_of_thread on texts ("userId", party, id);
    create index unseen_texts on texts (seen, "userId", party, id) where seen = 0;
    create index texts_to_party on texts (party, "fromNumber", id);
    create unique index texts_by_client on texts ("userId", "clientId");

    create table "textThreads" (
      "userId" text not null,
      party text not null,
      kind text not null,
      "lastId" text not null,
      "autoRepliedFor" text,
      primary key ("userId", party)
    );
    create index threads_of_person on "textThreads" ("userId", "lastId");

    create table "textOptOuts" (
      "orgId" text not null,
      party text not null,
      primary key ("orgId", party)
    );
    `,
  );
