import { Refusal, type TwoStepPolicy } from '@bpc/protocol';
import type { Caller } from '../../../platform/caller';
import type { Handle } from '../../../platform/database/database';
import type { Platform } from '../../../platform/platform';
import type { Organisations } from '../organisations';
import { isSsoOnly } from '../sso/onlyWay';
import { lockOrganisation, requireOrganisation } from '../store/organisations';
import { requireUser } from '../store/users';
import { factorOf, idsWithPasswordAlone } from './store';

export async function isFactorRequired(db: Handle, orgId: string): Promise<boolean> {
  return Boolean((await requireOrganisation(db, orgId)).secondFactorRequired);
}

/** True for someone who can sign in by password, and is asked for no code after it. */
export async function lacksAuthenticator(db: Handle, userId: string): Promise<boolean> {
  const { passwordHash, orgId } = await requireUser(db, userId);
  return passwordHash !== null && !(await isSsoOnly(db, orgId)) && !(await factorOf(db, userId));
}

/** Whether an organisation lets a password alone open a session. */
export class FactorPolicy {
  constructor(
    private readonly platform: Platform,
    private readonly organisations: Organisations,
  ) {}

  async describe({ orgId, userId }: Caller): Promise<TwoStepPolicy> {
    const { database } = this.platform;
    return {
      required: await isFactorRequired(database, orgId),
      mayRequire: !(await lacksAuthenticator(database, userId)),
      lackingIds: (await isSsoOnly(database, orgId)) ? [] : await idsWithPasswordAlone(database, orgId),
    };
  }

  async setRequired(caller: Caller, required: boolean): Promise<TwoStepPolicy> {
    const { orgId, userId } = caller;
    await this.platform.database.write(async (tx) => {
      const before = await lockOrganisation(tx, orgId);
      const secondFactorRequired = Number(required);
      if (before.secondFactorRequired === secondFactorRequired) return;
      if (required && (await lacksAuthenticator(tx, userId))) {
        throw new Refusal('conflict', 'Set up your own authenticator app first, so that you cannot lock yourself out.');
      }
      const action = required ? 'twoStep.required' : 'twoStep.optional';
      await this.organisations.save(tx, before, { secondFactorRequired }, userId, [{ action }]);
    });
    return this.describe(caller);
  }
}
