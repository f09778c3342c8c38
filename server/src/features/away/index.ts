import { routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import type { Calls } from '../calls';
import type { Hours } from '../hours';
import type { Messaging } from '../messaging';
import type { Notifications } from '../notifications';
import { Away } from './away';
import { callSource } from './callSource';
import { messageSource } from './messageSource';
import { followReturns } from './returns';
import { deleteAbsence } from './store';

export type { Away };

interface Needs {
  accounts: Accounts;
  hours: Hours;
  messaging: Messaging;
  calls: Calls;
  notifications: Notifications;
}

export function createAway(platform: Platform, features: Needs): Away {
  const { accounts, messaging, calls } = features;
  const away = new Away(platform);
  away.add(messageSource(accounts, messaging));
  away.add(callSource(calls));
  followReturns(platform, features, away);
  accounts.people.removed.listen((tx, { userId }) => deleteAbsence(tx, userId));
  return away;
}

export function serveAway(away: Away, api: Api): void {
  api.on(routes.getAway, ({ caller }) => away.summary(caller.userId));
  api.on(routes.dismissAway, ({ caller, body }) => away.dismiss(caller.userId, body.until));
}
