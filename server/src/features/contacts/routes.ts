import { routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import type { Platform } from '../../platform/platform';
import type { Contacts } from './contacts';

export function serveContacts({ lookup, search, work, spam }: Contacts, { database }: Platform, api: Api): void {
  // A plus that was not escaped in the address arrives as a space.
  api.on(routes.lookUpNumber, ({ caller, query }) => lookup.answer(caller.orgId, query.number.replace(/^ \b/, '+')));

  api.on(routes.listContacts, ({ caller, query }) => search.page(database, caller.orgId, query));
  api.on(routes.getContact, ({ caller, params }) => work.get(database, caller.orgId, params.id));
  api.on(routes.createContact, ({ caller, body }) => work.create(caller.orgId, body));
  api.on(routes.updateContact, ({ caller, params, body }) => work.update(caller.orgId, params.id, body));
  api.on(routes.deleteContact, ({ caller, params }) => work.remove(caller.orgId, params.id));

  api.on(routes.listSpam, ({ caller, query }) => spam.list(caller.orgId, query.before));
  api.on(routes.addSpam, ({ caller, body }) => spam.add(caller, body));
  api.on(routes.removeSpam, ({ caller, params }) => spam.remove(caller, params.number));
}
