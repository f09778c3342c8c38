import { useCallback } from 'react';
import { showMeetingRoom, useMeetingRoomStore } from '@/stores/meetingRoomStore';
import { useMayMeet } from './useMayMeet';

/** Joins a meeting, or returns to it. It says why when it cannot. */
export function useJoinMeeting(): (meetingId: string) => void {
  const mayMeet = useMayMeet();
  return useCallback(
    (meetingId) => {
      if (useMeetingRoomStore.getState().meetingId === meetingId || mayMeet()) showMeetingRoom(meetingId);
    },
    [mayMeet],
  );
}
