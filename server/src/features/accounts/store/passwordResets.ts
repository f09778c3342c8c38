import type { PasswordReset } from '@bpc/protocol';
import type { Handle, Transaction } from '../../../platform/database/database';

/** A reset link that someone else made for a person. The row outlives the link, to tell them of its use. */
export interface PasswordResetRow {
  linkHash: string;
  userId: string;
  /** Null for the operator's command line. */
  madeById: string | null;
  madeAt: string;
  usedAt: string | null;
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

export async function isOperatorLink({ sql }: Handle, linkHash: string): Promise<boolean> {
  const row = await sql
    .selectFrom('passwordResets')
    .select('madeById')
    .where('linkHash', '=', linkHash)
    .executeTakeFirst();
  return row?.madeById === null;
}

export function usedResetsOf({ sql }: Handle, userId: string): Promise<PasswordReset[]> {
  return sql
    .selectFrom('passwordResets')
    .select(['madeById', 'madeAt', 'usedAt'])
    .where('userId', '=', userId)
    .where('usedAt', 'is not', null)
    .orderBy('usedAt', 'desc')
    .$narrowType<{ usedAt: string }>()
    .execute();
}

export async function deleteResetsBefore({ sql }: Handle, moment: string): Promise<void> {
  await sql.deleteFrom('passwordResets').where('madeAt', '<', moment).execute();
}
