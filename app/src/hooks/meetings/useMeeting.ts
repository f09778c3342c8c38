import { type Meeting, routes } from '@bpc/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { isRefusedAs } from '@/api/failure';
import { useRequest } from '../session/useRequest';
import { useMeetingPages } from './useMeetingPages';

interface OneMeeting {
  meeting: Meeting | undefined;
  /** There is no such meeting for me. */
  gone: boolean;
  request: UseQueryResult<Meeting>;
}

/** One meeting. Its row in a list stands in for it at first, and offline. */
export function useMeeting(id: string): OneMeeting {
  const request = useRequest(routes.getMeeting, { params: { id } }, { gcTime: 0 });
  const lists = [useMeetingPages('upcoming'), useMeetingPages('past')];
  const gone = isRefusedAs(request.error, 'not_found', 'invalid');
  const listed = lists.flatMap(({ data }) => data ?? []).find((meeting) => meeting.id === id);
  return { request, gone, meeting: gone ? undefined : (request.data ?? listed) };
}
