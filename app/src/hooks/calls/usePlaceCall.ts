import { isEmergencyNumber } from '@bpc/protocol';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { dialByPhone } from '@/device/dialler';
import { requestCall, useCallStore } from '@/stores/callStore';
import { useMeetingRoomStore } from '@/stores/meetingRoomStore';
import { notify } from '@/utils/notify';
import { useEngine } from '../session/useWorkspace';
import { useDutyCheck } from './useDutyCheck';

/** Calls a colleague by id, or a number as typed. It says why when it cannot, and asks first if they are off duty. */
export function usePlaceCall(): (to: string, shownName?: string, onPlaced?: (callId: string) => void) => void {
  const { t } = useTranslation('liveCall');
  const { link } = useEngine();
  const checkDuty = useDutyCheck();
  return useCallback(
    (to, shownName, onPlaced) => {
      const request = { to, shownName, onPlaced };

      if (isEmergencyNumber(to)) dialByPhone(to).catch(() => notify(t('noEmergency', { number: to }), 'error'));
      else if (useCallStore.getState().call) notify(t('alreadyInCall'), 'error');
      else if (useMeetingRoomStore.getState().meetingId) notify(t('alreadyInMeeting'), 'error');
      else if (link.store.getState().status === 'offline') notify(t('noConnection'), 'error');
      else
        checkDuty(to, (callee) =>
          callee ? useCallStore.setState({ offDuty: { callee, request } }) : requestCall(request),
        );
    },
    [t, link, checkDuty],
  );
}
