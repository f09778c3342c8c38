import { type ActivityItem, routes } from '@bpc/protocol';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { Button } from '@/components/common/Button';
import { TimeChoiceSheet } from '@/components/common/TimeChoiceSheet';
import { useSaved } from '@/hooks/saved/useSaved';
import { useApi } from '@/hooks/session/useWorkspace';

interface ReminderButtonsProps {
  item: ActivityItem;
}

/** Settles a reminder that is due. Done also takes it off Saved, unless it has been given a later time. */
export function ReminderButtons({ item }: ReminderButtonsProps): ReactElement {
  const { t } = useTranslation('inbox', { keyPrefix: 'activity' });
  const api = useApi();
  const { saved, remindAt, remind, unsave } = useSaved(item.message.id);
  const [snoozing, setSnoozing] = useState(false);
  const { mutate: settleAfter, isPending } = useMutation({
    async mutationFn(step: Promise<boolean> | true) {
      if (await step) await api.call(routes.dismissActivity, { params: { id: item.id } });
    },
    onError: notifyFailure,
  });
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="checkmark"
        label={t('done')}
        busy={isPending}
        onPress={() => settleAfter(saved && !remindAt ? unsave() : true)}
      />
      <Button compact variant="secondary" icon="alarm-outline" label={t('snooze')} onPress={() => setSnoozing(true)} />
      <TimeChoiceSheet
        visible={snoozing}
        title={t('snoozeTitle')}
        onPick={(at) => settleAfter(remind(at))}
        onClose={() => setSnoozing(false)}
      />
    </>
  );
}
