import { sql as fragment } from 'kysely';
import { insertRows } from '../../platform/database/bulk';
import type { SearchIndex, Wanted } from './searchIndex';

// Written as literals, so that PostgreSQL's own parser and dictionaries play no part.
const toVector = (terms: string[]): string => terms.map((term, index) => `'${term}':${index + 1}`).join(' ');

function toQuery(wanted: Wanted): string {
  const groups = wanted.map((group) =>
    group.map(({ terms, prefix }) => `'${terms.join("' <-> '")}'${prefix ? ':*' : ''}`),
  );
  return groups.map((group) => `(${group.join(' | ')})`).join(' & ');
}

export const postgresIndex: SearchIndex = {
  add: (tx, entries) =>
    insertRows(
      tx,
      'searchEntries',
      entries.map((entry) => ({ ...entry, terms: toVector(entry.terms) })),
    ),

  async replace({ sql }, { messageId, terms }) {
    await sql
      .updateTable('searchEntries')
      .set({ terms: toVector(terms) })
      .where('messageId', '=', messageId)
      .execute();
  },

  find({ sql }, wanted, { fromN, toN, since, until, limit }) {
    return sql
      .selectFrom('searchEntries')
      .select(['n', 'messageId', 'conversationId'])
      .where(fragment<boolean>`terms @@ ${toQuery(wanted)}::tsquery`)
      .where('n', '>=', fromN)
      .where('n', '<=', toN)
      .$if(Boolean(since), (query) => query.where('createdAt', '>=', since ?? ''))
      .$if(Boolean(until), (query) => query.where('createdAt', '<', until ?? ''))
      .orderBy('n', 'desc')
      .limit(limit)
      .execute();
  },
};
