import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import { tabIcons } from '@/config/screens';
import { OfflineBar } from '@/views/shell/OfflineBar';
import { TabTitleBar } from '@/views/shell/TabTitleBar';

interface EmptyTabScreenProps {
  route: { name: 'Tasks' };
}

/** A tab that has nothing to list and nothing to do. */
export function EmptyTabScreen({ route: { name } }: EmptyTabScreenProps): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <Page>
      <TabTitleBar title={t(`titles.${name}`)} />
      <OfflineBar />
      <EmptyState icon={tabIcons[name]} message={t(`empty.${name}`)} detail={t('notInThisVersion')} />
    </Page>
  );
}
