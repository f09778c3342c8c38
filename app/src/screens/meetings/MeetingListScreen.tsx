import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import { useLayout } from '@/hooks/shell/useLayout';
import { MeetingListView } from '@/views/meetings/MeetingListView';

/** The list on a phone. When wide the navigator shows the list, and this stands beside it. */
export function MeetingListScreen(): ReactElement {
  const { t } = useTranslation('meetings');
  const { wide } = useLayout();
  return <Page>{wide ? <EmptyState icon="videocam-outline" message={t('list.pick')} /> : <MeetingListView />}</Page>;
}
