import { builtOnce } from '../../../platform/database/builtOnce';
import type { Transaction } from '../../../platform/database/database';
import type { DraftRow } from '../tables';

export const findDrafts = builtOnce(({ sql }, userId: string) =>
  sql.selectFrom('drafts').selectAll().where('userId', '=', userId),
);

export async function putDraft({ sql }: Transaction, row: DraftRow): Promise<void> {
  await sql
    .insertInto('drafts')
    .values(row)
    .onConflict((conflict) => conflict.columns(['userId', 'place']).doUpdateSet(row))
    .execute();
}

export async function deleteDraft({ sql }: Transaction, { userId, place }: DraftRow): Promise<void> {
  await sql.deleteFrom('drafts').where('userId', '=', userId).where('place', '=', place).execute();
}
