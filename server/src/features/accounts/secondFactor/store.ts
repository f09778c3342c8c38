import { insertRows } from '../../../platform/database/bulk';
import type { Handle, Transaction } from '../../../platform/database/database';

export interface SecondFactorRow {
  userId: string;
  /** What the authenticator app makes its codes from. Empty after a restore under another key. */
  encryptedKey: string;
  /** The half-minute of the last code that was used. Only later ones work. */
  lastStep: number;
}

declare module '../../../platform/database/schema' {
  interface Tables {
    secondFactors: SecondFactorRow;
    recoveryCodes: { userId: string; hash: string };
  }
}

export function factorOf({ sql }: Handle, userId: string): Promise<SecondFactorRow | undefined> {
  return sql.selectFrom('secondFactors').selectAll().where('userId', '=', userId).executeTakeFirst();
}

/** The active people who have a password, and neither an authenticator app nor a passkey. */
export async function idsWithPasswordAlone({ sql }: Handle, orgId: string): Promise<string[]> {
  const rows = await sql
    .selectFrom('users')
    .leftJoin('secondFactors', 'secondFactors.userId', 'users.id')
    .leftJoin('passkeys', 'passkeys.userId', 'users.id')
    .select('users.id')
    .where('orgId', '=', orgId)
    .where('account', '=', 'active')
    .where('passwordHash', 'is not', null)
    .where('secondFactors.userId', 'is', null)
    .where('passkeys.id', 'is', null)
    .orderBy('users.id')
    .execute();
  return rows.map(({ id }) => id);
}

export async function countRecoveryCodes({ sql }: Handle, userId: string): Promise<number> {
  return (await sql.selectFrom('recoveryCodes').select('hash').where('userId', '=', userId).execute()).length;
}

/** False when the person had none. */
export async function deleteFactorOf({ sql }: Transaction, userId: string): Promise<boolean> {
  const deleted = await sql.deleteFrom('secondFactors').where('userId', '=', userId).executeTakeFirstOrThrow();
  await sql.deleteFrom('recoveryCodes').where('userId', '=', userId).execute();
  return deleted.numDeletedRows > 0;
}

export async function replaceFactor(tx: Transaction, row: SecondFactorRow, recoveryHashes: string[]): Promise<void> {
  const { userId } = row;
  await deleteFactorOf(tx, userId);
  await insertRows(tx, 'secondFactors', [row]);
  await insertRows(
    tx,
    'recoveryCodes',
    recoveryHashes.map((hash) => ({ userId, hash })),
  );
}

/** Of two requests that race with one code, only one gets true. */
export async function takeStep({ sql }: Handle, userId: string, step: number): Promise<boolean> {
  const { numUpdatedRows } = await sql
    .updateTable('secondFactors')
    .set({ lastStep: step })
    .where('userId', '=', userId)
    .where('lastStep', '<', step)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function takeRecoveryCode({ sql }: Handle, userId: string, hash: string): Promise<boolean> {
  const { numDeletedRows } = await sql
    .deleteFrom('recoveryCodes')
    .where('userId', '=', userId)
    .where('hash', '=', hash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
