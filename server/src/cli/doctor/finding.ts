import { second } from '../../platform/clock';
import type { Config } from '../../platform/config';

export interface Verdict {
  status: 'ok' | 'off' | 'warning' | 'broken';
  /** What was found and, unless all is well, what to do. It holds no secret. */
  message: string;
}

export interface Finding extends Verdict {
  part: string;
}

/** Looks at one part and changes nothing. What it throws counts as broken. */
export type Check = (config: Config) => Verdict | Promise<Verdict>;

export const ok = (message: string): Verdict => ({ status: 'ok', message });
export const off = (message: string): Verdict => ({ status: 'off', message });
export const warning = (message: string): Verdict => ({ status: 'warning', message });
export const broken = (message: string): Verdict => ({ status: 'broken', message });

export const patienceMs = 8 * second;

/** Not every client can be told to give up, so this stops waiting for it. */
export function inTime<Outcome>(work: Promise<Outcome>): Promise<Outcome> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('ETIMEDOUT')), patienceMs);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** A client that was given up on may hold its socket for minutes. */
export function exitDespiteSockets(): void {
  setTimeout(() => process.exit(), second).unref();
}

const reasons: [sign: RegExp, reason: string][] = [
  [/ENOTFOUND|EAI_AGAIN/, 'its name was not found'],
  [/ECONNREFUSED/, 'it refused the connection'],
  [/E(HOST|NET)UNREACH/, 'there is no route to it'],
  [/timed? ?out|never received/i, 'it did not answer in time'],
  [/certificate/i, 'its certificate is not trusted, has expired or is for another name'],
  [/EPROTO|ERR_SSL|SSL routines|support SSL/, 'it does not speak TLS on that port'],
];

/** Why a connection failed, as a clause. A client's own words are left out, since they can quote its address whole. */
export function reasonOf(error: unknown): string {
  const { code, message, cause } = error as NodeJS.ErrnoException;
  const known = reasons.find(([sign]) => sign.test(`${code} ${message}`));
  return known?.[1] ?? (cause ? reasonOf(cause) : 'it did not answer as expected');
}

export function runChecks(checks: Record<string, Check>, config: Config): Promise<Finding[]> {
  return Promise.all(
    Object.entries(checks).map(async ([part, check]) => {
      try {
        return { part, ...(await check(config)) };
      } catch (error) {
        return { part, ...broken((error as Error).message) };
      }
    }),
  );
}
