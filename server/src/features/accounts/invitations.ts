import type { Invitation } from '@bpc/protocol';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { audit } from './audit';
import { isLocalOnly, type IssuedLink, issueLinks } from './links';
import { invitationMail } from './mails';
import { requireOrganisation } from './store/organisations';
import { requireUser } from './store/users';
import type { UserRow } from './tables';

/** Makes links for people of one organisation, and mails them if mail is set up. `origin` is for the inviter's copy. */
export async function issueInvitations(
  tx: Transaction,
  { clock, config, mail }: Platform,
  users: UserRow[],
  inviterId: string | null,
  origin: string,
): Promise<Invitation[]> {
  if (!users[0]) return [];
  const organisation = await requireOrganisation(tx, users[0].orgId);
  const inviter = inviterId ? (await requireUser(tx, inviterId)).displayName : undefined;
  const ids = users.map(({ id }) => id);
  const deed = { orgId: organisation.id, actorId: inviterId, action: 'user.invited' } as const;
  await audit(
    tx,
    clock,
    ids.map((subjectId) => ({ ...deed, subjectId })),
  );
  const links = await issueLinks(tx, clock, 'invite', ids);
  const shared = { localOnly: isLocalOnly(origin), mailed: mail.enabled };
  const invitations: Invitation[] = [];
  for (const [index, user] of users.entries()) {
    const { path, hash, expiresAt } = links[index] as IssuedLink;
    if (mail.enabled) {
      const letter = invitationMail({ user, organisation }, inviter, config.publicUrl + path, expiresAt);
      await mail.send(tx, letter, { bulk: true, topic: { kind: 'link', id: hash } });
    }
    invitations.push({ id: user.id, inviteUrl: origin + path, expiresAt, ...shared });
  }
  return invitations;
}
