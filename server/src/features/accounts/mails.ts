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

interface LinkOrigin {
  maker?: string;
  madeAt: string;
  clearedFactor: boolean;
}

/** `link` is left out for a link that the person asked for themselves. */
export function resetDoneMail(to: Recipient, usedAt: string, link?: LinkOrigin): Mail {
  const origin = link
    ? `that ${link.maker ?? "the server's operator"} made on ${localTime(to, link.madeAt)}`
    : 'that was mailed to you';
  const cleared = to.organisation.secondFactorRequired
    ? 'Your authenticator app and recovery codes were replaced too.'
    : 'Two-step sign-in was turned off too. Turn it on again in Settings > Security.';
  return letter(to.user, `Your ${product} password was reset`, [
    `Your password at ${to.organisation.name} was reset on ${localTime(to, usedAt)}, with a link ${origin}. All your devices were signed out, and any passkeys removed.`,
    ...(link?.clearedFactor ? [cleared] : []),
    'If it was not you who used the link, choose "Forgot password" on the sign-in page, and tell an administrator whom you trust.',
  ]);
}

const credentialChanges = {
  passwordChanged: 'Your password was changed',
  passkeyAdded: 'A passkey was added to your account',
  passkeyRemoved: 'A passkey was removed from your account',
  apiTokenCreated: 'An API token was made for your account',
  secondFactorOn: 'Two-step sign-in was set up for your account',
  secondFactorOff: 'Two-step sign-in was turned off for your account',
  recoveryCodeUsed: 'A recovery code was used to sign in to your account',
  ssoAccountReset: 'An administrator reset single sign-on for your account',
};

export type CredentialChange = keyof typeof credentialChanges;

export function credentialMail(to: Recipient, change: CredentialChange, moment: string): Mail {
  return letter(to.user, `${product}: ${credentialChanges[change]}`, [
    `${credentialChanges[change]} at ${to.organisation.name} on ${localTime(to, moment)}.`,
    'If that was not you, tell an administrator at once. Resetting your password signs out every device, and removes your passkeys and API tokens.',
  ]);
}
