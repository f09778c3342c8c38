import { routes, testTag } from '@bpc/protocol';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { notifier } from '@/device/notifications/notifier';
import { useAlertState } from '@/stores/alertStore';
import { notify } from '@/utils/notify';
import { useApi } from '../session/useWorkspace';

/** Sends a test the way a real alert would come: by push where that is on, or else from the app. */
export function useTestNotification(): { send: () => void; busy: boolean } {
  const { t } = useTranslation('notifications', { keyPrefix: 'test' });
  const api = useApi();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { push, badge } = useAlertState.getState();
      if (push === 'on') await api.call(routes.testPush);
      else await notifier.show({ type: 'alert', tag: testTag, title: t('title'), body: t('body'), sound: true, badge });
    },
    onSuccess: () => notify(t('sent')),
    onError: notifyFailure,
  });
  return { send: () => mutate(), busy: isPending };
}
