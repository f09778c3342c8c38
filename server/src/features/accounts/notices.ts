import { timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { type CredentialChange, credentialMail } from './mails';
import { requireOrganisation } from './store/organisations';
import { requireUser } from './store/users';

/** Tells a person, and the operator's log, that the ways into their account have changed. */
export async function reportCredentialChange(
  tx: Transaction,
  { clock, mail, securityLog }: Platform,
  userId: string,
  change: CredentialChange,
): Promise<void> {
  const user = await requireUser(tx, userId);
  const to = { user, organisation: await requireOrganisation(tx, user.orgId) };
  await mail.send(tx, credentialMail(to, change, timestamp(clock)));
  tx.afterCommit(() => securityLog.record(change, { userId }));
}
