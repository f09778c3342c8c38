import type { Sql } from '../schema';
import { runStatements } from './run';

export const addFailedMailColumns = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    alter table users add column "invitationFailed" integer not null default 0;
    alter table meetings add column "failedMails" text not null default '[]';
    `,
  );
