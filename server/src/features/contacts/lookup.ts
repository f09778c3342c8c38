import type { CallerId } from '@bpc/protocol';
import type { Handle } from '../../platform/database/database';
import type { Accounts } from '../accounts';

/** Puts names to numbers. */
export class Lookup {
  constructor(private readonly accounts: Accounts) {}

  /** Takes normalised numbers. Those that nobody knows are left out. */
  async identify(db: Handle, orgId: string, numbers: string[]): Promise<Map<string, CallerId>> {
    const holders = await this.accounts.lines.holdersOf(db, orgId, numbers);
    return new Map(holders.map(({ number, name }) => [number, { name, label: 'none' }]));
  }
}
