import { type Meeting, type MeetingQuery, routes } from '@bpc/protocol';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import { usePages } from '../session/usePages';
import { useApi } from '../session/useWorkspace';

/** My upcoming or past meetings, a page at a time, kept for reading offline. */
export function useMeetingPages(view: MeetingQuery['view']): UseInfiniteQueryResult<Meeting[]> {
  const api = useApi();
  return usePages(
    keyOf(routes.listMeetings, { query: { view } }),
    (after) => api.call(routes.listMeetings, { query: { view, after } }),
    ({ id }) => id,
  );
}
