import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallStore } from '@/stores/callStore';
import { useMeetingRoomStore } from '@/stores/meetingRoomStore';
import { notify } from '@/utils/notify';
import { useEngine } from '../session/useWorkspace';

/** Checks that this device is free to enter a meeting now. It says why when it is not. */
export function useMayMeet(): () => boolean {
  const { t } = useTranslation('liveCall');
  const { link } = useEngine();
  return useCallback(() => {
    if (useMeetingRoomStore.getState().meetingId) notify(t('alreadyInMeeting'), 'error');
    else if (useCallStore.getState().call) notify(t('stillInCall'), 'error');
    else if (link.store.getState().status === 'offline') notify(t('noConnection'), 'error');
    else return true;
    return false;
  }, [t, link]);
}
