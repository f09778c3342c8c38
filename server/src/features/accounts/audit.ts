import type { AuditDetails, AuditEntry, List } from '@bpc/protocol';
import { v7 as uuid } from 'uuid';
import { type Clock, timestamp } from '../../platform/clock';
import { insertRows } from '../../platform/database/bulk';
import type { Handle, Transaction } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import { auditRowsBefore } from './store/audit';
import type { AuditRow } from './tables';

export type Deed = Pick<AuditRow, 'orgId' | 'actorId' | 'action' | 'subjectId'> & { details?: AuditDetails };

/** Records who did what, in the transaction that does it. */
export function audit(tx: Transaction, clock: Clock, deeds: Deed[]): Promise<void> {
  const createdAt = timestamp(clock);
  const rows = deeds.map(({ orgId, actorId, action, subjectId, details = {} }) => {
    return { id: uuid(), orgId, actorId, action, subjectId, details: JSON.stringify(details), createdAt };
  });
  return insertRows(tx, 'auditEntries', rows);
}

export function readAudit(db: Handle, orgId: string, before?: string): Promise<List<AuditEntry>> {
  return readPage(
    (limit) => auditRowsBefore(db, orgId, before, limit),
    (rows) => rows.map((row) => ({ ...row, details: JSON.parse(row.details) as AuditDetails })),
  );
}
