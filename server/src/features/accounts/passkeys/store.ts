import type { Handle, Transaction } from '../../../platform/database/database';

export interface PasskeyRow {
  id: string;
  userId: string;
  /** Base64url, like `publicKey`. */
  credentialId: string;
  publicKey: string;
  /** The authenticator's count of uses, which gives away a copied key. Synced passkeys leave it at 0. */
  counter: number;
  name: string;
  createdAt: string;
  lastUsedAt: string | null;
}

declare module '../../../platform/database/schema' {
  interface Tables {
    passkeys: PasskeyRow;
  }
}

export function passkeysOf({ sql }: Handle, userId: string): Promise<PasskeyRow[]> {
  return sql.selectFrom('passkeys').selectAll().where('userId', '=', userId).orderBy('id').execute();
}

export function passkeyByCredential({ sql }: Handle, credentialId: string): Promise<PasskeyRow | undefined> {
  return sql.selectFrom('passkeys').selectAll().where('credentialId', '=', credentialId).executeTakeFirst();
}

/** False when the credential is known already. */
export async function insertPasskey({ sql }: Transaction, row: PasskeyRow): Promise<boolean> {
  const inserted = await sql
    .insertInto('passkeys')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

export async function markUsed({ sql }: Handle, id: string, counter: number, lastUsedAt: string): Promise<void> {
  await sql.updateTable('passkeys').set({ counter, lastUsedAt }).where('id', '=', id).execute();
}

/** False when the person has no such passkey. */
export async function deletePasskey({ sql }: Handle, userId: string, id: string): Promise<boolean> {
  const { numDeletedRows } = await sql
    .deleteFrom('passkeys')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deletePasskeysOf({ sql }: Transaction, userId: string): Promise<void> {
  await sql.deleteFrom('passkeys').where('userId', '=', userId).execute();
}
