import type { Sql } from '../schema';
import { runStatements } from './run';

export const createAwayTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    create table absences ("userId" text primary key, since text not null, until text not null);

    alter table scheduled add column "heldFor" text;
    `,
  );
