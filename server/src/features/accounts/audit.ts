import type { AuditDetails, AuditEntry, List } from '@bpc/protocol';
import { v7 as uuid } from 'uuid';
import { type Clock, timestamp } from '../../platform/clock';
import { insertRows } from '../../platform/database/bulk';
import type { Handle, Transaction } from '../../platform/database/database';
import { auditRowsBefore } from './store/audit';
import type { AuditRow } from './tables';

export type Deed = Pick<AuditRow, 'orgId' | 'actorId' | 'action' | 'subjectId'> & { details?: AuditDetails };

const pageSize = 50;

/** Records who did what, in the transaction that does it. */
export function audit(tx: Transaction, clock: Clock, deeds: Deed[]): Promise<void> {
  const createdAt = timestamp(clock);
  const rows = deeds.map(({ orgId, actorId, action, subjectId, details = {} }) => {
    return { id: uuid(), orgId, actorId, action, subjectId, details: JSON.stringify(details), createdAt };
  });
  return insertRows(tx, 'auditEntries', rows);
}

export async function readAudit(db: Handle, orgId: string, before?: string): Promise<List<AuditEntry>> {
  const rows = await auditRowsBefore(db, orgId, before, pageSize + 1);
  const items = rows.slice(0, pageSize).map((row) => ({ ...row, details: JSON.parse(row.details) as AuditDetails }));
  return { items, more: rows.length > pageSize };
}
