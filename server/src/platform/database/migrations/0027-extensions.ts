import type { Sql } from '../schema';
import { runStatements } from './run';

export const addExtensionColumn = (sql: Sql): Promise<void> =>
  runStatements(sql, 'alter table "callLegs" add column extension text;');
