import { type List, type Meeting, type MeetingQuery, routes } from '@bpc/protocol';
import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import { useApi } from '../session/useWorkspace';

const meetingsOf = ({ pages }: InfiniteData<List<Meeting>>): Meeting[] => pages.flatMap(({ items }) => items);

/** My upcoming or past meetings, a page at a time, kept for reading offline. */
export function useMeetingPages(view: MeetingQuery['view']): UseInfiniteQueryResult<Meeting[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: keyOf(routes.listMeetings, { query: { view } }),
    queryFn: ({ pageParam }) => api.call(routes.listMeetings, { query: { view, after: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: ({ items, more }) => (more ? items.at(-1)?.id : undefined),
    select: meetingsOf,
    staleTime: Infinity,
    meta: { keep: true },
  });
}
