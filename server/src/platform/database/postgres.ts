import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Log } from '../log';

export function postgresDialect(connectionString: string, log: Log): Dialect {
  // Counts are 64-bit, which the driver would return as text.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  // A restore knows by the name that a server is connected.
  const pool = new pg.Pool({
    connectionString,
    application_name: 'business-phone-chat',
    max: 10,
    connectionTimeoutMillis: 10_000,
  });
  // Unheard, an error on an idle or busy connection would end the process. The pool replaces the connection.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'a database connection was lost')));
  return new PostgresDialect({ pool });
}
