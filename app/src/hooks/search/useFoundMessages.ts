import { matchesQuery, type Message, parseQuery, type Phrase, routes } from '@bpc/protocol';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { Unreachable } from '@/api/failure';
import { keyOf } from '@/api/queryKeys';
import { localTimeZone } from '@/utils/places';
import { useOffline } from '../session/useOffline';
import { useApi, useEngine } from '../session/useWorkspace';
import { useLoadMore } from '../shell/useLoadMore';
import type { ReadSearch } from './readSearch';

interface Matches {
  messages: Message[];
  /** What these messages were found by, which is the earlier search while a newer one is pending. */
  phrases: Phrase[];
}

interface FoundMessages extends Matches {
  /** They are what this device holds, since the server is out of reach. */
  local: boolean;
  pending: boolean;
  loadingMore?: boolean;
  error?: Error | null;
  loadMore?: () => void;
  retry: () => void;
}

interface ResultPage {
  q: string;
  items: Message[];
  nextBefore?: string;
}

const typingPauseMs = 200;
const pageSize = 30;
const none: Matches = { messages: [], phrases: [] };

function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), text ? typingPauseMs : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/** The messages in an answer follow edits and deletions, so some may have stopped matching. */
function stillMatching(pages: ResultPage[] = []): Matches {
  const { phrases, has } = parseQuery(pages[0]?.q ?? '');
  const messages = pages
    .flatMap(({ items }) => items)
    .filter((message) => matchesQuery(message, { phrases, has, conversationIds: [message.conversationId] }));
  return { messages, phrases };
}

/** The messages that a search finds, newest first: from the server or, without it, from this device. */
export function useFoundMessages({ q: wanted, query }: ReadSearch): FoundMessages {
  const api = useApi();
  const { histories } = useEngine();
  const offline = useOffline();
  const q = useAfterPause(wanted);
  const asked = { q, timeZone: localTimeZone(), limit: pageSize };
  const request = useInfiniteQuery({
    queryKey: keyOf(routes.search, { query: asked }),
    async queryFn({ pageParam: before }): Promise<ResultPage> {
      if (!q) return { q, items: [] };
      const { items, more } = await api.call(routes.search, { query: before ? { ...asked, before } : asked });
      return { q, items, nextBefore: more ? items.at(-1)?.id : undefined };
    },
    initialPageParam: '',
    getNextPageParam: ({ nextBefore }) => nextBefore,
    placeholderData: keepPreviousData,
    enabled: !offline,
    staleTime: 0,
    gcTime: 0,
  });
  const { data, error, isFetchingNextPage } = request;
  const loadMore = useLoadMore(request);
  const local = offline || (error instanceof Unreachable && !data);
  const answered = useMemo(() => stillMatching(data?.pages), [data]);
  const held = useMemo((): Matches => {
    if (!local || !query) return none;
    const messages = histories.allMessages().filter((message) => matchesQuery(message, query));
    return { messages: messages.sort((a, b) => b.createdAt.localeCompare(a.createdAt)), phrases: query.phrases };
  }, [local, query, histories]);

  const retry = (): void => void (request.isFetchNextPageError ? request.fetchNextPage() : request.refetch());
  if (local || !wanted) return { ...held, local, pending: false, retry };
  const failure = q === wanted ? error : null;
  const pending = data?.pages[0]?.q !== wanted && !failure;
  return {
    ...answered,
    local,
    pending,
    retry,
    error: failure,
    loadingMore: isFetchingNextPage,
    loadMore: pending || error ? undefined : loadMore,
  };
}
