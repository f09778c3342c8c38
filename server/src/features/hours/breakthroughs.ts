import { limits, type UrgentAllowance } from '@bpc/protocol';
import type { Caller } from '../../platform/caller';
import { day, timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import type { Rota } from './rota';
import { findUses, takeSlots } from './store';

/** The few times in any 24 hours that one person may interrupt another who is off duty, on whatever channel. */
export class Breakthroughs {
  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
    private readonly rota: Rota,
  ) {}

  async allowance({ userId, orgId }: Caller, recipientId: string): Promise<UrgentAllowance> {
    const { database, clock } = this.platform;
    await this.accounts.people.requireKnown(database, orgId, [recipientId]);
    if (!(await this.rota.ofOne(database, recipientId)).allowUrgent) return { allowed: false, left: 0, renewsAt: null };
    const uses = await findUses(database, userId, recipientId, timestamp(clock, -day));
    const renewsAt = uses[0] ? new Date(Date.parse(uses[0]) + day).toISOString() : null;
    return { allowed: true, left: limits.urgentPerDay - uses.length, renewsAt };
  }

  /** Uses one on each recipient who is off duty and can still be reached, and says who they are. */
  async spend(tx: Transaction, senderId: string, recipientIds: string[]): Promise<string[]> {
    const { clock } = this.platform;
    const duties = [...(await this.rota.of(tx, recipientIds))];
    const wanted = duties.flatMap(([id, { onDuty, allowUrgent }]) => (!onDuty && allowUrgent ? id : [])).sort();
    const waiting = new Set(wanted);
    const usedAt = timestamp(clock);
    for (let slot = 0; slot < limits.urgentPerDay && waiting.size > 0; slot++) {
      const slots = [...waiting].map((recipientId) => ({ senderId, recipientId, slot, usedAt }));
      for (const recipientId of await takeSlots(tx, slots, timestamp(clock, -day))) waiting.delete(recipientId);
    }
    return wanted.filter((id) => !waiting.has(id));
  }
}
