import type { Sql } from '../schema';
import { runStatements } from './run';

export const createResetTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    create table "passwordResets" (
      "linkHash" text primary key,
      "userId" text not null references users (id),
      "madeById" text,
      "madeAt" text not null,
      "usedAt" text
    );
    create index password_resets_of_user on "passwordResets" ("userId");
    `,
  );
