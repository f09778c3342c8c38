import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallStore } from '@/stores/callStore';
import { showMeetingRoom, useMeetingRoomStore } from '@/stores/meetingRoomStore';
import { notify } from '@/utils/notify';
import { useEngine } from '../session/useWorkspace';

/** Joins a meeting, or returns to it. It says why when it cannot. */
export function useJoinMeeting(): (meetingId: string) => void {
  const { t } = useTranslation('liveCall');
  const { link } = useEngine();
  return useCallback(
    (meetingId) => {
      const current = useMeetingRoomStore.getState().meetingId;
      if (current === meetingId) showMeetingRoom(meetingId);
      else if (current) notify(t('alreadyInMeeting'), 'error');
      else if (useCallStore.getState().call) notify(t('stillInCall'), 'error');
      else if (link.store.getState().status === 'offline') notify(t('noConnection'), 'error');
      else showMeetingRoom(meetingId);
    },
    [t, link],
  );
}
