import { routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import type { Accounts } from '../accounts';
import type { Away } from '../away';
import type { TextCarrier } from '../carrier';
import type { Contacts } from '../contacts';
import type { Customers } from '../customers';
import type { Hours } from '../hours';
import type { Lines } from '../lines';
import type { Messaging } from '../messaging';
import type { Notifications } from '../notifications';
import { alertOnArrival, listWhileAway, showInRooms, tellCallerCards } from './followers';
import { Inbox } from './inbox';
import { Journal } from './journal';
import { Receiving } from './receiving';
import { Sending } from './sending';
import { giveTexts } from './store';
import { giveThreads } from './threadStore';

export interface Texts {
  changed: Journal['changed'];
  sending: Sending;
  receiving: Receiving;
  inbox: Inbox;
}

interface Needs {
  accounts: Accounts;
  hours: Hours;
  messaging: Messaging;
  contacts: Contacts;
  lines: Lines;
  textCarrier: TextCarrier;
  customers: Customers;
  notifications: Notifications;
  away: Away;
}

export function createTexts(platform: Platform, features: Needs): Texts {
  const journal = new Journal(platform);
  const sending = new Sending(platform, features, journal);
  const inbox = new Inbox(platform, features, journal, sending);
  alertOnArrival(platform, features, { journal, inbox });
  showInRooms(platform, features, { journal, inbox });
  listWhileAway(features.away, inbox);
  tellCallerCards(features.customers);
  features.accounts.people.removed.listen(async (tx, { userId, how, heirId }) => {
    if (how !== 'deleted') return;
    await giveTexts(tx, userId, heirId);
    await giveThreads(tx, userId, heirId);
    if (heirId) journal.announce(tx, channels.user(heirId));
  });
  return { changed: journal.changed, sending, inbox, receiving: new Receiving(platform, features, journal, sending) };
}

export function serveTexts({ sending, inbox }: Texts, api: Api): void {
  api.on(routes.sendText, ({ caller, body }) => sending.send(caller, body));
  api.on(routes.retryText, ({ caller, params }) => sending.retry(caller, params.id));
  api.on(routes.listTexts, ({ caller, query }) => inbox.list(caller.userId, query));
  api.on(routes.listTextThreads, ({ caller, query }) => inbox.threads(caller.userId, query.before));
  api.on(routes.getTextLine, ({ caller, query }) => inbox.line(caller, query.with));
  api.on(routes.summariseTexts, ({ caller }) => inbox.summary(caller.userId));
  api.on(routes.markTextsSeen, ({ caller, body }) => inbox.markSeen(caller.userId, body.with, body.upTo));
}
