import { routes, type ScheduledMessage } from '@bpc/protocol';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { confirm } from '@/stores/confirmStore';
import { notify } from '@/utils/notify';
import { useApi } from '../session/useWorkspace';
import { useRefetchScheduled } from './useScheduled';

interface ScheduledActions {
  update: (change: Partial<Pick<ScheduledMessage, 'body' | 'sendAt'>>, onSuccess?: () => void) => void;
  sendNow: () => void;
  cancel: () => void;
  busy: boolean;
  /** Why the last action failed. */
  failure?: string;
}

export function useScheduledActions(id: string): ScheduledActions {
  const { t } = useTranslation('composer');
  const api = useApi();
  const params = { id };
  const { mutate, isPending, error } = useMutation({
    mutationFn: (request: () => Promise<unknown>) => request(),
    onSuccess: useRefetchScheduled(),
  });
  return {
    update: (body, onSuccess) => mutate(() => api.call(routes.updateScheduled, { params, body }), { onSuccess }),
    sendNow: () => mutate(() => api.call(routes.sendScheduledNow, { params }).then(() => notify(t('scheduled.sent')))),
    cancel() {
      void confirm({
        title: t('scheduled.cancelTitle'),
        message: t('scheduled.cancelMessage'),
        confirmLabel: t('scheduled.cancel'),
        destructive: true,
      }).then((agreed) => agreed && mutate(() => api.call(routes.cancelScheduled, { params })));
    },
    busy: isPending,
    failure: error ? describeFailure(error) : undefined,
  };
}
