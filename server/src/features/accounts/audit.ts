import { v7 as uuid } from 'uuid';
import { type Clock, timestamp } from '../../platform/clock';
import { insertRows } from '../../platform/database/bulk';
import type { Transaction } from '../../platform/database/database';
import type { AuditRow } from './tables';

/** Records who did what, in the transaction that does it. */
export function audit(tx: Transaction, clock: Clock, entries: Omit<AuditRow, 'id' | 'createdAt'>[]): Promise<void> {
  const createdAt = timestamp(clock);
  const rows = entries.map((entry) => ({ id: uuid(), ...entry, createdAt }));
  return insertRows(tx, 'auditEntries', rows);
}
