import type { Sql } from '../schema';
import { runStatements } from './run';

export const addAppLockColumn = (sql: Sql): Promise<void> =>
  runStatements(sql, 'alter table organisations add column "appLockRequired" integer not null default 0;');
