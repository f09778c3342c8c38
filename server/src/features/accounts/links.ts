import { Refusal } from '@bpc/protocol';
import { type Clock, day, hour, timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import { hashSecret, newSecret } from '../../platform/secrets';
import { deleteLinksOf, insertLinks, takeLinks } from './store/links';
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

type LinkKind = keyof typeof kinds;

/** One link for each person, in the same order. */
export async function issueLinks(
  tx: Transaction,
  clock: Clock,
  kind: LinkKind,
  userIds: (string | null)[],
): Promise<IssuedLink[]> {
  const { purpose, page, lifeMs, replaces } = kinds[kind];
  const expiresAt = timestamp(clock, lifeMs);
  const made = userIds.map((userId) => {
    const token = newSecret();
    return { userId, path: `/app/${page}/${token}`, hash: hashSecret(token) };
  });
  if (replaces)
    await deleteLinksOf(
      tx,
      userIds.flatMap((id) => id ?? []),
    );
  await insertLinks(
    tx,
    made.map(({ hash, userId }) => ({ hash, purpose, userId, expiresAt })),
  );
  return made.map(({ path, hash }) => ({ path, hash, expiresAt }));
}

export async function issueLink(
  tx: Transaction,
  clock: Clock,
  kind: LinkKind,
  userId: string | null,
): Promise<IssuedLink> {
  return (await issueLinks(tx, clock, kind, [userId]))[0] as IssuedLink;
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
