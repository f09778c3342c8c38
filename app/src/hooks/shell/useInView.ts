import { useCallStore } from '@/stores/callStore';
import { useMeetingRoomStore } from '@/stores/meetingRoomStore';
import { useLooking } from '../chat/useLooking';

/** True while I look at this screen, with no call or meeting over it. */
export function useInView(): boolean {
  const underCall = useCallStore(({ call, minimised }) => Boolean(call) && !minimised);
  const underMeeting = useMeetingRoomStore(({ meetingId, minimised }) => Boolean(meetingId) && !minimised);
  return useLooking() && !underCall && !underMeeting;
}
