import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import type { ScreenProps } from '@/config/screens';
import { useTask } from '@/hooks/tasks/useTask';
import { ListPlaceholder } from '@/views/shell/ListPlaceholder';
import { ScreenTop } from '@/views/shell/ScreenTop';
import { TaskDetailView } from '@/views/tasks/TaskDetailView';

/** One task, at an address of its own. */
export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>): ReactElement {
  const { t } = useTranslation('tasks', { keyPrefix: 'detail' });
  const { task, gone, request } = useTask(route.params.taskId);
  const missing = { icon: 'checkbox-outline', message: t('gone') } as const;
  return (
    <Page>
      <ScreenTop title={t('title')} />
      {task && <TaskDetailView key={task.id} task={task} />}
      {gone && <EmptyState {...missing} />}
      {!task && !gone && <ListPlaceholder request={request} {...missing} />}
    </Page>
  );
}
