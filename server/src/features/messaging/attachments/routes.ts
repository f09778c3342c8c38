import { limits, Refusal, routes } from '@bpc/protocol';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import { minute } from '../../../platform/clock';
import type { Api } from '../../../platform/http/api';
import { sendBytes } from '../../../platform/http/sendBytes';
import type { Messaging } from '../messaging';
import { tooLarge } from './uploads';

/** Room for the multipart envelope around the largest file. */
const envelopeBytes = 64 * 1024;
const stallMs = 2 * minute;

const broken = (): Refusal => new Refusal('invalid', 'Send one whole file, as the multipart field "file".');

async function readFilePart(request: FastifyRequest): Promise<{ name: string; bytes: Readable }> {
  if (Number(request.headers['content-length']) > limits.fileBytes + envelopeBytes) throw tooLarge();
  request.raw.setTimeout(stallMs, () => request.raw.destroy());
  const part = await request.file().catch(() => undefined);
  if (!part) throw broken();
  // The parser would otherwise end the stream quietly, as if the shortened file were whole.
  part.file.once('limit', () => part.file.destroy(tooLarge()));
  return { name: part.filename ?? '', bytes: part.file };
}

export function serveAttachments({ uploads, downloads }: Messaging, api: Api): void {
  void api.fastify.register(multipart, { limits: { fileSize: limits.fileBytes, files: 1, fields: 10 } });

  api.on(routes.uploadAttachment, async ({ caller, query, request, reply }) => {
    try {
      const { name, bytes } = await readFilePart(request);
      return await uploads.receive(caller.userId, query.name ?? name, bytes).catch((error: unknown) => {
        throw error instanceof Refusal || 'syscall' in Object(error) || !bytes.readableAborted ? error : broken();
      });
    } catch (error) {
      // What is left of the body is never read, so the connection cannot be used again.
      void reply.header('connection', 'close');
      throw error;
    }
  });
  api.on(routes.downloadAttachment, async ({ caller, params, request, reply }) =>
    sendBytes(request, reply, await downloads.open(caller.userId, params.id), false),
  );
  api.on(routes.linkAttachment, ({ caller, params }) => downloads.link(caller, params.id));
  api.on(routes.openLink, async ({ query, request, reply }) =>
    sendBytes(
      request,
      reply,
      await downloads.openLink(query.ticket, query.as === 'thumbnail'),
      query.as === 'download',
    ),
  );
  api.on(routes.listFiles, ({ caller, params, query }) => downloads.list(caller.userId, params.id, query.before));
}
