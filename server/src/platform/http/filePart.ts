import { finished } from 'node:stream/promises';
import { Refusal } from '@bpc/protocol';
import type {} from '@fastify/multipart';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { minute } from '../clock';

/** Room for the multipart envelope around the largest file. */
const envelopeBytes = 64 * 1024;
const stallMs = 2 * minute;

const broken = (): Refusal => new Refusal('invalid', 'Send one whole file, as the multipart field "file".');

export interface FilePart {
  bytes: AsyncIterable<Buffer>;
  name: string;
  /** No more than this can arrive. */
  mostBytes: number;
}

/** Hands `receive` a request's one file as it arrives. The stream fails if it is cut short or passes the limit. */
export async function withFilePart<Result>(
  request: FastifyRequest,
  reply: FastifyReply,
  maxBytes: number,
  receive: (part: FilePart) => Promise<Result>,
): Promise<Result> {
  const tooLarge = (): Refusal => new Refusal('too_large', `A file can be at most ${maxBytes / 2 ** 20} MB.`);
  try {
    const declaredBytes = Number(request.headers['content-length']);
    if (declaredBytes > maxBytes + envelopeBytes) throw tooLarge();
    request.raw.setTimeout(stallMs, () => request.raw.destroy());
    const part = await request.file({ limits: { fileSize: maxBytes } }).catch(() => undefined);
    if (!part) throw broken();
    const { file, filename } = part;
    // What is then done with the file may take longer than a stall.
    file.once('end', () => request.raw.setTimeout(0));
    // The parser would otherwise end the stream quietly, as if the shortened file were whole.
    file.once('limit', () => file.destroy(tooLarge()));
    // Reading finds a failure, also one that came before it began.
    file.on('error', () => {});
    const bytes = file.iterator({ destroyOnReturn: false });
    const mostBytes = Math.min(declaredBytes || Infinity, maxBytes);
    return await receive({ bytes, name: filename ?? '', mostBytes }).catch(async (error: unknown) => {
      // A device that is cut off while it sends sees a lost connection, not the reason, and would try for ever.
      if (error instanceof Refusal && error.code !== 'rate_limited') await finished(file.resume()).catch(() => {});
      throw error instanceof Refusal || 'syscall' in Object(error) || !file.readableAborted ? error : broken();
    });
  } catch (error) {
    // What is left of the body may be unread, so the connection cannot be used again.
    void reply.header('connection', 'close');
    throw error;
  }
}
