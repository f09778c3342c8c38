import { namedCountries, routes } from '@bpc/protocol';
import type { Api } from '../../../platform/http/api';
import type { Platform } from '../../../platform/platform';
import { readAudit } from '../audit';
import type { Organisations } from '../organisations';

export function serveOrganisation(organisations: Organisations, { database }: Platform, api: Api): void {
  let countries: ReturnType<typeof namedCountries> | undefined;
  api.on(routes.updateOrganisation, ({ caller, body }) => organisations.change(caller.orgId, body, caller.userId));
  api.on(routes.listCountries, async () => ({ items: (countries ??= namedCountries('en')), more: false }));
  api.on(routes.purchasePlan, ({ caller, body }) => organisations.purchase(caller, body.plan));
  api.on(routes.allowIntegration, ({ caller, params, body }) =>
    organisations.allowIntegration(caller, params.provider, body.allowed),
  );
  api.on(routes.requireAppLock, ({ caller, body }) => organisations.requireAppLock(caller, body.required));
  api.on(routes.listAudit, ({ caller, query }) => readAudit(database, caller.orgId, query.before));
}
