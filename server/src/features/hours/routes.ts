import { routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import type { Contacts } from '../contacts';
import { requireMember } from '../messaging';
import type { Hours } from './hours';

export function serveHours(
  { hours, accounts, contacts }: { hours: Hours; accounts: Accounts; contacts: Contacts },
  { database }: Platform,
  api: Api,
): void {
  const { rota, own, usual, breakthroughs } = hours;
  api.on(routes.getHours, async ({ caller }) => (await rota.mine(database, caller.userId)).hours);
  api.on(routes.setHours, async ({ caller, body }) => (await own.set(caller, body)).hours);
  api.on(routes.followUsualHours, async ({ caller }) => (await own.followUsual(caller.userId)).hours);

  api.on(routes.getDuty, ({ caller }) => rota.mine(database, caller.userId));
  api.on(routes.tapDuty, ({ caller, body }) => own.tap(caller.userId, body));
  api.on(routes.updateDuty, ({ caller, body }) => own.update(caller, body));

  api.on(routes.letThrough, async ({ caller: { userId, orgId }, params: { kind, id } }) => {
    if (kind === 'people') await accounts.people.requireColleagues(database, orgId, [id]);
    else if (kind === 'rooms') await requireMember(database, id, userId);
    else await contacts.work.get(database, orgId, id);
    return own.letThrough(userId, kind, id, true);
  });
  api.on(routes.stopLettingThrough, ({ caller, params }) =>
    own.letThrough(caller.userId, params.kind, params.id, false),
  );

  api.on(routes.getUsualHours, ({ caller }) => usual.get(caller.orgId));
  api.on(routes.setUsualHours, ({ caller, body }) => usual.set(caller, body));

  api.on(routes.getAvailability, ({ caller, params, query: { at } }) =>
    rota.availability(database, caller.orgId, params.id, at ? new Date(at) : undefined),
  );
  api.on(routes.getUrgentAllowance, ({ caller, params }) => breakthroughs.allowance(caller, params.id));
}
