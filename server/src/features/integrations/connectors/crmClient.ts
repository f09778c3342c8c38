import type { AxiosResponse } from 'axios';
import { hour, minute, second } from '../../../platform/clock';
import { explainFailure, guardedRequest } from '../../../platform/outbound';
import type { Platform } from '../../../platform/platform';
import { CrmFault } from './connector';

export interface Patience {
  /** For each request, with its redirects. */
  limitMs: number;
  maxBytes: number;
  /** How often one request waits out a "too many requests". */
  pauses: number;
}

export const patience = {
  lookup: { limitMs: 4 * second, maxBytes: 2 ** 20, pauses: 0 },
  check: { limitMs: 10 * second, maxBytes: 2 ** 20, pauses: 0 },
  sync: { limitMs: 2 * minute, maxBytes: 2 ** 26, pauses: 3 },
} satisfies Record<string, Patience>;

interface CrmRequest {
  method?: string;
  headers: Record<string, string>;
  data?: string;
  /** Statuses outside 2xx that the connector reads for itself. */
  expected?: number[];
}

export interface CrmAnswer {
  status: number;
  text: string;
  /** Where it came from, after any redirects. */
  url: string;
}

const maxRedirects = 3;
const redirects = [301, 302, 303, 307, 308];

function faultFor(status: number, host: string): CrmFault {
  if (status === 401) return new CrmFault(`${host} did not accept the user name, password or key.`);
  if (status === 403) return new CrmFault(`${host} refused access. Check the password or key, and what it may read.`);
  if (status === 404) return new CrmFault(`${host} has nothing at this address. Check what follows the host.`);
  return new CrmFault(`${host} answered with an error (HTTP ${status}).`);
}

export function readJson({ text, url }: CrmAnswer): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new CrmFault(`The answer from ${new URL(url).host} is ${text ? 'not JSON' : 'empty'}. Check the address.`);
  }
}

/** Makes a connector's requests, and keeps them, with their secrets, to the origin that the administrator gave. */
export class CrmClient {
  private readonly home: URL;

  constructor(
    private readonly platform: Pick<Platform, 'config' | 'clock'>,
    address: string,
    private readonly limits: Patience,
    private readonly stopping: AbortSignal,
  ) {
    this.home = new URL(address);
  }

  get host(): string {
    return this.home.host;
  }

  async send(url: string, request: CrmRequest, pauses = this.limits.pauses): Promise<CrmAnswer> {
    const { answer, from } = await this.timed(this.limits.limitMs, (signal) => this.follow(url, request, signal));
    const { status, data: text } = answer;
    if (status < 300 || request.expected?.includes(status)) return { status, text, url: from };
    if (status !== 429) throw faultFor(status, this.host);
    const pauseMs = this.pauseAsked(String(answer.headers['retry-after']));
    if (pauses === 0 || pauseMs > minute)
      throw new CrmFault(`${this.host} has had too many requests for now.`, pauseMs);
    await this.timed(pauseMs, (signal) => new Promise((resume) => signal.addEventListener('abort', resume)));
    return this.send(url, request, pauses - 1);
  }

  private pauseAsked(header: string): number {
    const ms = /^\d+$/.test(header)
      ? Number(header) * second
      : Date.parse(header) - this.platform.clock.now().getTime();
    return Math.min(hour, Math.max(second, Number.isNaN(ms) ? minute : ms));
  }

  /** The signal fires when the time is up, or the server stops. */
  private async timed<Result>(ms: number, work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    this.stopping.throwIfAborted();
    const limit = new AbortController();
    const abort = (): void => limit.abort();
    const cancel = this.platform.clock.after(ms, abort);
    this.stopping.addEventListener('abort', abort);
    try {
      return await work(limit.signal);
    } finally {
      cancel();
      this.stopping.removeEventListener('abort', abort);
    }
  }

  private async follow(
    url: string,
    { method = 'GET', headers, data }: CrmRequest,
    signal: AbortSignal,
  ): Promise<{ answer: AxiosResponse<string>; from: string }> {
    const request = { method, headers, data, signal, maxContentLength: this.limits.maxBytes };
    for (let hops = 0, from = url; hops <= maxRedirects; hops++) {
      const answer = await guardedRequest(this.platform.config.outboundAllow, from, request).catch((error: unknown) => {
        throw new CrmFault(explainFailure(error, url));
      });
      if (!redirects.includes(answer.status)) return { answer, from };
      from = this.resolve(String(answer.headers.location), from);
    }
    throw new CrmFault(`${this.host} redirects too many times.`);
  }

  /** The only way to use an address that the CRM gave. */
  resolve(given: string, base: string): string {
    const url = URL.canParse(given, base) ? new URL(given, base) : undefined;
    if (url?.origin === this.home.origin && !url.username && !url.password) return url.href;
    const place = url?.host ? `${url.protocol}//${url.host}`.slice(0, 200) : 'another address';
    throw new CrmFault(
      `${this.host} points to ${place}, which was not sent your secret. If you trust it, connect to it.`,
    );
  }
}
