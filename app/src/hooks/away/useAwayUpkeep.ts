import { type AlertNote, awayTag } from '@bpc/protocol';
import { useEffect } from 'react';
import { notifier } from '@/device/notifications/notifier';
import { withdrawOffer } from '@/utils/notify';
import { useAway } from './useAway';

const isSummary = ({ tag }: AlertNote): boolean => tag === awayTag;

/** Keeps the summary on this device, and takes its notification down once nothing needs me. */
export function useAwayUpkeep(): void {
  const { request, waiting } = useAway();
  // A copy from before this start may be older than the notification.
  const isOver = request.isFetchedAfterMount && request.isSuccess && waiting === 0;
  useEffect(() => {
    if (!isOver) return;
    withdrawOffer(isSummary);
    notifier.dismiss(isSummary).catch(() => {});
  }, [isOver, request.dataUpdatedAt]);
}
