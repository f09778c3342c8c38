import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/common/EmptyState';
import { useScheduled } from '@/hooks/scheduled/useScheduled';
import { useTheme } from '@/theme';
import { Unanswered } from '../shell/Unanswered';
import { ScheduledItem } from './ScheduledItem';

/** Every message that I have scheduled, soonest first. */
export function ScheduledView(): ReactElement {
  const { t } = useTranslation('composer');
  const { space } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const request = useScheduled();
  const { data } = request;
  if (!data) return <Unanswered request={request} />;
  if (data.items.length === 0) {
    return <EmptyState icon="time-outline" message={t('scheduled.empty')} detail={t('scheduled.emptyDetail')} />;
  }
  return (
    <FlatList
      data={data.items}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottom + space.lg }}
      renderItem={({ item }) => <ScheduledItem item={item} />}
    />
  );
}
