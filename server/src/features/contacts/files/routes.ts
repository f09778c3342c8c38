import { buffer } from 'node:stream/consumers';
import { limits, routes } from '@bpc/protocol';
import type { Api } from '../../../platform/http/api';
import { withFilePart } from '../../../platform/http/filePart';
import { sendBytes } from '../../../platform/http/sendBytes';
import type { Platform } from '../../../platform/platform';
import { Turns } from '../../../platform/turns';
import type { Contacts } from '../contacts';

export function serveContactFiles({ importer, exporter }: Contacts, platform: Platform, api: Api): void {
  const files = platform.rateLimit({ name: 'contact files', uses: 60, seconds: 60 });
  const turns = new Turns();

  api.on(routes.importContacts, async ({ caller, query, request, reply }) => {
    await files.use(caller.userId);
    // So that each person has one file in memory at most.
    return turns.take(caller.userId, async () =>
      importer.run(
        caller,
        await withFilePart(request, reply, limits.contactFileBytes, ({ bytes }) => buffer(bytes)),
        query,
      ),
    );
  });
  api.on(routes.exportContacts, async ({ caller, body }) => {
    await files.use(caller.userId);
    return exporter.link(caller, body.format);
  });
  api.on(routes.downloadContacts, async ({ query, request, reply }) =>
    sendBytes(request, reply, await exporter.open(query.ticket), 'download'),
  );
}
