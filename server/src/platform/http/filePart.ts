import type { Readable } from 'node:stream';
import { Refusal } from '@bpc/protocol';
import type {} from '@fastify/multipart';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { minute } from '../clock';

/** Room for the multipart envelope around the largest file. */
const envelopeBytes = 64 * 1024;
const stallMs = 2 * minute;

const broken = (): Refusal => new Refusal('invalid', 'Send one whole file, as the multipart field "file".');

/** Hands `receive` a request's one file as it arrives. The stream fails if it is cut short or passes the limit. */
export async function withFilePart<Result>(
  request: FastifyRequest,
  reply: FastifyReply,
  maxBytes: number,
  receive: (bytes: Readable, name: string) => Promise<Result>,
): Promise<Result> {
  const tooLarge = (): Refusal => new Refusal('too_large', `A file can be at most ${maxBytes / 2 ** 20} MB.`);
  try {
    if (Number(request.headers['content-length']) > maxBytes + envelopeBytes) throw tooLarge();
    request.raw.setTimeout(stallMs, () => request.raw.destroy());
    const part = await request.file({ limits: { fileSize: maxBytes } }).catch(() => undefined);
    if (!part) throw broken();
    const { file, filename } = part;
    // What is then done with the file may take longer than a stall.
    file.once('end', () => request.raw.setTimeout(0));
    // The parser would otherwise end the stream quietly, as if the shortened file were whole.
    file.once('limit', () => file.destroy(tooLarge()));
    return await receive(file, filename ?? '').catch((error: unknown) => {
      throw error instanceof Refusal || 'syscall' in Object(error) || !file.readableAborted ? error : broken();
    });
  } catch (error) {
    // What is left of the body is never read, so the connection cannot be used again.
    void reply.header('connection', 'close');
    throw error;
  }
}
