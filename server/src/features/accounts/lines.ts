import { callerNumberOf } from '@bpc/protocol';
import type { Handle } from '../../platform/database/database';
import { numberUses } from './store/numbers';
import { requireOrganisation } from './store/organisations';
import { requireUser } from './store/users';

export interface Line {
  orgId: string;
  /** Null for a main number that nobody answers. */
  userId: string | null;
  kind: 'own' | 'main';
}

/** Where calls, texts and faxes to a number in E.164 go. Undefined unless it is a business number on this server. */
export async function whoAnswers(db: Handle, number: string): Promise<Line | undefined> {
  const [use] = await numberUses(db, [number]);
  return use && { orgId: use.orgId, userId: use.holderId ?? use.mainNumberUserId, kind: use.holderId ? 'own' : 'main' };
}

/** The number that a person calls, texts and faxes from. Null when neither they nor the organisation has one. */
export async function callsFrom(db: Handle, userId: string): Promise<string | null> {
  const user = await requireUser(db, userId);
  return callerNumberOf(user, await requireOrganisation(db, user.orgId));
}

/** The colleagues whose own numbers are among these. */
export async function holdersOf(
  db: Handle,
  orgId: string,
  numbers: string[],
): Promise<{ number: string; userId: string; name: string }[]> {
  return (await numberUses(db, numbers)).flatMap(({ number, holderId, holderName, ...use }) =>
    use.orgId === orgId && holderId ? { number, userId: holderId, name: holderName ?? '' } : [],
  );
}
