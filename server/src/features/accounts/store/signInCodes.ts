import type { Handle, Transaction } from '../../../platform/database/database';
import type { SignInCodeRow } from '../tables';

/** Also clears away the codes that expired unused. */
export async function insertCode({ sql }: Transaction, row: SignInCodeRow, now: string): Promise<void> {
  await sql.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await sql.insertInto('signInCodes').values(row).execute();
}

export function takeCode({ sql }: Handle, hash: string, now: string): Promise<SignInCodeRow | undefined> {
  return sql
    .deleteFrom('signInCodes')
    .where('hash', '=', hash)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteCodesOf({ sql }: Transaction, userId: string): Promise<void> {
  await sql.deleteFrom('signInCodes').where('userId', '=', userId).execute();
}
