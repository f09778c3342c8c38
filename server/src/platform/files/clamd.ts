// clamd's INSTREAM command, as clamd(8) describes it.
import { connect, type NetConnectOpts } from 'node:net';
import { pipeline } from 'node:stream/promises';

export type ScanOutcome =
  | { found: 'nothing' }
  | { found: 'virus'; signature: string }
  /** The file is past one of clamd's limits, so it was not scanned whole. */
  | { found: 'limit'; limit: string };

type Chunks = AsyncIterable<Buffer> | Iterable<Buffer>;

const tooLong: ScanOutcome = { found: 'limit', limit: 'StreamMaxLength' };

/** Each chunk follows its length, and a length of zero ends them. */
async function* framed(chunks: Chunks): AsyncGenerator<Buffer> {
  yield Buffer.from('zINSTREAM\0');
  for await (const chunk of chunks) {
    const length = Buffer.alloc(4);
    length.writeUInt32BE(chunk.length);
    yield Buffer.concat([length, chunk]);
  }
  yield Buffer.alloc(4);
}

function outcomeOf(reply: string): ScanOutcome {
  if (reply === 'stream: OK') return { found: 'nothing' };
  if (reply.startsWith('INSTREAM size limit exceeded')) return tooLong;
  const [, signature] = /^stream: (.+) FOUND$/.exec(reply) ?? [];
  if (!signature) throw new Error(`clamd answered: ${reply.slice(0, 200)}`);
  const [, limit] = /^Heuristics\.Limits\.Exceeded\.?(.*)/.exec(signature) ?? [];
  return limit === undefined ? { found: 'virus', signature } : { found: 'limit', limit };
}

async function ask(address: NetConnectOpts, chunks: Chunks, withinMs: number): Promise<ScanOutcome> {
  const socket = connect(address).setEncoding('latin1');
  const timer = setTimeout(() => socket.destroy(new Error('ETIMEDOUT')), withinMs);
  const replied = new Promise<string>((resolve, reject) => {
    let heard = '';
    // Past its size limit clamd answers early and hangs up, so this listens while it sends.
    socket.on('data', (text: string) => {
      heard += text;
      if (heard.includes('\0') || heard.length > 1000) resolve(heard.split('\0')[0] ?? '');
    });
    socket.on('error', reject).on('close', () => reject(new Error('clamd hung up without an answer.')));
    pipeline(framed(chunks), socket, { end: false }).catch(reject);
  });
  try {
    return outcomeOf(await replied);
  } finally {
    clearTimeout(timer);
    socket.destroy();
  }
}

/** Throws unless clamd gives a verdict in time. */
export function scanWithClamd(address: NetConnectOpts, chunks: Chunks, withinMs: number): Promise<ScanOutcome> {
  return ask(address, chunks, withinMs).catch(async (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE' && error.code !== 'ECONNRESET') throw error;
    // A failed write loses that early answer. A clamd that is still well has hung up for the size.
    await ask(address, [], withinMs);
    return tooLong;
  });
}
