import type { Absence } from '@bpc/protocol';
import type { Handle, Transaction } from '../../platform/database/database';

declare module '../../platform/database/schema' {
  interface Tables {
    /** The span that a person's summary covers. Its items are worked out when asked for, so they cannot go stale. */
    absences: Absence & { userId: string };
  }
}

export function findAbsence({ sql }: Handle, userId: string): Promise<Absence | undefined> {
  return sql.selectFrom('absences').select(['since', 'until']).where('userId', '=', userId).executeTakeFirst();
}

/** Locks and gives the absence that a person has. If they have none, this one becomes theirs. */
export function claimAbsence({ sql }: Transaction, userId: string, absence: Absence): Promise<Absence> {
  return sql
    .insertInto('absences')
    .values({ userId, ...absence })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
    .returning(['since', 'until'])
    .executeTakeFirstOrThrow();
}

export async function saveAbsence({ sql }: Transaction, userId: string, absence: Absence): Promise<void> {
  await sql.updateTable('absences').set(absence).where('userId', '=', userId).execute();
}

/** Takes away the part of an absence that lies before a time. */
export async function trimAbsence({ sql }: Transaction, userId: string, time: string): Promise<void> {
  await sql.deleteFrom('absences').where('userId', '=', userId).where('until', '<=', time).execute();
  await sql
    .updateTable('absences')
    .set({ since: time })
    .where('userId', '=', userId)
    .where('since', '<', time)
    .execute();
}

export async function deleteAbsence({ sql }: Transaction, userId: string): Promise<void> {
  await sql.deleteFrom('absences').where('userId', '=', userId).execute();
}
