import type { Phrase } from '@bpc/protocol';
import type { Selectable } from 'kysely';
import type { Handle, Transaction } from '../../platform/database/database';
import type { EntryTable } from './tables';

export interface Entry {
  messageId: string;
  conversationId: string;
  createdAt: string;
  terms: string[];
}

export type Hit = Pick<Selectable<EntryTable>, 'n' | 'messageId' | 'conversationId'>;

/** Entries that hold one phrase of each group. */
export type Wanted = Pick<Phrase, 'terms' | 'prefix'>[][];

export interface Window {
  /** Bounds on an entry's `n`, both included. */
  fromN: number;
  toN: number;
  /** Exact bounds on its time, of which `until` is not included. */
  since?: string;
  until?: string;
  limit: number;
}

/** What each database does its own way. No term holds ASCII punctuation, so none can be read as syntax. */
export interface SearchIndex {
  add(tx: Transaction, entries: Entry[]): Promise<void>;
  /** With no terms, the entry keeps its place, so that a page can still start from a message that was deleted. */
  replace(tx: Transaction, entry: Entry): Promise<void>;
  /** Newest first. */
  find(db: Handle, wanted: Wanted, window: Window): Promise<Hit[]>;
}
