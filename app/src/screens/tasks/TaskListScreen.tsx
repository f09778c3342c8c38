import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import { useLayout } from '@/hooks/shell/useLayout';
import { TaskListView } from '@/views/tasks/TaskListView';

/** The lists on a phone. When wide the navigator shows them, and this is the room for a task. */
export function TaskListScreen(): ReactElement {
  const { t } = useTranslation('tasks');
  return (
    <Page>{useLayout().wide ? <EmptyState icon="checkbox-outline" message={t('pick')} /> : <TaskListView />}</Page>
  );
}
