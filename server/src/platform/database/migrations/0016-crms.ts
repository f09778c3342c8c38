import type { Sql } from '../schema';
import { runStatements } from './run';

export const createCrmTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    create table crms (
      id text primary key,
      "orgId" text not null references organisations (id),
      provider text not null,
      name text not null,
      revision text not null,
      "encryptedSettings" text not null,
      "plainSettings" text not null,
      syncs integer not null,
      asks integer not null,
      "syncId" text,
      version text,
      "lastSyncAt" text,
      "contactCount" integer not null,
      "syncError" text,
      "lookupError" text
    );
    create index crms_of_organisation on crms ("orgId");
    `,
  );
