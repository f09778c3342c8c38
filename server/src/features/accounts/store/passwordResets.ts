import type { PasswordReset } from '@bpc/protocol';
import type { Handle, Transaction } from '../../../platform/database/database';
import type { Flag } from '../../../platform/database/schema';

/** A reset link that someone else made for a person. The row outlives the link, to tell them of its use. */
export interface PasswordResetRow {
  linkHash: string;
  userId: string;
  /** Null for the operator's command line. */
  madeById: string | null;
  madeAt: string;
  usedAt: string | null;
  /** Using the link takes the person's second factor away, and so needs no code. */
  clearsFactor: Flag;
}

declare module '../../../platform/database/schema' {
  interface Tables {
    passwordResets: PasswordResetRow;
  }
}

export async function insertReset({ sql }: Transaction, row: PasswordResetRow): Promise<void> {
  await sql.insertInto('passwordResets').values(row).execute();
}

/** Undefined for a link that the person asked for themselves. */
export function markResetUsed(
  { sql }: Transaction,
  linkHash: string,
  usedAt: string,
): Promise<PasswordResetRow | undefined> {
  return sql
    .updateTable('passwordResets')
    .set({ usedAt })
    .where('linkHash', '=', linkHash)
    .returningAll()
    .executeTakeFirst();
}

export function resetByLink({ sql }: Handle, linkHash: string): Promise<PasswordResetRow | undefined> {
  return sql.selectFrom('passwordResets').selectAll().where('linkHash', '=', linkHash).executeTakeFirst();
}

export async function usedResetsOf({ sql }: Handle, userId: string): Promise<PasswordReset[]> {
  const rows = await sql
    .selectFrom('passwordResets')
    .select(['madeById', 'madeAt', 'usedAt', 'clearsFactor'])
    .where('userId', '=', userId)
    .where('usedAt', 'is not', null)
    .orderBy('usedAt', 'desc')
    .$narrowType<{ usedAt: string }>()
    .execute();
  return rows.map(({ clearsFactor, ...reset }) => ({ ...reset, clearedFactor: Boolean(clearsFactor) }));
}

export async function deleteResetsBefore({ sql }: Handle, moment: string): Promise<void> {
  await sql.deleteFrom('passwordResets').where('madeAt', '<', moment).execute();
}
