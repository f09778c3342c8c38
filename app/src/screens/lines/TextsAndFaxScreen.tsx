import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import { tabIcons } from '@/config/screens';
import { useChannels } from '@/hooks/lines/useChannels';
import { useLayout } from '@/hooks/shell/useLayout';
import { TextsAndFaxView } from '@/views/lines/TextsAndFaxView';

/** The lists on a phone. When wide the navigator shows them, and this stands beside them. */
export function TextsAndFaxScreen(): ReactElement {
  const { t } = useTranslation('lines');
  const { wide } = useLayout();
  const hasLists = useChannels().length > 0;
  return (
    <Page>{wide ? hasLists && <EmptyState icon={tabIcons.Texts} message={t('pick')} /> : <TextsAndFaxView />}</Page>
  );
}
