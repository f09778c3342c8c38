import { routes } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/common/Text';
import { useRequest } from '@/hooks/session/useRequest';

/** How many people a meeting holds, and why, where that is fewer than the plan allows. */
export function CapacityNote(): ReactElement | null {
  const { t } = useTranslation('meetings', { keyPrefix: 'capacity' });
  const { data } = useRequest(routes.getMeetingCapacity);
  if (!data) return null;
  const { participants: count, byPlan } = data;
  return (
    <Text variant="small" tone="secondary">
      {count < byPlan ? t('peers', { count, byPlan }) : t('plan', { count })}
    </Text>
  );
}
