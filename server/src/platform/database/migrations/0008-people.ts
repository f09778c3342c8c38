import type { Sql } from '../schema';
import { runStatements } from './run';

export const addProfilesAndNumbers = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    alter table users add column title text;
    alter table users add column "photoId" text;
    alter table users add column "callerNumber" text not null default 'own';

    alter table organisations add column "mainNumber" text;
    alter table organisations add column "mainNumberUserId" text;

    create table "businessNumbers" (
      number text primary key,
      "orgId" text not null references organisations (id)
    );
    `,
  );
