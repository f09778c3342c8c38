import { limits, routes } from '@bpc/protocol';
import multipart from '@fastify/multipart';
import type { Api } from '../../../platform/http/api';
import { withFilePart } from '../../../platform/http/filePart';
import { sendBytes } from '../../../platform/http/sendBytes';
import type { Messaging } from '../messaging';

export function serveAttachments({ uploads, downloads }: Messaging, api: Api): void {
  void api.fastify.register(multipart, { limits: { fileSize: limits.fileBytes, files: 1, fields: 10 } });

  api.on(routes.uploadAttachment, ({ caller, query, request, reply }) =>
    withFilePart(request, reply, limits.fileBytes, (part) =>
      uploads.receive(caller.userId, { ...part, name: query.name ?? part.name }),
    ),
  );
  api.on(routes.downloadAttachment, async ({ caller, params, request, reply }) =>
    sendBytes(request, reply, await downloads.open(caller.userId, params.id)),
  );
  api.on(routes.linkAttachment, ({ caller, params }) => downloads.link(caller, params.id));
  api.on(routes.openLink, async ({ query, request, reply }) =>
    sendBytes(
      request,
      reply,
      await downloads.openLink(query.ticket, query.as === 'thumbnail'),
      query.as === 'thumbnail' ? undefined : query.as,
    ),
  );
  api.on(routes.listFiles, ({ caller, params, query }) => downloads.list(caller.userId, params.id, query.before));
}
