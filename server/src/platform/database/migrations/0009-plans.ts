import type { Sql } from '../schema';
import { runStatements } from './run';

export const addPlanColumns = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    alter table organisations add column "forbiddenIntegrations" text not null default '[]';

    alter table "auditEntries" add column details text not null default '{}';
    drop index audit_of_organisation;
    create index audit_of_organisation on "auditEntries" ("orgId", id);
    `,
  );
