import { routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import type { Platform } from '../../platform/platform';
import { PushGateways } from '../../platform/push/gateways';
import type { Accounts } from '../accounts';
import type { Calls } from '../calls';
import type { Hours } from '../hours';
import type { Messaging } from '../messaging';
import type { Personal } from '../personal';
import type { PresenceFeature } from '../presence';
import { Audience } from './audience';
import { Badges } from './badges';
import { CallAlerts } from './callAlerts';
import { Clearing } from './clearing';
import { announceMentionEdits } from './mentionEdits';
import { Notices } from './notices';
import { Pusher } from './pusher';
import { Targets } from './targets';

export interface Notifications {
  targets: Targets;
  pusher: Pusher;
  clearing: Clearing;
  badges: Badges;
  notices: Notices;
  callAlerts: CallAlerts;
}

export function createNotifications(
  platform: Platform,
  features: {
    accounts: Accounts;
    hours: Hours;
    messaging: Messaging;
    personal: Personal;
    presence: PresenceFeature;
    calls: Calls;
  },
): Notifications {
  const { accounts, hours, messaging, presence, calls } = features;
  const targets = new Targets(platform, new PushGateways(platform.config, platform.identity, platform.clock), accounts);
  const audience = new Audience(accounts, hours, messaging, presence);
  const badges = new Badges(platform.database, hours);
  badges.add((userIds) => messaging.listing.badges(userIds));
  badges.add((userIds) => calls.history.badges(userIds));
  const notices = new Notices(platform, features, targets, badges);
  announceMentionEdits(platform, messaging);
  return {
    targets,
    pusher: new Pusher(platform, features, audience, targets, badges),
    clearing: new Clearing(platform, messaging, targets, badges),
    badges,
    notices,
    callAlerts: new CallAlerts(platform, calls, notices),
  };
}

export function serveNotifications({ targets, badges }: Notifications, api: Api): void {
  api.on(routes.getPushServices, ({ caller }) => targets.services(caller.orgId));
  api.on(routes.switchWebPush, ({ caller, body }) => targets.switchWebPush(caller, body.on));
  api.on(routes.setPushTarget, ({ caller, body }) => targets.set(caller, body));
  api.on(routes.removePushTarget, ({ caller }) => targets.remove(caller.deviceId));
  api.on(routes.testPush, async ({ caller }) => targets.test(caller, await badges.ofOne(caller.userId)));
}
