import type { Generated } from 'kysely';

declare module '../../platform/database/schema' {
  interface Tables {
    /** `n` rises with each message, so an index read backwards gives the newest first. `terms` is PostgreSQL's. */
    searchEntries: {
      n: Generated<number>;
      messageId: string;
      conversationId: string;
      createdAt: string;
      terms: Generated<string>;
    };
    /** SQLite's FTS5 table. Its rowid is an entry's `n`. */
    searchTerms: { rowid: number; terms: string };
  }
}
