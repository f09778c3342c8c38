import type { Handle, Transaction } from '../../../platform/database/database';

interface TicketRow {
  hash: string;
  purpose: string;
  /** JSON. */
  contents: string;
  expiresAt: string;
}

declare module '../../../platform/database/schema' {
  interface Tables {
    signInTickets: TicketRow;
  }
}

/** Also clears away the tickets that expired unused. */
export async function insertTicket({ sql }: Transaction, row: TicketRow, now: string): Promise<void> {
  await sql.deleteFrom('signInTickets').where('expiresAt', '<=', now).execute();
  await sql.insertInto('signInTickets').values(row).execute();
}

export function takeTicket(
  { sql }: Handle,
  hash: string,
  purpose: string,
  now: string,
): Promise<TicketRow | undefined> {
  return sql
    .deleteFrom('signInTickets')
    .where('hash', '=', hash)
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
}
