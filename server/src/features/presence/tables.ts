import type { Generated } from 'kysely';
import type { Flag } from '../../platform/database/schema';

export interface StatusTable {
  userId: string;
  busy: Generated<Flag>;
  /** Empty for none. */
  text: Generated<string>;
  expiresAt: string | null;
}

declare module '../../platform/database/schema' {
  interface Tables {
    statuses: StatusTable;
  }
}
