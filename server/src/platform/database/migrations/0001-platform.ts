import type { Sql } from '../schema';
import { runStatements } from './run';

export const createPlatformTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    create table "serverFacts" (name text primary key, value text not null);

    create table jobs (
      id text primary key,
      kind text not null,
      payload text not null,
      "runAt" text not null,
      attempts integer not null,
      claim text
    );
    create index jobs_due on jobs ("runAt");
    `,
  );
