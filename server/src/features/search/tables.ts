import type { Generated } from 'kysely';

export interface EntryTable {
  /** Rises with each message, so an index read backwards gives the newest first. */
  n: Generated<number>;
  messageId: string;
  conversationId: string;
  createdAt: string;
  /** In PostgreSQL alone. */
  terms: Generated<string>;
}

declare module '../../platform/database/schema' {
  interface Tables {
    searchEntries: EntryTable;
    /** SQLite's FTS5 table. Its rowid is an entry's `n`. */
    searchTerms: { rowid: number; terms: string };
  }
}
