import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchPage } from '@/views/shell/SearchPage';
import { DirectoryView } from '@/views/rooms/DirectoryView';

export function DirectoryScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <SearchPage title={t('titles.Directory')}>
      <DirectoryView />
    </SearchPage>
  );
}
