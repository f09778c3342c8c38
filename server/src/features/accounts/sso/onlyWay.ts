import { Refusal } from '@bpc/protocol';
import type { Handle } from '../../../platform/database/database';
import { resetByLink } from '../store/passwordResets';
import { providerOf } from './store';

export const ssoOnlyReason = 'Your organisation uses single sign-on only.';

export async function isSsoOnly(db: Handle, orgId: string): Promise<boolean> {
  return Boolean((await providerOf(db, orgId))?.requiredSince);
}

/** Guards whatever sets or uses a password or a passkey. */
export async function refuseIfSsoOnly(db: Handle, orgId: string): Promise<void> {
  if (await isSsoOnly(db, orgId)) throw new Refusal('conflict', ssoOnlyReason);
}

/** Every link gives way to single sign-on but the operator's, which is the way back in when the provider is broken. */
export async function linkGivesWay(db: Handle, orgId: string, linkHash: string): Promise<boolean> {
  return (await isSsoOnly(db, orgId)) && (await resetByLink(db, linkHash))?.madeById !== null;
}
