import { useFaxSummary } from '../fax/useFaxSummary';
import { useFeature } from '../session/useFeature';
import { useTextSummary } from '../texts/useTextSummary';

export type Channel = 'sms' | 'fax';

interface ChannelState {
  channel: Channel;
  unseen: number;
}

/** What the Texts/Fax tab shows: each channel that is in the plan, or that has records from when it was. */
export function useChannels(): ChannelState[] {
  const texts = useTextSummary();
  const faxes = useFaxSummary();
  const states = [
    { channel: 'sms', offered: useFeature('sms'), ...texts },
    { channel: 'fax', offered: useFeature('fax'), ...faxes },
  ] as const;
  return states.filter(({ offered, any }) => offered || any);
}
