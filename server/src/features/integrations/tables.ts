import type { CrmProvider } from '@bpc/protocol';
import type { Flag } from '../../platform/database/schema';

export interface CrmRow {
  id: string;
  orgId: string;
  provider: CrmProvider;
  name: string;
  /** New with each change of settings, so that work begun under the old ones saves nothing. */
  revision: string;
  encryptedSettings: string;
  /** JSON: the settings that may be shown. */
  plainSettings: string;
  syncs: Flag;
  asks: Flag;
  /** Names the sync that is waiting or running. Any other must stop. */
  syncId: string | null;
  /** The CRM's own mark of what the last whole sync read. */
  version: string | null;
  lastSyncAt: string | null;
  contactCount: number;
  syncError: string | null;
  lookupError: string | null;
}

declare module '../../platform/database/schema' {
  interface Tables {
    crms: CrmRow;
  }
}
