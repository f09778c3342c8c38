import type { Sql } from '../schema';
import { runStatements } from './run';

export const addRestoredColumn = (sql: Sql): Promise<void> =>
  runStatements(sql, 'alter table calls add column restored integer not null default 0;');
