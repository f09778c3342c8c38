import { type Mail, zonedTime } from '../../platform/mail';
import type { OrganisationRow, UserRow } from './tables';

export interface Recipient {
  user: UserRow;
  organisation: OrganisationRow;
}

const product = 'Business Phone Chat';

function letter({ displayName, email }: UserRow, subject: string, paragraphs: string[]): Mail {
  const text = `${[`Hello ${displayName},`, ...paragraphs].join('\n\n')}\n`;
  return { to: { name: displayName, address: email }, subject, text };
}

function localTime({ user, organisation }: Recipient, moment: string): string {
  return zonedTime(moment, user.timeZone ?? organisation.timeZone);
}

export function invitationMail(to: Recipient, inviter: string | undefined, url: string, expiresAt: string): Mail {
  const { name } = to.organisation;
  return letter(to.user, `Join ${name} on ${product}`, [
    `${inviter ? `${inviter} has invited you` : 'You are invited'} to join ${name} on ${product}:`,
    url,
    `The link works once, until ${localTime(to, expiresAt)}. It is yours alone, so do not pass it on.`,
  ]);
}

export function resetMail(to: Recipient, url: string): Mail {
  return letter(to.user, `Choose a new password for ${product}`, [
    `Someone asked to reset your password at ${to.organisation.name}. If that was you, choose a new one here:`,
    url,
    'The link works once, for an hour. If you did not ask for it, do nothing: your password stays as it is.',
  ]);
}

/** `link` is left out for a link that the person asked for themselves. */
export function resetDoneMail(to: Recipient, usedAt: string, link?: { maker?: string; madeAt: string }): Mail {
  const origin = link
    ? `that ${link.maker ?? "the server's operator"} made on ${localTime(to, link.madeAt)}`
    : 'that was mailed to you';
  return letter(to.user, `Your ${product} password was reset`, [
    `Your password at ${to.organisation.name} was reset on ${localTime(to, usedAt)}, with a link ${origin}. All your devices were signed out, and any passkeys removed.`,
    'If it was not you who used the link, choose "Forgot password" on the sign-in page, and tell an administrator whom you trust.',
  ]);
}
