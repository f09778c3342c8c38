import type { BarTab } from '@/config/screens';
import { useCallCounts } from '../callList/useCallCounts';
import { useChannels } from '../lines/useChannels';
import { useMessagesBadge } from './useMessagesBadge';

/** What waits in each tab. The bar shows each count, and the app's icon and the page's title show their sum. */
export function useTabBadges(): Partial<Record<BarTab, number>> {
  const calls = useCallCounts();
  return {
    Messages: useMessagesBadge(),
    Calls: calls.missed + calls.voicemail,
    Texts: useChannels().reduce((sum, { unseen }) => sum + unseen, 0),
  };
}
