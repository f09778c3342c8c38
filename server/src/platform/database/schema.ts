import type { Kysely } from 'kysely';

/**
 * Each feature adds its tables here by declaration merging. Columns are text or integer alone, so that both
 * databases return the same values: times are ISO text, and flags are 0 or 1.
 */
export interface Tables {
  serverFacts: { name: string; value: string };
}

export type Sql = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';

export type Flag = 0 | 1;
export const flag = (value: boolean | undefined): Flag => (value ? 1 : 0);
