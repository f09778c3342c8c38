import { type Me, type PersonalList, type Route, routes } from '@bpc/protocol';
import {
  dehydrate,
  type DehydratedState,
  hydrate,
  type InfiniteData,
  QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import { followAway } from './away';
import { followCustomers } from './customers';
import type { SyncEngine } from './engine';
import { followHeldMessages } from './heldMessages';
import { followOrganisation } from './organisation';
import { applyPerson } from './people';
import { followTasks } from './tasks';

const cacheKey = 'queries';
const personalLists: Record<PersonalList, Route> = {
  activity: routes.listActivity,
  saved: routes.listSaved,
  scheduled: routes.listScheduled,
};

/** Keys that start with `calls`, or with the path of a route under `/calls`. */
const aboutCalls: QueryFilters = { predicate: ({ queryKey }) => /^\/?calls\b/.test(String(queryKey[0])) };

const aboutMeetings: QueryFilters = { predicate: ({ queryKey }) => /^\/meetings\b/.test(String(queryKey[0])) };
const aboutTexts: QueryFilters = { predicate: ({ queryKey }) => String(queryKey[0]).startsWith('/sms') };

const aboutFaxes: QueryFilters = { predicate: ({ queryKey }) => /^\/fax\b/.test(String(queryKey[0])) };

/** Whatever shows a contact, or the name on a number. */
const namingRequests: QueryFilters = {
  predicate: ({ queryKey }) => /^\/?(calls|contacts|fax|sms|spam|tasks)\b/.test(String(queryKey[0])),
};

const keptPages = 4;

/** However far a list was scrolled, only its start is saved. */
function firstPages(data: Partial<InfiniteData<unknown>> | null): unknown {
  if (!Array.isArray(data?.pages)) return data;
  return { pages: data.pages.slice(0, keptPages), pageParams: data.pageParams?.slice(0, keptPages) };
}

/** Server data other than messages. Queries marked `meta: { keep: true }` are saved for starting offline. */
export async function openQueries(engine: SyncEngine): Promise<QueryClient> {
  const { cache, link } = engine;
  // The link says when the server is back, and events say what changed, so nothing polls or guesses.
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 60_000,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
  const saved = await cache.store.get<DehydratedState>(cacheKey);
  if (saved) hydrate(client, saved);
  client.getQueryCache().subscribe(({ type, query }) => {
    if ((type !== 'updated' && type !== 'removed') || !query.meta?.keep) return;
    cache.put(cacheKey, () =>
      dehydrate(client, {
        shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.keep) && state.data !== undefined,
        shouldDehydrateMutation: () => false,
        serializeData: firstPages,
      }),
    );
  });

  followHeldMessages(client, engine);
  followAway(client, engine);
  followCustomers(client, engine);
  followTasks(client, engine);
  followOrganisation(client, link);

  const refetch = (queryKey?: QueryKey): void => void client.invalidateQueries({ queryKey });
  link.on('ready', () => refetch());
  link.on('me:updated', (me) => client.setQueryData<Me>(keyOf(routes.getMe), me));
  link.on('push:changed', (services) => client.setQueryData(keyOf(routes.getPushServices), services));
  link.on('user:updated', (person) => applyPerson(client, person));
  link.on('conversation:updated', ({ id }) => {
    for (const route of [routes.listMembers, routes.listRoomWebhooks]) refetch(keyOf(route, { params: { id } }));
  });
  link.on('integrations:changed', () => refetch(keyOf(routes.listWebhooks)));
  // Without the cancelling, a first answer that is on its way would be taken as current.
  const refetchAfresh = (queryKey: QueryKey): void =>
    void client.cancelQueries({ queryKey }).then(() => refetch(queryKey));
  link.on('people:changed', () => refetchAfresh(keyOf(routes.listPeople)));
  link.on('personal:changed', ({ list }) => refetchAfresh(keyOf(personalLists[list])));
  link.on('integrations:changed', () => refetchAfresh(keyOf(routes.listIntegrations)));
  const refetchAll = (filters: QueryFilters): void =>
    void client.cancelQueries(filters).then(() => client.invalidateQueries(filters));
  for (const event of ['call:incoming', 'call:state', 'calls:changed'] as const) {
    link.on(event, () => refetchAll(aboutCalls));
  }
  link.on('fax:changed', () => refetchAll(aboutFaxes));
  link.on('message:new', (messages) => {
    if (messages.some(({ urgent }) => urgent)) refetchAfresh(keyOf(routes.getUrgentAllowance));
  });
  for (const event of ['meetings:changed', 'meeting:card', 'conversation:removed', 'organisation:updated'] as const) {
    link.on(event, () => refetchAll(aboutMeetings));
  }
  // My own and the organisation's details decide which number a text comes from.
  for (const event of ['texts:changed', 'me:updated', 'organisation:updated'] as const) {
    link.on(event, () => refetchAll(aboutTexts));
  }
  link.on('contacts:changed', () => refetchAll(namingRequests));
  return client;
}
