import type { WebhookDelivery } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventLabel } from '@/hooks/automation/useEventLabel';
import { fullTime } from '@/utils/listTime';
import { Button } from '../common/Button';
import { SettingRow } from '../common/SettingRow';

const icons = {
  pending: 'time-outline',
  delivered: 'checkmark-circle-outline',
  failed: 'alert-circle-outline',
} as const;

interface DeliveryRowProps {
  delivery: WebhookDelivery;
  onResend?: () => void;
}

/** One event in a webhook's log, and what became of it. */
export function DeliveryRow({ delivery, onResend }: DeliveryRowProps): ReactElement {
  const { t } = useTranslation('automation', { keyPrefix: 'log' });
  const { type, state, error, createdAt, dueAt, attempts } = delivery;
  const event = useEventLabel()(type);
  const time = fullTime(createdAt);
  const why = error && dueAt ? t('retrying', { error, time: fullTime(dueAt) }) : error;
  return (
    <SettingRow
      icon={icons[state]}
      label={event}
      detail={[`${t(`states.${state}`)} · ${time}`, why].filter(Boolean).join('\n')}
      trailing={
        onResend &&
        attempts > 0 && (
          <Button
            compact
            variant="secondary"
            label={t('again')}
            spokenLabel={t('againNamed', { event, time })}
            onPress={onResend}
          />
        )
      }
    />
  );
}
