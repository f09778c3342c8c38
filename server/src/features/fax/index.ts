import { type AwayItem, type Fax, routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import type { Away } from '../away';
import type { FaxLine } from '../carrier';
import type { Contacts } from '../contacts';
import type { Customers } from '../customers';
import type { Lines } from '../lines';
import type { Messaging } from '../messaging';
import type { Notifications } from '../notifications';
import { alertOfFaxes } from './alerts';
import { Documents } from './documents';
import { FaxRecords } from './records';
import { FaxTraffic } from './traffic';

export interface Faxes {
  records: FaxRecords;
  traffic: FaxTraffic;
}

interface Needs {
  accounts: Accounts;
  messaging: Messaging;
  contacts: Contacts;
  lines: Lines;
  faxLine: FaxLine;
  notifications: Notifications;
  away: Away;
  customers: Customers;
}

function toAwayItem(fax: Fax): AwayItem {
  return { type: 'fax', id: `fax:${fax.id}`, section: 'needsYou', at: fax.createdAt, count: 1, fax };
}

export function createFaxes(platform: Platform, features: Needs): Faxes {
  const { accounts, notifications, away, customers } = features;
  const records = new FaxRecords(platform, features);
  const faxes = { records, traffic: new FaxTraffic(platform, features, records, new Documents(platform, features)) };
  alertOfFaxes(platform, features, faxes);
  notifications.badges.add((userIds) => records.badges(userIds));
  away.add(async (db, userId, absence) =>
    (await records.unseenDuring(db, userId, absence)).filter(({ caller }) => caller.label !== 'spam').map(toAwayItem),
  );
  customers.callerCards.addLastContactSource((db, call, numbers) => records.lastContact(db, call, numbers));
  accounts.people.removed.listen(async (tx, { userId, how, heirId }) => {
    if (how === 'deleted') await records.bequeath(tx, userId, heirId);
  });
  return faxes;
}

export function serveFaxes({ records, traffic }: Faxes, api: Api): void {
  api.on(routes.sendFax, ({ caller, body }) => traffic.send(caller, body));
  api.on(routes.retryFax, ({ caller, params }) => traffic.retry(caller.userId, params.id));
  api.on(routes.listFaxes, ({ caller, query }) => records.list(caller.userId, query));
  api.on(routes.summariseFaxes, ({ caller }) => records.summary(caller.userId));
  api.on(routes.getFax, ({ caller, params }) => records.get(caller.userId, params.id));
  api.on(routes.markFaxSeen, ({ caller, params }) => records.markSeen(caller.userId, params.id));
  api.on(routes.deleteFax, ({ caller, params }) => records.remove(caller.userId, params.id));
}
