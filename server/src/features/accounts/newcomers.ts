import { type NewPerson, Refusal } from '@bpc/protocol';
import { v7 as uuid } from 'uuid';
import type { Transaction } from '../../platform/database/database';
import { claimNumbers, numberUses } from './store/numbers';
import { insertUsers, usersByEmail } from './store/users';
import type { UserRow } from './tables';
import { emailTaken, numberTaken } from './taken';

export type Newcomer = NewPerson & { businessNumber?: string | null };

/** What an account holds before its person has chosen anything. */
export const blankProfile = {
  title: null,
  photoId: null,
  timeZone: null,
  theme: 'system',
  preferences: '{}',
  callerNumber: 'own',
  passwordHash: null,
  invitationFailed: 0,
} as const;

/** Takes numbers for an organisation, or refuses for the first that is in use. */
export async function takeNumbers(tx: Transaction, orgId: string, numbers: string[]): Promise<void> {
  const claimed = new Set(await claimNumbers(tx, orgId, numbers));
  const lost = numbers.find((number) => !claimed.has(number));
  if (!lost) return;
  const [use] = await numberUses(tx, [lost]);
  throw use ? numberTaken(use, orgId) : new Refusal('conflict', `${lost} was in use a moment ago. Try again.`);
}

/** Stores accounts for all of them, or refuses if any email or number is taken. */
export async function createUsers(
  tx: Transaction,
  orgId: string,
  people: Newcomer[],
  createdAt: string,
): Promise<UserRow[]> {
  const users = people.map(({ email, displayName, role, businessNumber = null }): UserRow => {
    return {
      ...blankProfile,
      id: uuid(),
      orgId,
      email,
      displayName,
      role,
      businessNumber,
      account: 'invited',
      rev: 0,
      createdAt,
    };
  });
  await takeNumbers(
    tx,
    orgId,
    users.flatMap(({ businessNumber }) => businessNumber ?? []),
  );
  await insertUsers(tx, users);
  const ids = new Set(users.map(({ id }) => id));
  const holder = (
    await usersByEmail(
      tx,
      users.map(({ email }) => email),
    )
  ).find(({ id }) => !ids.has(id));
  if (holder) throw emailTaken(holder, orgId);
  return users;
}
