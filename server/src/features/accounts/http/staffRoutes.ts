import { buffer } from 'node:stream/consumers';
import { limits, routes } from '@bpc/protocol';
import type { Api } from '../../../platform/http/api';
import { withFilePart } from '../../../platform/http/filePart';
import type { Platform } from '../../../platform/platform';
import type { Accounts } from '../accounts';
import { linkOriginFor } from './origin';

export function serveStaff({ staff, mainNumber, importer }: Accounts, platform: Platform, api: Api): void {
  const imports = platform.rateLimit({ name: 'people-imports', uses: 30, seconds: 60 });
  api.on(routes.updatePerson, ({ caller, params, body }) => staff.update(caller, params.id, body));
  api.on(routes.deactivatePerson, ({ caller, params, body }) => staff.remove(caller, params.id, 'deactivated', body));
  api.on(routes.reactivatePerson, ({ caller, params }) => staff.reactivate(caller, params.id));
  api.on(routes.deletePerson, ({ caller, params, body }) => staff.remove(caller, params.id, 'deleted', body));
  api.on(routes.setMainNumber, ({ caller, body }) => mainNumber.set(caller, body));
  api.on(routes.importPeople, async ({ caller: { orgId, userId }, query, request, reply }) => {
    await imports.use(userId);
    const bytes = await withFilePart(request, reply, limits.importBytes, (part) => buffer(part.bytes));
    if (query.preview) return importer.preview(orgId, bytes);
    return importer.run(orgId, bytes, userId, linkOriginFor(request, platform.config));
  });
}
