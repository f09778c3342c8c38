import { Refusal } from '@bpc/protocol';
import type { NumberUse } from './store/numbers';
import type { UserRow } from './tables';

// These say more only to the organisation that holds the email or the number.

export function emailTaken(holder: UserRow, orgId: string): Refusal {
  const advice = holder.orgId === orgId && holder.account === 'deactivated' ? ' Reactivate it instead.' : '';
  return new Refusal('conflict', `${holder.email} already has an account.${advice}`);
}

export function numberTaken({ number, ...use }: NumberUse, orgId: string): Refusal {
  if (use.orgId !== orgId) return new Refusal('conflict', `${number} is already in use.`);
  return new Refusal(
    'conflict',
    `${number} is already in use ${use.holderName ? `by ${use.holderName}` : 'as the main number'}.`,
  );
}
