import { type ActivityItem, type Conversation, type List, routes, showsInRoom } from '@bpc/protocol';
import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { keyOf } from '@/api/queryKeys';
import { useApi, useEngine } from '../session/useWorkspace';

/** An item that moves up between two pages' requests comes in both. */
function itemsOf({ pages }: InfiniteData<List<ActivityItem>>): ActivityItem[] {
  const items = pages.flatMap((page) => page.items);
  const newest = new Map([...items].reverse().map((item) => [item.id, item]));
  return items.filter((item) => newest.get(item.id) === item);
}

function cursorAfter({ items, more }: List<ActivityItem>): string | undefined {
  const last = items.at(-1);
  return more && last ? `${last.at} ${last.id}` : undefined;
}

/** What concerns me, newest first, a page at a time. */
export function useActivity(): UseInfiniteQueryResult<ActivityItem[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: keyOf(routes.listActivity),
    queryFn: ({ pageParam }) => api.call(routes.listActivity, { query: pageParam ? { before: pageParam } : {} }),
    initialPageParam: '',
    getNextPageParam: cursorAfter,
    select: itemsOf,
    staleTime: Infinity,
    meta: { keep: true },
  });
}

/** A reminder waits until it is done, and a mention or a reply until it is read. A reaction asks for nothing. */
export function needsMe({ kind, message }: ActivityItem, conversation: Conversation | undefined): boolean {
  if (kind === 'reminder') return true;
  if (kind === 'reaction') return false;
  const place = showsInRoom(message)
    ? conversation
    : conversation?.unreadThreads.find(({ threadId }) => threadId === message.threadId);
  return place !== undefined && message.seq > place.readSeq;
}

export function useActivityNeedsMe(): boolean {
  const { data = [] } = useActivity();
  return useStore(useEngine().conversations.store, ({ byId }) =>
    data.some((item) => needsMe(item, byId.get(item.message.conversationId))),
  );
}
