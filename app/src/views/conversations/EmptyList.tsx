import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadingState } from '@/components/common/LoadingState';
import { useOffline } from '@/hooks/session/useOffline';
import { useGoTo } from '@/hooks/shell/useGoTo';

interface EmptyListProps {
  loaded: boolean;
  unreadOnly?: boolean;
}

/** Says why the Messages list has no rows. */
export function EmptyList({ loaded, unreadOnly }: EmptyListProps): ReactElement {
  const { t } = useTranslation('conversations');
  const goTo = useGoTo();
  const offline = useOffline();
  if (!loaded) {
    return offline ? <EmptyState icon="cloud-offline-outline" message={t('list.waiting')} /> : <LoadingState />;
  }
  if (unreadOnly) return <EmptyState icon="checkmark-done-outline" message={t('list.allRead')} />;
  return (
    <EmptyState
      icon="chatbubbles-outline"
      message={t('list.empty')}
      action={{ label: t('list.start'), onPress: () => goTo('NewConversation') }}
    />
  );
}
