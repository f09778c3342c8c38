import { isEmergencyNumber, type Presence } from '@bpc/protocol';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { dialByPhone } from '@/device/dialler';
import { requestCall, useCallStore } from '@/stores/callStore';
import { useMeetingRoomStore } from '@/stores/meetingRoomStore';
import { notify } from '@/utils/notify';
import { usePeople } from '../session/usePeople';
import { useEngine } from '../session/useWorkspace';

/** Calls a colleague by id, or a number as typed. It says why when it cannot, and asks first if they are off duty. */
export function usePlaceCall(): (to: string, shownName?: string, onPlaced?: (callId: string) => void) => void {
  const { t } = useTranslation('liveCall');
  const { link, presence } = useEngine();
  const people = usePeople();
  return useCallback(
    (to, shownName, onPlaced) => {
      const request = { to, shownName, onPlaced };
      const proceed = (callee?: Presence): void =>
        callee?.onDuty === false ? useCallStore.setState({ offDuty: { callee, request } }) : requestCall(request);
      const colleague = people.get(to) ?? [...people.values()].find(({ businessNumber }) => businessNumber === to);
      const known = colleague && presence.store.getState().get(colleague.id);
      if (isEmergencyNumber(to)) dialByPhone(to).catch(() => notify(t('noEmergency', { number: to }), 'error'));
      else if (useCallStore.getState().call) notify(t('alreadyInCall'), 'error');
      else if (useMeetingRoomStore.getState().meetingId) notify(t('alreadyInMeeting'), 'error');
      else if (link.store.getState().status === 'offline') notify(t('noConnection'), 'error');
      else if (colleague && !known) void presence.lookUp(colleague.id).then(proceed);
      else proceed(known);
    },
    [t, link, presence, people],
  );
}
