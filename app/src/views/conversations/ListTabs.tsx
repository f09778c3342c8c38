import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnderlinedTabs } from '@/components/common/UnderlinedTabs';
import { useActivityNeedsMe } from '@/hooks/activity/useActivity';
import { listTabs, useListTab } from '@/stores/listTabStore';

/** All, Unread, Activity and Saved. */
export function ListTabs(): ReactElement {
  const { t } = useTranslation('inbox', { keyPrefix: 'tabs' });
  const needsMe = useActivityNeedsMe();
  const options = listTabs.map((value) => ({
    value,
    label: t(value),
    mark: value === 'activity' && needsMe ? t('needsMe') : undefined,
  }));
  return (
    <UnderlinedTabs
      label={t('label')}
      options={options}
      value={useListTab()}
      onChange={(tab) => useListTab.setState(tab)}
    />
  );
}
