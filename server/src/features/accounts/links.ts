import { Refusal } from '@bpc/protocol';
import { type Clock, day, timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import { hashSecret, newSecret } from '../../platform/secrets';
import { insertLink, takeLinks } from './store/links';
import type { LinkRow } from './tables';

const kinds = {
  setup: { page: 'setup', lifeMs: 7 * day },
  invite: { page: 'invite', lifeMs: 7 * day },
  reset: { page: 'invite', lifeMs: day },
};

export interface IssuedLink {
  /** To be put after the server's address. */
  path: string;
  expiresAt: string;
}

/** A person has one link at a time. Set-up links stand side by side, so that a restart spoils no open form. */
export async function issueLink(
  tx: Transaction,
  clock: Clock,
  purpose: LinkRow['purpose'],
  userId: string | null,
): Promise<IssuedLink> {
  const { page, lifeMs } = kinds[purpose];
  const token = newSecret();
  const expiresAt = timestamp(clock, lifeMs);
  if (userId) await takeLinks(tx, userId);
  await insertLink(tx, { hash: hashSecret(token), purpose, userId, expiresAt });
  return { path: `/app/${page}/${token}`, expiresAt };
}

export function linkExpired(): Refusal {
  return new Refusal('link_expired', 'This link has expired or has been used. Ask for a new one.');
}

/** Uses a link up, along with any others for the same person. */
export async function spendLink(tx: Transaction, { hash, userId }: LinkRow): Promise<void> {
  if (!(await takeLinks(tx, userId)).includes(hash)) throw linkExpired();
}

/** True for an address that leads to whichever machine opens it. */
export function isLocalOnly(address: string): boolean {
  return /^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/.test(new URL(address).hostname);
}
