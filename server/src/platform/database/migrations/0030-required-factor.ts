import type { Sql } from '../schema';
import { runStatements } from './run';

export const addRequiredFactorColumn = (sql: Sql): Promise<void> =>
  runStatements(sql, 'alter table organisations add column "secondFactorRequired" integer not null default 0;');
