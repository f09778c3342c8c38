import { sql as fragment } from 'kysely';
import { insertRows } from '../../platform/database/bulk';
import type { Hit, SearchIndex, Wanted } from './searchIndex';
import { findLastPlace, findPlace } from './store';

const endOfTime = '9999';

function toMatch(wanted: Wanted): string {
  const groups = wanted.map((group) => group.map(({ terms, prefix }) => `"${terms.join(' ')}"${prefix ? '*' : ''}`));
  return groups.map((group) => `(${group.join(' OR ')})`).join(' AND ');
}

export const sqliteIndex: SearchIndex = {
  async add(tx, entries) {
    const first = (await findLastPlace(tx)) + 1;
    await insertRows(
      tx,
      'searchEntries',
      entries.map(({ messageId, conversationId, createdAt }, index) => ({
        n: first + index,
        messageId,
        conversationId,
        createdAt,
      })),
    );
    await insertRows(
      tx,
      'searchTerms',
      entries.map(({ terms }, index) => ({ rowid: first + index, terms: terms.join(' ') })),
    );
  },

  async replace(tx, { messageId, terms }) {
    const rowid = await findPlace(tx, messageId);
    if (rowid === undefined) return;
    await tx.sql
      .deleteFrom('searchTerms')
      .where('rowid', '=', fragment<number>`cast(${rowid} as integer)`)
      .execute();
    if (terms.length > 0) await insertRows(tx, 'searchTerms', [{ rowid, terms: terms.join(' ') }]);
  },

  // Ordering by FTS5's own rowid lets it stop at a full page. It takes bounds only as integers, which JavaScript lacks.
  async find({ sql }, wanted, { fromN, toN, since = '', until = endOfTime, limit }) {
    const { rows } = await fragment<Hit>`
      select n, "messageId", "conversationId" from "searchTerms" cross join "searchEntries"
      where "searchTerms" match ${toMatch(wanted)} and n = "searchTerms".rowid
        and "searchTerms".rowid between cast(${fromN} as integer) and cast(${toN} as integer)
        and "createdAt" >= ${since} and "createdAt" < ${until}
      order by "searchTerms".rowid desc limit ${limit}`.execute(sql);
    return rows;
  },
};
