import { destination, type Logger, pino } from 'pino';

export type Log = Logger;

/** Logs go to standard error, which leaves standard output to commands' results. */
export function createLog(level: string): Log {
  // Database errors carry the refused row in other fields, and that row may hold message text.
  const err = ({ name, message, stack, code }: NodeJS.ErrnoException): object => ({ name, message, stack, code });
  return pino({ level, serializers: { err } }, destination(2));
}
