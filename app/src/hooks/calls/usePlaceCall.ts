import { isEmergencyNumber } from '@bpc/protocol';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { dialByPhone } from '@/device/dialler';
import { requestCall, useCallStore } from '@/stores/callStore';
import { notify } from '@/utils/notify';
import { useEngine } from '../session/useWorkspace';

/** Calls a colleague by id, or a number as typed. It says why when it cannot. */
export function usePlaceCall(): (to: string, shownName?: string, onPlaced?: (callId: string) => void) => void {
  const { t } = useTranslation('liveCall');
  const { link } = useEngine();
  return useCallback(
    (to, shownName, onPlaced) => {
      if (isEmergencyNumber(to)) dialByPhone(to).catch(() => notify(t('noEmergency', { number: to }), 'error'));
      else if (useCallStore.getState().call) notify(t('alreadyInCall'), 'error');
      else if (link.store.getState().status === 'offline') notify(t('noConnection'), 'error');
      else requestCall({ to, shownName, onPlaced });
    },
    [t, link],
  );
}
