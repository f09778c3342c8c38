import { Refusal } from '@bpc/protocol';
import { type Clock, day, hour, timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import { hashSecret, newSecret } from '../../platform/secrets';
import { insertLink, takeLinks } from './store/links';
import type { LinkRow } from './tables';

/**
 * A link that `replaces` ends the person's earlier ones. Set-up links do not, so that a restart spoils no open form,
 * nor do those for a forgotten password, which any stranger can ask for.
 */
const kinds = {
  setup: { purpose: 'setup', page: 'setup', lifeMs: 7 * day, replaces: false },
  invite: { purpose: 'invite', page: 'invite', lifeMs: 7 * day, replaces: true },
  reset: { purpose: 'reset', page: 'invite', lifeMs: day, replaces: true },
  forgotten: { purpose: 'reset', page: 'invite', lifeMs: hour, replaces: false },
} as const;

export interface IssuedLink {
  /** To be put after the server's address. */
  path: string;
  hash: string;
  expiresAt: string;
}

export async function issueLink(
  tx: Transaction,
  clock: Clock,
  kind: keyof typeof kinds,
  userId: string | null,
): Promise<IssuedLink> {
  const { purpose, page, lifeMs, replaces } = kinds[kind];
  const token = newSecret();
  const expiresAt = timestamp(clock, lifeMs);
  const hash = hashSecret(token);
  if (replaces) await takeLinks(tx, userId);
  await insertLink(tx, { hash, purpose, userId, expiresAt });
  return { path: `/app/${page}/${token}`, hash, expiresAt };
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
