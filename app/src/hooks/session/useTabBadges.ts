import { routes } from '@bpc/protocol';
import type { BarTab } from '@/config/screens';
import { useCallCounts } from '../callList/useCallCounts';
import { useChannels } from '../lines/useChannels';
import { useTaskSummary } from '../tasks/useTaskSummary';
import { useMessagesBadge } from './useMessagesBadge';
import { useRequest } from './useRequest';

/** What waits in each tab. The bar shows each count, and the app's icon and the page's title show their sum. */
export function useTabBadges(): Partial<Record<BarTab, number>> {
  const calls = useCallCounts();
  return {
    Messages: useMessagesBadge(),
    Calls: calls.missed + calls.voicemail,
    Meetings: useRequest(routes.summariseMeetings, undefined, { staleTime: Infinity }).data?.live ?? 0,
    Texts: useChannels().reduce((sum, { unseen }) => sum + unseen, 0),
    Tasks: useTaskSummary().unseen,
  };
}
