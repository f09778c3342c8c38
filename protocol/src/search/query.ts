import { TZDateMini } from '@date-fns/tz/date/mini';
import { Refusal } from '../errors';
import { limits } from '../limits';
import { holdsAll, type Phrase, toPhrase } from './phrases';

export type Trait = 'file' | 'link';

/** A search as it was typed, taken apart. Several `from:` or `in:` filters mean any of them. */
export interface TypedQuery {
  phrases: Phrase[];
  from: string[];
  in: string[];
  has: Trait[];
  before: string[];
  after: string[];
}

/** The same with its names and days worked out. */
export interface SearchQuery {
  phrases: Phrase[];
  has: Trait[];
  /** Left out, anyone. */
  senderIds?: string[];
  /** Those to search, of the ones that the person may read. */
  conversationIds: string[];
  /** From this moment on. */
  since?: string;
  /** Up to, and not including, this moment. */
  until?: string;
}

export interface SearchContext {
  myId: string;
  now: Date;
  timeZone: string;
  people: { id: string; displayName: string; email: string }[];
  conversations: { id: string; name: string | null; memberIds: string[] }[];
}

// Phones type curly quotation marks.
const parts = /(?:(from|in|has|before|after):)?(?:["“”]([^"“”]+)["“”]|(\S+))/gi;
const traits: Record<string, Trait> = { file: 'file', files: 'file', link: 'link', links: 'link' };

export function parseQuery(text: string): TypedQuery {
  const query: TypedQuery = { phrases: [], from: [], in: [], has: [], before: [], after: [] };
  for (const [whole, name, quoted, bare] of text.matchAll(parts)) {
    const filter = name?.toLowerCase() as Exclude<keyof TypedQuery, 'phrases'> | undefined;
    const value = quoted ?? bare ?? '';
    const trait = filter === 'has' && Object.hasOwn(traits, value.toLowerCase()) && traits[value.toLowerCase()];
    if (trait) query.has.push(trait);
    else if (filter && filter !== 'has') query[filter].push(value);
    else query.phrases.push(...[toPhrase(filter ? whole : value, quoted !== undefined) ?? []].flat());
  }
  if (query.phrases.flatMap(({ terms }) => terms).length > limits.searchTerms) {
    throw new Refusal('invalid', `Search for at most ${limits.searchTerms} words at a time.`);
  }
  if (query.from.length + query.in.length > limits.searchNames) {
    throw new Refusal('invalid', `Use at most ${limits.searchNames} from: and in: filters at a time.`);
  }
  return query;
}

export const isEmptyQuery = (query: TypedQuery): boolean => Object.values(query).flat().length === 0;

/** Those that a filter names: by a reference, by their whole name, or failing that by the starts of its words. */
function named<Item extends { id: string }>(value: string, items: Item[], namesOf: (item: Item) => string[]): Item[] {
  const referred = items.filter(({ id }) => value.includes(id));
  const words = value
    .replace(/^[@#]/, '')
    .split(/\s+/)
    .flatMap((word) => toPhrase(word, false) ?? []);
  if (referred.length > 0 || words.length === 0) return referred;
  const termsOf = (name: string): string =>
    name
      .split(/\s+/)
      .flatMap((word) => toPhrase(word, true)?.terms ?? [])
      .join();
  const wanted = words.flatMap(({ terms }) => terms).join();
  const exact = items.filter((item) => namesOf(item).some((name) => termsOf(name) === wanted));
  const starts = words.map((word) => ({ ...word, prefix: true }));
  return exact.length > 0 ? exact : items.filter((item) => holdsAll(namesOf(item)[0] ?? '', starts));
}

function peopleNamed(value: string, { myId, people }: SearchContext): string[] {
  if (value.toLowerCase() === 'me') return [myId];
  return named(value, people, ({ displayName, email }) => [displayName, email]).map(({ id }) => id);
}

function sendersNamed(values: string[], context: SearchContext): string[] {
  const ids = new Set(values.flatMap((value) => peopleNamed(value, context)));
  if (ids.size > limits.searchSenders)
    throw new Refusal('invalid', 'This fits too many people. Type more of the name.');
  return [...ids];
}

/** Rooms by name or, if there is none, the direct chats with a person. */
function conversationsNamed(value: string, context: SearchContext): string[] {
  const rooms = /^<?@/.test(value) ? [] : named(value, context.conversations, ({ name }) => [name ?? '']);
  const people = rooms.length > 0 ? [] : peopleNamed(value, context);
  const isWith = (memberIds: string[]): boolean =>
    memberIds.some((id) => people.includes(id) && (id !== context.myId || memberIds.length === 1));
  return [...rooms, ...context.conversations.filter(({ memberIds }) => isWith(memberIds))].map(({ id }) => id);
}

/** The start of a day in the person's time zone, or of one some days later. */
function startOfDay(value: string, { now, timeZone }: SearchContext, daysLater: number): string {
  const today = new TZDateMini(now, timeZone);
  const daysAgo = ['today', 'yesterday'].indexOf(value.toLowerCase());
  const [year = NaN, month = NaN, day = NaN] =
    daysAgo < 0
      ? (/^([12]\d{3})[-/.](\d\d?)[-/.](\d\d?)$/.exec(value)?.slice(1).map(Number) ?? [])
      : [today.getFullYear(), today.getMonth() + 1, today.getDate()];
  if (new Date(Date.UTC(year, month - 1, day)).getUTCMonth() !== month - 1) {
    throw new Refusal('invalid', `"${value}" is not a day. Write the year first, as in 2027-03-10.`);
  }
  const start = new TZDateMini(year, month - 1, day - Math.max(0, daysAgo) + daysLater, timeZone);
  return new Date(start.getTime()).toISOString();
}

/** `before:` and `after:` leave out the day that they name. A name that fits nobody finds nothing. */
export function resolveQuery(typed: TypedQuery, context: SearchContext): SearchQuery {
  const { phrases, has, from, before, after } = typed;
  return {
    phrases,
    has,
    senderIds: from.length > 0 ? sendersNamed(from, context) : undefined,
    conversationIds:
      typed.in.length > 0
        ? typed.in.flatMap((value) => conversationsNamed(value, context))
        : context.conversations.map(({ id }) => id),
    since: after
      .map((value) => startOfDay(value, context, 1))
      .sort()
      .at(-1),
    until: before
      .map((value) => startOfDay(value, context, 0))
      .sort()
      .at(0),
  };
}
