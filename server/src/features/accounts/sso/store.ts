import { type Handle, locking, type Transaction } from '../../../platform/database/database';

export interface ProviderRow {
  orgId: string;
  /** New with each save, so that a sign-in begun under other settings cannot finish. */
  revision: string;
  issuer: string;
  clientId: string;
  /** Empty after a restore under another key. */
  encryptedSecret: string;
  /** The administrator who last proved that these settings let them in. */
  triedBy: string | null;
  /** Set while it is the only way in. */
  requiredSince: string | null;
}

declare module '../../../platform/database/schema' {
  interface Tables {
    ssoProviders: ProviderRow;
  }
}

export function providerOf({ sql }: Handle, orgId: string): Promise<ProviderRow | undefined> {
  return sql.selectFrom('ssoProviders').selectAll().where('orgId', '=', orgId).executeTakeFirst();
}

export function lockProvider(tx: Transaction, orgId: string): Promise<ProviderRow | undefined> {
  return locking(tx, tx.sql.selectFrom('ssoProviders').selectAll().where('orgId', '=', orgId)).executeTakeFirst();
}

/**
 * The provider of an email's organisation. An email with no account gets that of the organisation with the most
 * people at its domain, so that the sign-in page does not tell who works there.
 */
export async function providerForEmail(db: Handle, email: string): Promise<ProviderRow | undefined> {
  const users = db.sql.selectFrom('users').select('orgId');
  const own = await users.where('email', '=', email).executeTakeFirst();
  // A valid email's domain holds neither of the wildcards.
  const likeliest = await users
    .where('email', 'like', `%${email.slice(email.lastIndexOf('@'))}`)
    .groupBy('orgId')
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .orderBy('orgId')
    .limit(1)
    .executeTakeFirst();
  const found = own ?? likeliest;
  return found && providerOf(db, found.orgId);
}

export async function saveProvider({ sql }: Transaction, row: ProviderRow): Promise<void> {
  await sql
    .insertInto('ssoProviders')
    .values(row)
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet(row))
    .execute();
}

export async function updateProvider(
  { sql }: Handle,
  { orgId, revision }: ProviderRow,
  changes: Partial<Pick<ProviderRow, 'triedBy' | 'requiredSince'>>,
): Promise<void> {
  await sql
    .updateTable('ssoProviders')
    .set(changes)
    .where('orgId', '=', orgId)
    .where('revision', '=', revision)
    .execute();
}

export async function deleteProvider({ sql }: Transaction, orgId: string): Promise<void> {
  await sql.deleteFrom('ssoProviders').where('orgId', '=', orgId).execute();
}
