import { routes } from '@bpc/protocol';
import { membersOnly, ownDataOnly, type Row } from '../table';

// This server may reach no CRM, so nobody gets further than its checks. The CRM tests try these on a connected one.
const refused = { verdicts: { ...membersOnly, administrator: 'entitled' }, ownerIsRefused: true } as const;
const params = { id: 'ffffffff-ffff-7fff-bfff-ffffffffffff' };
const body = { provider: 'carddav', url: 'http://127.0.0.1/book/' };

export const rows: Row[] = [
  { route: routes.listIntegrations, verdicts: ownDataOnly },
  { route: routes.connectCrm, input: () => ({ body }), ...refused },
  { route: routes.reconnectCrm, input: () => ({ params, body }), ...refused },
  { route: routes.syncCrm, input: () => ({ params }), ...refused },
  { route: routes.tryCrm, input: () => ({ params, body: { number: '+12025550143' } }), ...refused },
  { route: routes.disconnectCrm, input: () => ({ params }), ...refused },
];
