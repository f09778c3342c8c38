import type { Handle, Transaction } from '../../platform/database/database';

/** What messaging asks of working hours. A plain message asks nothing. */
export interface DutyDesk {
  rota: { offAmong(db: Handle, userIds: string[]): Promise<Set<string>> };
  breakthroughs: { spend(tx: Transaction, senderId: string, recipientIds: string[]): Promise<string[]> };
}
