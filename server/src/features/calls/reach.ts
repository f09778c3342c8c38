import { isLiveCall } from '@bpc/protocol';
import type { Handle, Transaction } from '../../platform/database/database';
import type { Contacts } from '../contacts';
import type { Hours } from '../hours';
import type { Call, Leg } from './tables';

/** Either the colleague rings, or the call goes past them: to their cover, if there is one. */
export type Way = { rings: true; through: Leg['through'] } | { rings: false; coverId?: string };

export interface Approach {
  /** The party that rings them. */
  from: Leg;
  /** The party that the call is about. It is another for a transfer. */
  about: Leg;
  anyway?: boolean;
}

/** Decides where a call to a colleague goes, by their working hours. */
export class Reach {
  constructor(private readonly features: { hours: Hours; contacts: Contacts }) {}

  async wayTo(tx: Transaction, call: Call, userId: string, { from, about, anyway }: Approach): Promise<Way> {
    const { rota, breakthroughs } = this.features.hours;
    const duty = await rota.ofOne(tx, userId);
    if (duty.onDuty) return { rings: true, through: null };
    if (anyway && from.userId && (await breakthroughs.spend(tx, from.userId, [userId])).length > 0) {
      return { rings: true, through: 'urgent' };
    }
    const { people, contacts } = duty.alwaysThrough;
    const isWelcome = [from, about].some((leg) => leg.userId !== null && people.includes(leg.userId));
    if (isWelcome || (await this.isAmong(tx, call.orgId, about, contacts))) return { rings: true, through: 'always' };

    const coverId = (await rota.covers(tx, new Map([[userId, duty]]))).get(userId);
    const isInCall = call.legs.some((leg) => leg.userId === coverId && isLiveCall(leg));
    return { rings: false, coverId: isInCall ? undefined : coverId };
  }

  private async isAmong(db: Handle, orgId: string, party: Leg, contactIds: string[]): Promise<boolean> {
    const { userId, remoteKind, remoteNumber } = party;
    if (userId || !remoteNumber) return false;
    return this.features.contacts.lookup.isAmong(db, orgId, { kind: remoteKind, number: remoteNumber }, contactIds);
  }
}
