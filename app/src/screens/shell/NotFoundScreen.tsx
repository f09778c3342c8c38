import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeadEndView } from '@/views/shell/DeadEndView';

/** Any address that the app does not know. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return <DeadEndView title={t('titles.NotFound')} message={t('notFound')} />;
}
