import { among } from '../../../platform/database/bulk';
import type { Handle, Transaction } from '../../../platform/database/database';

/** Returns those that were free on the whole server. Of two transactions that race for a number, one gets it. */
export async function claimNumbers({ sql }: Transaction, orgId: string, numbers: string[]): Promise<string[]> {
  if (numbers.length === 0) return [];
  const claimed = await sql
    .insertInto('businessNumbers')
    .values(numbers.map((number) => ({ number, orgId })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('number')
    .execute();
  return claimed.map(({ number }) => number);
}

export async function releaseNumber({ sql }: Transaction, number: string | null): Promise<void> {
  if (number) await sql.deleteFrom('businessNumbers').where('number', '=', number).execute();
}

export interface NumberUse {
  number: string;
  orgId: string;
  /** Whose own number it is. Null for a main number. */
  holderId: string | null;
  holderName: string | null;
  mainNumberUserId: string | null;
}

export function numberUses(db: Handle, numbers: string[]): Promise<NumberUse[]> {
  return db.sql
    .selectFrom('businessNumbers')
    .innerJoin('organisations', 'organisations.id', 'businessNumbers.orgId')
    .leftJoin('users', 'users.businessNumber', 'businessNumbers.number')
    .select(['number', 'businessNumbers.orgId', 'users.id as holderId', 'displayName as holderName'])
    .select('mainNumberUserId')
    .where(among(db, 'number', numbers))
    .execute();
}
