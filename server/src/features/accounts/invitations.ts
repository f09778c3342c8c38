import type { Invitation } from '@bpc/protocol';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { isLocalOnly, issueLink } from './links';
import { invitationMail } from './mails';
import { requireOrganisation } from './store/organisations';
import { requireUser } from './store/users';
import type { UserRow } from './tables';

/** Makes a person's link, and mails it if mail is set up. `origin` is for the inviter's copy alone. */
export async function issueInvitation(
  tx: Transaction,
  { clock, config, mail }: Platform,
  user: UserRow,
  inviterId: string | null,
  origin: string,
): Promise<Invitation> {
  const { path, expiresAt } = await issueLink(tx, clock, 'invite', user.id);
  if (mail.enabled) {
    const to = { user, organisation: await requireOrganisation(tx, user.orgId) };
    const inviter = inviterId ? (await requireUser(tx, inviterId)).displayName : undefined;
    await mail.send(tx, invitationMail(to, inviter, config.publicUrl + path, expiresAt), { bulk: true });
  }
  return { id: user.id, inviteUrl: origin + path, expiresAt, localOnly: isLocalOnly(origin), mailed: mail.enabled };
}
