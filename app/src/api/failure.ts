import { isTemporary, Refusal } from '@bpc/protocol';

/** The server gave no answer of its own: no network, a time-out, or a proxy's error page. */
export class Unreachable extends Error {
  constructor(cause?: unknown) {
    super('The server could not be reached.', { cause });
  }
}

/** True when trying the same thing later can work. */
export function isPassing(error: unknown): boolean {
  return error instanceof Unreachable || (error instanceof Refusal && isTemporary(error.code));
}

export function isRefusedAs(error: unknown, ...codes: Refusal['code'][]): error is Refusal {
  return error instanceof Refusal && codes.includes(error.code);
}
