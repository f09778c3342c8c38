import { routes } from '@bpc/protocol';
import { membersOnly, ownDataOnly, type Row } from '../table';

// Another organisation's administrator reaches only their own, whatever the request says.
const verdicts = { ...membersOnly, administrator: 'entitled', foreigner: 'harmless' } as const;

export const rows: Row[] = [
  { route: routes.listCountries, verdicts: ownDataOnly },
  {
    route: routes.updateOrganisation,
    input: ({ owner }) => ({ body: { id: owner.orgId, name: 'Renamed', country: 'US', timeZone: 'Europe/Oslo' } }),
    verdicts,
  },
  { route: routes.purchasePlan, input: ({ owner }) => ({ body: { id: owner.orgId, plan: 'premium' } }), verdicts },
  {
    route: routes.allowIntegration,
    input: () => ({ params: { provider: 'tel' }, body: { allowed: false } }),
    verdicts,
  },
  { route: routes.requireAppLock, input: ({ owner }) => ({ body: { id: owner.orgId, required: true } }), verdicts },
  { route: routes.getTwoStepPolicy, verdicts },
  { route: routes.requireTwoStep, input: ({ owner }) => ({ body: { id: owner.orgId, required: false } }), verdicts },
  {
    route: routes.listAudit,
    input: () => ({ query: { before: 'ffffffff-ffff-7fff-bfff-ffffffffffff' } }),
    verdicts,
  },
];
