import { callerNumberOf } from '@bpc/protocol';
import { useFeature } from '../session/useFeature';
import { useMe } from '../session/useMe';
import type { Channel } from './useChannels';

/** Whether the plan has a channel, and I have a number to send from. */
export function useCanSend(channel: Channel): boolean {
  const me = useMe();
  return useFeature(channel) && me !== undefined && callerNumberOf(me.user, me.organisation) !== null;
}
