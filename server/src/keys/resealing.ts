import { sql as fragment } from 'kysely';
import type { Transaction } from '../platform/database/database';
import { deriveKey } from '../platform/identity';
import { sealed, type SealedColumn } from '../platform/sealed';
import { decrypt, encrypt } from '../platform/secrets';

export interface Resealed {
  resealed: number;
  /** Those that the old key could not read either, after a restore without its own. They stay as they are. */
  unreadable: number;
}

async function valuesIn(
  { sql }: Transaction,
  { table, id, column, within }: SealedColumn,
): Promise<{ id: string; value: string }[]> {
  const query = fragment<{ id: string; value: string }>`
    select ${fragment.id(id)} as id, ${fragment.id(column)} as value from ${fragment.id(table)}
    where ${fragment.id(column)} <> '' ${within ? fragment`and kind = ${within.kind}` : fragment``}`;
  return (await query.execute(sql)).rows;
}

/** Encrypts every stored secret under another `SECRET_KEY`. */
export async function reseal(tx: Transaction, oldSecret: string, newSecret: string): Promise<Resealed> {
  const counts = { resealed: 0, unreadable: 0 };
  for (const place of Object.values<SealedColumn>(sealed)) {
    const { purpose, table, column, within } = place;
    const [oldKey, newKey] = [deriveKey(oldSecret, purpose), deriveKey(newSecret, purpose)];
    for (const { id, value } of await valuesIn(tx, place)) {
      const encrypted = within ? ((JSON.parse(value) as Record<string, string>)[within.field] ?? '') : value;
      const text = await decrypt(oldKey, encrypted).catch(() => undefined);
      counts[text === undefined ? 'unreadable' : 'resealed'] += 1;
      if (text === undefined) continue;
      const fresh = value.replace(encrypted, await encrypt(newKey, text));
      await fragment`update ${fragment.id(table)} set ${fragment.id(column)} = ${fresh}
        where ${fragment.id(place.id)} = ${id}`.execute(tx.sql);
    }
  }
  return counts;
}
