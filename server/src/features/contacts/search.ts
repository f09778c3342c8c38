import { type ContactPage, type ContactQuery, limits } from '@bpc/protocol';
import { searchedDigits } from '@bpc/protocol/numbers';
import type { Handle } from '../../platform/database/database';
import type { Accounts } from '../accounts';
import { endingTerm, toContact, wordsOf } from './rows';
import { type Hit, hitsByDigits, hitsByName, hitsByWords, rowsAfter, type Scope } from './searchStore';
import { findRows } from './store';
import type { ContactRow } from './tables';
import { shownProviders } from './visibility';

const maxWords = 8;
const inOrder = (a: Hit, b: Hit): number => (a.sortKey < b.sortKey ? -1 : 1);

function toPage(rows: ContactRow[], limit: number, partial: boolean): ContactPage {
  const more = rows.length > limit;
  const next = (more && rows[limit - 1]?.sortKey) || null;
  return { items: rows.slice(0, limit).map(toContact), more, next, partial };
}

/** Lists and searches contacts, in order of name. */
export class ContactSearch {
  constructor(private readonly accounts: Accounts) {}

  async page(db: Handle, orgId: string, { q = '', source, after = '', limit }: ContactQuery): Promise<ContactPage> {
    const organisation = await this.accounts.organisations.find(db, orgId);
    const scope: Scope = { orgId, providers: source === 'work' ? ['work'] : shownProviders(organisation) };
    if (!q.trim()) return toPage(await rowsAfter(db, scope, after, limit + 1), limit, false);

    const groups = await this.gather(db, scope, q, organisation.country);
    const hits = [...new Map(groups.flat().map((hit) => [hit.id, hit])).values()];
    const wanted = hits.filter(({ sortKey }) => sortKey > after).sort(inOrder);
    const ids = wanted.slice(0, limit + 1).map(({ id }) => id);
    const partial = groups.some(({ length }) => length === limits.contactHits);
    return toPage((await findRows(db, orgId, ids)).sort(inOrder), limit, partial);
  }

  /** Each way of matching stops at a limit, so that one letter costs no more than a whole name. */
  private async gather(db: Handle, scope: Scope, text: string, country: string): Promise<Hit[][]> {
    const limit = limits.contactHits;
    const groups: Hit[][] = [];
    const digits = searchedDigits(text, country);
    for (const start of digits?.starts ?? []) groups.push(await hitsByDigits(db, scope, start, limit));
    if (digits?.end) groups.push(await hitsByWords(db, scope, [endingTerm(digits.end)], limit));

    const words = wordsOf(text).slice(0, maxWords);
    // One run of digits may begin a name, as in "3M". Several are a number.
    if (words.length === 0 || (digits && !/^\s*\p{Nd}+\s*$/u.test(text))) return groups;
    const byWords = await hitsByWords(db, scope, words, limit);
    // Otherwise someone called just "Ann" could be lost among thousands of Annas.
    const byName = byWords.length === limit ? await hitsByName(db, scope, words.join(' '), limit) : [];
    return [...groups, byWords, byName];
  }
}
