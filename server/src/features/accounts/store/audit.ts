import type { Handle } from '../../../platform/database/database';
import type { AuditRow } from '../tables';

/** Newest first: the ids are in order of time. */
export function auditRowsBefore(
  { sql }: Handle,
  orgId: string,
  before: string | undefined,
  limit: number,
): Promise<Omit<AuditRow, 'orgId'>[]> {
  const newest = sql
    .selectFrom('auditEntries')
    .select(['id', 'actorId', 'action', 'subjectId', 'details', 'createdAt'])
    .where('orgId', '=', orgId)
    .orderBy('id', 'desc')
    .limit(limit);
  return (before ? newest.where('id', '<', before) : newest).execute();
}
