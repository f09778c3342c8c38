import { routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import type { Platform } from '../../platform/platform';
import { PushGateways } from '../../platform/push/gateways';
import type { Accounts } from '../accounts';
import type { Messaging } from '../messaging';
import type { Personal } from '../personal';
import type { PresenceFeature } from '../presence';
import { Audience } from './audience';
import { Clearing } from './clearing';
import { announceMentionEdits } from './mentionEdits';
import { Pusher } from './pusher';
import { Targets } from './targets';

export interface Notifications {
  targets: Targets;
  pusher: Pusher;
  clearing: Clearing;
}

export function createNotifications(
  platform: Platform,
  features: { accounts: Accounts; messaging: Messaging; personal: Personal; presence: PresenceFeature },
): Notifications {
  const { accounts, messaging, presence } = features;
  const targets = new Targets(platform, new PushGateways(platform.config, platform.identity, platform.clock), accounts);
  const audience = new Audience(accounts, messaging, presence);
  announceMentionEdits(platform, messaging);
  return {
    targets,
    pusher: new Pusher(platform, features, audience, targets),
    clearing: new Clearing(platform, messaging, targets),
  };
}

export function serveNotifications({ targets }: Notifications, { listing }: Messaging, api: Api): void {
  api.on(routes.getPushServices, ({ caller }) => targets.services(caller.orgId));
  api.on(routes.switchWebPush, ({ caller, body }) => targets.switchWebPush(caller, body.on));
  api.on(routes.setPushTarget, ({ caller, body }) => targets.set(caller, body));
  api.on(routes.removePushTarget, ({ caller }) => targets.remove(caller.deviceId));
  api.on(routes.testPush, async ({ caller }) =>
    targets.test(caller, (await listing.badges([caller.userId])).get(caller.userId) ?? 0),
  );
}
