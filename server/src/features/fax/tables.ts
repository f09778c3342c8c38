import type { Fax } from '@bpc/protocol';
import type { Flag } from '../../platform/database/schema';

export interface FaxRow extends Omit<Fax, 'caller' | 'file' | 'seen' | 'simulated'> {
  orgId: string;
  clientId: string | null;
  fileName: string;
  sizeBytes: number;
  seen: Flag;
  simulated: Flag;
}

declare module '../../platform/database/schema' {
  interface Tables {
    faxes: FaxRow;
  }
}
