import type { CallRecord } from '@bpc/protocol';
import { useMemo } from 'react';
import { useCallStore } from '@/stores/callStore';
import { useOffline } from '../session/useOffline';
import type { PagedRequest } from '../shell/useLoadMore';
import { type CallView, useCallPages } from './useCallPages';

const belongs: Record<CallView, (record: CallRecord) => boolean> = {
  all: () => true,
  missed: ({ state }) => state === 'missed',
  voicemail: ({ voicemail }) => voicemail !== null,
};

/** A call that I hung up is history at once, also while the server cannot be told. */
function useWithHungUp(records: CallRecord[] | undefined): CallRecord[] | undefined {
  const hungUp = useCallStore((state) => state.hungUp);
  return useMemo(() => {
    if (!records || !hungUp || records.some(({ id }) => id === hungUp.id)) return records;
    return [hungUp, ...records].sort((a, b) => b.position.localeCompare(a.position));
  }, [records, hungUp]);
}

/** One view of the history. All is always kept current, so it stands in for a view that cannot be had yet. */
export function useCallHistory(view: CallView): PagedRequest<CallRecord> {
  const offline = useOffline();
  const all = useCallPages('all');
  const request = useCallPages(view);
  const everything = useWithHungUp(all.data);
  if (view === 'all') return { ...request, data: everything };
  if (request.data && !(offline && request.isStale)) return request;
  const known = all.data?.filter(belongs[view]);
  return { ...request, data: known && (known.length > 0 || !all.hasNextPage) ? known : request.data };
}
