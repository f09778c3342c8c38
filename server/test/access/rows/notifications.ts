import { routes } from '@bpc/protocol';
import { everyone, ownDataOnly, type Row } from '../table';

export const rows: Row[] = [
  { route: routes.getPushServices, verdicts: ownDataOnly },
  { route: routes.removePushTarget, verdicts: ownDataOnly },
  { event: 'presence:active', payload: () => ({ active: true }), verdicts: ownDataOnly },
  {
    route: routes.switchWebPush,
    input: () => ({ body: { on: false } }),
    verdicts: { ...ownDataOnly, colleague: 'refused', administrator: 'entitled' },
  },
  // These name only the caller's own device, and no kind of push is on here.
  ...[routes.setPushTarget, routes.testPush].map((route): Row => ({
    route,
    input: () => ({ body: { service: 'apns', token: 'ab'.repeat(32) } }),
    verdicts: { ...everyone('entitled'), signedOut: 'refused' },
    ownerIsRefused: true,
  })),
];
