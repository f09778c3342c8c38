import type { Database } from '../platform/database/database';
import type { Moves } from './dataFolder';

/** What a restore would find in its way. A server that was only started, and never set up, has left `nothing`. */
export type Occupant = 'nothing' | 'data' | 'server';

/** The database that a restore goes into, or whose key is changed. */
export interface Target {
  /** How a sentence names it. */
  name: string;
  occupant(): Promise<Occupant>;
  /** Gives `work` an empty database. It takes the old one's place only if `work` succeeds and `check` agrees. */
  rebuild<Result>(plan: Rebuilding<Result>): Promise<Result>;
  /** Runs `work` in one transaction, during which no server can start. Throws `inUse` if one is connected. */
  alone<Result>(work: (database: Database) => Promise<Result>, inUse: Error): Promise<Result>;
}

export interface Rebuilding<Result> {
  /** A scratch folder within the data folder. */
  folder: string;
  /** The name under which to keep the old data, if there is any. */
  keepAs?: string;
  /** They are taken back if the rebuilding fails. */
  moves: Moves;
  work(database: Database): Promise<Result>;
  /** Throws if the old one may not be replaced after all. */
  check(occupant: Occupant): void;
  /** Called once nothing can be refused any more. */
  placeFiles(): void;
}

/** The tables that a server fills by itself. */
export const isBookkeeping = (table: string): boolean => /^(kysely_.*|serverFacts|links|jobs)$/.test(table);
