import { sql as fragment } from 'kysely';
import { insertRows } from '../../platform/database/bulk';
import type { Transaction } from '../../platform/database/database';
import type { Hit, SearchIndex, Wanted } from './searchIndex';
import { splitPrefixes } from './sqlitePrefixes';
import { findLastPlace, findPlace } from './store';

const endOfTime = '9999';
const entriesPerMerge = 8;
const charactersPerMergedPage = 500;

function toMatch(wanted: Wanted): string {
  const groups = wanted.map((group) => group.map(({ terms, prefix }) => `"${terms.join(' ')}"${prefix ? '*' : ''}`));
  return groups.map((group) => `(${group.join(' OR ')})`).join(' AND ');
}

/** Left to itself, FTS5 saves its merging up, and then holds one commit for 50 ms. This does a little at a time. */
async function mergeSome({ sql }: Transaction, first: number, rows: { terms: string }[]): Promise<void> {
  const turns = Math.floor((first + rows.length) / entriesPerMerge) - Math.floor(first / entriesPerMerge);
  const pagesForText = Math.floor(rows.reduce((sum, { terms }) => sum + terms.length, 0) / charactersPerMergedPage);
  const pages = turns * entriesPerMerge + pagesForText;
  if (pages > 0)
    await fragment`insert into "searchTerms" ("searchTerms", rank) values ('merge', cast(${pages} as integer))`.execute(
      sql,
    );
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
    const rows = entries.map(({ terms }, index) => ({ rowid: first + index, terms: terms.join(' ') }));
    await insertRows(tx, 'searchTerms', rows);
    await mergeSome(tx, first, rows);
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
  async find(db, wanted, { fromN, toN, since = '', until = endOfTime, limit }) {
    const match = toMatch(await Promise.all(wanted.map((group) => splitPrefixes(db, group))));
    const { rows } = await fragment<Hit>`
      select n, "messageId", "conversationId" from "searchTerms" cross join "searchEntries"
      where "searchTerms" match ${match} and n = "searchTerms".rowid
        and "searchTerms".rowid between cast(${fromN} as integer) and cast(${toN} as integer)
        and "createdAt" >= ${since} and "createdAt" < ${until}
      order by "searchTerms".rowid desc limit ${limit}`.execute(db.sql);
    return rows;
  },
};
