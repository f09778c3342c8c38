import {
  isEmptyQuery,
  isSearchable,
  limits,
  type List,
  type Message,
  parseQuery,
  resolveQuery,
  type RouteRequest,
  type routes,
  searchableText,
  type SearchQuery,
  tokenise,
  traitsOf,
  type TypedQuery,
} from '@bpc/protocol';
import type { Caller } from '../../platform/caller';
import type { Handle, Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import { type Messaging, readableAmong, type Revision } from '../messaging';
import { postgresIndex } from './postgresStore';
import type { Entry, SearchIndex, Wanted, Window } from './searchIndex';
import { sqliteIndex } from './sqliteStore';
import { findFirstPlaceSince, findLastPlaceUntil, findPlace } from './store';

type Request = RouteRequest<typeof routes.search>['query'];

/**
 * Where a message is, who sent it and what it has are terms too, so the index narrows by them itself.
 * No text makes such a term, since the tokeniser keeps a symbol apart from the letters after it.
 */
const fact = (kind: 'in' | 'from' | 'has', value: string): string => `§${kind}${value.replaceAll('-', '')}`;
const anyOf = (kind: 'in' | 'from' | 'has', values: string[]): Wanted[number] =>
  values.map((value) => ({ terms: [fact(kind, value)], prefix: false }));

const fewConversations = 8;
const rebuildBatch = 2000;

function toEntry(message: Message): Entry {
  const { id: messageId, createdAt, conversationId, senderId } = message;
  if (!isSearchable(message)) return { messageId, conversationId, createdAt, terms: [] };
  const terms = tokenise(searchableText(message)).map(({ term }) => term);
  terms.push(
    fact('in', conversationId),
    fact('from', senderId),
    ...traitsOf(message).map((trait) => fact('has', trait)),
  );
  return { messageId, conversationId, createdAt, terms };
}

function toWanted({ phrases, senderIds, has }: SearchQuery): Wanted {
  return [
    ...phrases.map((phrase) => [phrase]),
    ...has.map((trait) => anyOf('has', [trait])),
    ...(senderIds ? [anyOf('from', senderIds)] : []),
  ];
}

/** Message search. The index is written in each message's own transaction, so it is never behind. */
export class Search {
  private readonly index: SearchIndex;

  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
    private readonly messaging: Messaging,
  ) {
    this.index = { sqlite: sqliteIndex, postgres: postgresIndex }[platform.database.engine];
    messaging.signals.written.listen((tx, { added, revised }) => this.follow(tx, added, revised));
  }

  async find(caller: Caller, { q, before, timeZone, limit = limits.pageSize }: Request): Promise<List<Message>> {
    const nothing = { items: [], more: false };
    const typed = parseQuery(q);
    if (isEmptyQuery(typed)) return nothing;
    const query = await this.resolve(caller, typed, timeZone);
    if (query.conversationIds.length === 0 || query.senderIds?.length === 0) return nothing;

    return this.platform.database.snapshot(async (db) => {
      const fromN = query.since ? await findFirstPlaceSince(db, query.since) : 0;
      const toN = Math.min(
        query.until ? await findLastPlaceUntil(db, query.until) : Number.MAX_SAFE_INTEGER,
        before ? ((await findPlace(db, before)) ?? 0) - 1 : Infinity,
      );
      const { since, until } = query;
      const ids = await this.findIds(db, query, { fromN, toN, since, until, limit: limit + 1 });
      const messages = await readableAmong(db, ids.slice(0, limit), caller.userId);
      return { items: ids.flatMap((id) => messages.get(id) ?? []), more: ids.length > limit };
    });
  }

  /** Fills an empty index from the messages, and says after each batch how many it has been through. */
  async rebuild(tx: Transaction, onProgress: (done: number) => void): Promise<void> {
    let [afterId, done] = ['', 0];
    for (;;) {
      const messages = await this.messaging.lookups.findAllAfter(tx, afterId, rebuildBatch);
      const last = messages.at(-1);
      if (!last) return;
      await this.follow(tx, messages, []);
      afterId = last.id;
      onProgress((done += messages.length));
    }
  }

  /**
   * Naming hundreds of conversations makes every step through the index slow. So it first looks through the newest
   * matches of all, which mostly fills the page, and names the conversations only for what is then left.
   */
  private async findIds(db: Handle, query: SearchQuery, { limit, ...bounds }: Window): Promise<string[]> {
    const wanted = toWanted(query);
    const readable = new Set(query.conversationIds);
    const ids: string[] = [];
    let rest = bounds;
    for (const size of readable.size > fewConversations && wanted.length > 0 ? [2 * limit, 2000] : []) {
      const hits = await this.index.find(db, wanted, { ...rest, limit: size });
      ids.push(...hits.filter(({ conversationId }) => readable.has(conversationId)).map(({ messageId }) => messageId));
      if (ids.length >= limit || hits.length < size) return ids.slice(0, limit);
      rest = { ...bounds, toN: (hits.at(-1)?.n ?? 0) - 1 };
    }
    const hits = await this.index.find(db, [...wanted, anyOf('in', [...readable])], {
      ...rest,
      limit: limit - ids.length,
    });
    return [...ids, ...hits.map(({ messageId }) => messageId)];
  }

  private async resolve({ userId, orgId }: Caller, typed: TypedQuery, timeZone?: string): Promise<SearchQuery> {
    const { people } = this.accounts;
    const { listing } = this.messaging;
    const namesAnyone = typed.from.length + typed.in.length > 0;
    return resolveQuery(typed, {
      myId: userId,
      now: this.platform.clock.now(),
      timeZone: timeZone ?? (await people.me(userId)).user.timeZone ?? 'UTC',
      people: namesAnyone ? (await people.list(orgId)).items : [],
      conversations:
        typed.in.length > 0
          ? await listing.infos(userId)
          : (await listing.ids(userId)).map((id) => ({ id, name: null, memberIds: [] })),
    });
  }

  private async follow(tx: Transaction, added: Message[], revised: Revision[]): Promise<void> {
    const entries = added.filter(isSearchable).map(toEntry);
    if (entries.length > 0) await this.index.add(tx, entries);
    for (const { before, after } of revised) {
      const reworded =
        before.body !== after.body || before.quote !== after.quote || before.deletedAt !== after.deletedAt;
      if (reworded) await this.index.replace(tx, toEntry(after));
    }
  }
}
