import { among } from '../../../platform/database/bulk';
import type { Handle, Transaction } from '../../../platform/database/database';

/** False when the number is in use anywhere on the server. Of two transactions that race for it, one gets it. */
export async function claimNumber({ sql }: Transaction, orgId: string, number: string): Promise<boolean> {
  const claimed = await sql
    .insertInto('businessNumbers')
    .values({ number, orgId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('number')
    .executeTakeFirst();
  return Boolean(claimed);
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
