import {
  isEmptyQuery,
  limits,
  parseQuery,
  resolveQuery,
  type SearchContext,
  type SearchQuery,
  type TypedQuery,
} from '@bpc/protocol';
import { t } from 'i18next';
import { describeFailure } from '@/api/describeFailure';
import { filterKinds, type Filters } from '@/stores/searchStore';

export interface ReadSearch {
  /** What to ask the server. Empty when there is nothing to ask. */
  q: string;
  query?: SearchQuery;
  /** The words to find names by. Empty with any filter, since filters describe messages. */
  name: string;
  hint?: string;
}

const roomForChips = 140;
export const maxTypedLength = limits.searchLength - roomForChips;

const unfinishedFilter = /(?:^|\s)(from|in|has|before|after):$/i;
const hints = { from: 'name', in: 'name', has: 'trait', before: 'day', after: 'day' } as const;

function typedOut(filters: Filters): string[] {
  return filterKinds.flatMap((kind) => {
    const value = filters[kind];
    return value ? `${kind === 'file' || kind === 'link' ? 'has' : kind}:${value}` : [];
  });
}

/** Makes one search of the field and the chips. What cannot be searched for yet gets a hint. */
export function readSearch(text: string, filters: Filters, context: SearchContext): ReadSearch {
  const unfinished = unfinishedFilter.exec(text)?.[1]?.toLowerCase() as keyof typeof hints | undefined;
  const hint = unfinished && t(`search:hints.${hints[unfinished]}`);
  // The chips come first, where an unclosed quotation mark cannot take them in.
  const q = [...typedOut(filters), text.replace(unfinishedFilter, '')].join(' ').trim();
  let typed: TypedQuery | undefined;
  try {
    typed = parseQuery(q);
    if (isEmptyQuery(typed)) return { q: '', name: '', hint };
    const name = isEmptyQuery({ ...typed, phrases: [] }) ? q.slice(0, limits.nameLength) : '';
    return { q, query: resolveQuery(typed, context), name, hint };
  } catch (error) {
    return { q: '', name: '', hint: typed ? t('search:hints.day') : describeFailure(error) };
  }
}
