import type { Message } from '@bpc/protocol';
import type { Query, QueryClient } from '@tanstack/react-query';
import type { SyncEngine } from './engine';

/** Gives a message's new form, or undefined to drop it. */
type Revise = (message: Message) => Message | undefined;

const isObject = (value: unknown): value is object => typeof value === 'object' && value !== null;
const isMessage = (value: object): value is Message => 'clientId' in value && 'seq' in value && 'rev' in value;

function messagesIn(value: unknown): Message[] {
  if (!isObject(value)) return [];
  return isMessage(value) ? [value] : Object.values(value).flatMap(messagesIn);
}

// Each answer is searched once, so a long list that holds no message costs nothing afterwards.
const searched = new WeakMap<object, Message[]>();

function heldBy({ state: { data } }: Query): Message[] {
  if (!isObject(data)) return [];
  const messages = searched.get(data) ?? messagesIn(data);
  searched.set(data, messages);
  return messages;
}

/** A dropped message takes with it whatever holds it, up to the nearest list. */
function revised(value: unknown, revise: Revise): unknown {
  if (!isObject(value)) return value;
  if (isMessage(value)) return revise(value);
  const isDropped = (before: unknown, after: unknown): boolean => before !== undefined && after === undefined;
  const parts = Object.entries(value).map(([key, before]: [string, unknown]) => {
    const after = revised(before, revise);
    return { key, after, dropped: isDropped(before, after) };
  });
  if (Array.isArray(value)) return parts.filter(({ dropped }) => !dropped).map(({ after }) => after);
  if (parts.some(({ dropped }) => dropped)) return undefined;
  return Object.fromEntries(parts.map(({ key, after }) => [key, after]));
}

/** Keeps the messages inside every cached answer current, whatever its shape, so that deleted text stays nowhere. */
export function followHeldMessages(client: QueryClient, { link, conversations }: SyncEngine): void {
  const cache = client.getQueryCache();
  const apply = (revise: Revise, queries = cache.getAll()): void => {
    for (const query of queries) {
      if (heldBy(query).every((message) => revise(message) === message)) continue;
      const data = revised(query.state.data, revise);
      if (data === undefined) void client.resetQueries({ queryKey: query.queryKey, exact: true });
      else query.setState({ data });
    }
  };

  /** Changes that an answer on its way may have missed. */
  let crossing: Revise[] = [];
  const change = (revise: Revise): void => {
    if (client.isFetching()) crossing.push(revise);
    apply(revise);
  };
  cache.subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const missed = crossing;
    if (!client.isFetching()) crossing = [];
    for (const revise of missed) apply(revise, [event.query as Query]);
  });

  link.on('message:updated', (messages) => {
    const byId = new Map(messages.map((message) => [message.id, message]));
    change((held) => {
      const latest = byId.get(held.id);
      return latest && latest.rev > held.rev ? latest : held;
    });
  });
  // The list also learns of the removals that happened while there was no connection.
  conversations.store.subscribe(({ byId }, before) => {
    const goneIds = new Set([...before.byId.keys()].filter((id) => !byId.has(id)));
    if (goneIds.size === 0) return;
    change((held) => (goneIds.has(held.conversationId) && !conversations.get(held.conversationId) ? undefined : held));
  });
  // What is on screen is fetched again. The rest could hold text that was deleted meanwhile.
  link.on('ready', () => client.removeQueries({ type: 'inactive', predicate: (query) => heldBy(query).length > 0 }));
}
