import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import { Breakthroughs } from './breakthroughs';
import { OrganisationHours } from './organisationHours';
import { OwnHours } from './ownHours';
import { Rota } from './rota';
import { Timekeeper } from './timekeeper';

/** Working hours: who is on duty, and what may reach those who are not. */
export interface Hours {
  turned: Timekeeper['turned'];
  changed: Timekeeper['changed'];
  /** Signals any turn that is due for these people now, ahead of its job. */
  catchUp(tx: Transaction, userIds: string[]): Promise<unknown>;
  rota: Rota;
  own: OwnHours;
  usual: OrganisationHours;
  breakthroughs: Breakthroughs;
}

export function createHours(platform: Platform, accounts: Accounts): Hours {
  const rota = new Rota(platform.clock, accounts);
  const timekeeper = new Timekeeper(platform, accounts, rota);
  return {
    turned: timekeeper.turned,
    changed: timekeeper.changed,
    catchUp: (tx, userIds) => timekeeper.change(tx, userIds),
    rota,
    own: new OwnHours(platform, accounts, timekeeper),
    usual: new OrganisationHours(platform, accounts, timekeeper),
    breakthroughs: new Breakthroughs(platform, accounts, rota),
  };
}
