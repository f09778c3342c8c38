import { builtOnce } from '../../../platform/database/builtOnce';
import { type Handle, locking, type Transaction } from '../../../platform/database/database';
import { notFound } from '../../../platform/refusals';
import type { OrganisationRow } from '../tables';

export async function insertOrganisation({ sql }: Transaction, row: OrganisationRow): Promise<void> {
  await sql.insertInto('organisations').values(row).execute();
}

const findOrganisation = builtOnce(({ sql }, id: string) =>
  sql.selectFrom('organisations').selectAll().where('id', '=', id),
);

export async function requireOrganisation(db: Handle, id: string): Promise<OrganisationRow> {
  const [organisation] = await findOrganisation(db, id);
  if (!organisation) throw notFound('organisation');
  return organisation;
}

export function lockOrganisation(tx: Transaction, id: string): Promise<OrganisationRow> {
  const query = tx.sql.selectFrom('organisations').selectAll().where('id', '=', id);
  return locking(tx, query).executeTakeFirstOrThrow(() => notFound('organisation'));
}

export async function anyOrganisationExists({ sql }: Handle): Promise<boolean> {
  return Boolean(await sql.selectFrom('organisations').select('id').limit(1).executeTakeFirst());
}

export function updateOrganisation(
  { sql }: Transaction,
  id: string,
  changes: Partial<OrganisationRow>,
): Promise<OrganisationRow> {
  return sql.updateTable('organisations').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}
