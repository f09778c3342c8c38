import type { CallRecord } from '@bpc/protocol';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useOffline } from '../session/useOffline';
import { type CallView, useCallPages } from './useCallPages';

const belongs: Record<CallView, (record: CallRecord) => boolean> = {
  all: () => true,
  missed: ({ state }) => state === 'missed',
  voicemail: ({ voicemail }) => voicemail !== null,
};

interface CallHistory {
  records: CallRecord[] | undefined;
  request: UseInfiniteQueryResult<CallRecord[]>;
}

/** One view of the history. All is always kept current, so it stands in for a view that cannot be had yet. */
export function useCallHistory(view: CallView): CallHistory {
  const offline = useOffline();
  const all = useCallPages('all');
  const request = useCallPages(view);
  if (request.data && !(offline && request.isStale)) return { request, records: request.data };
  const known = all.data?.filter(belongs[view]);
  return { request, records: known && (known.length > 0 || !all.hasNextPage) ? known : request.data };
}
