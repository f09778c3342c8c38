import { isDiskFull } from '../platform/database/faults';

/** One line: what came of an error, and then the error's own words. A refused connection has only a code. */
export function failure(outcome: string, cause: unknown): Error {
  const { message, code } = cause as NodeJS.ErrnoException;
  const reason = isDiskFull(cause) ? 'the disk is full.' : (message || String(code)).replace(/\s+/g, ' ');
  return new Error(`${outcome}: ${reason}`, { cause });
}
