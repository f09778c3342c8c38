// What a restore from a backup, or a new `SECRET_KEY`, does to accounts.
import type { Clock } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import type { Accounts } from './accounts';
import { audit } from './audit';

/** They end as expired, which lets each app keep its unsent work. Gives how many were API tokens. */
export async function endSessions(
  tx: Transaction,
  { sessions }: Accounts,
  { apiTokens }: { apiTokens: boolean },
): Promise<number> {
  const live = await tx.sql.selectFrom('devices').select(['id', 'isToken']).where('endedAs', 'is', null).execute();
  const devices = live.filter(({ isToken }) => apiTokens || !isToken);
  const deviceIds = devices.map(({ id }) => id);
  await sessions.end(tx, deviceIds, 'expired');
  return devices.filter(({ isToken }) => isToken).length;
}

/** A session, token or link may have been used or revoked since the backup, so none stands. */
export async function endAccess(
  tx: Transaction,
  accounts: Accounts,
): Promise<Record<'apiTokens' | 'invitations', number>> {
  const { sql } = tx;
  const apiTokens = await endSessions(tx, accounts, { apiTokens: true });
  await sql.deleteFrom('signInCodes').execute();
  await sql.deleteFrom('signInTickets').execute();
  const links = await sql.deleteFrom('links').returning('purpose').execute();
  return {
    apiTokens,
    invitations: links.filter(({ purpose }) => purpose === 'invite').length,
  };
}

export async function recordEverywhere(
  tx: Transaction,
  clock: Clock,
  action: 'backup.restored' | 'key.rotated',
): Promise<void> {
  const organisations = await tx.sql.selectFrom('organisations').select('id').execute();
  await audit(
    tx,
    clock,
    organisations.map(({ id }) => ({ orgId: id, actorId: null, action, subjectId: id })),
  );
}

/** A provider that is the only way in stays so, since lifting that would let old passwords work again. */
export function forgetSsoSecrets({ sql }: Transaction): Promise<{ orgId: string; name: string }[]> {
  return sql
    .updateTable('ssoProviders')
    .set({ encryptedSecret: '', triedBy: null })
    .returning(['orgId', 'issuer as name'])
    .execute();
}

/** The factor stays on, since lifting it would let a password alone in. Recovery codes do not depend on the key. */
export async function forgetAuthenticatorKeys({ sql }: Transaction): Promise<{ orgId: string; name: string }[]> {
  await sql.updateTable('secondFactors').set({ encryptedKey: '' }).execute();
  return sql
    .selectFrom('secondFactors')
    .innerJoin('users', 'users.id', 'secondFactors.userId')
    .select(['orgId', 'email as name'])
    .orderBy('email')
    .execute();
}
