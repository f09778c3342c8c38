import { type TaskList, taskLists } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { UnderlinedTabs } from '@/components/common/UnderlinedTabs';
import { useLayout } from '@/hooks/shell/useLayout';
import { useTaskSummary } from '@/hooks/tasks/useTaskSummary';
import { openNewTask } from '@/stores/newTaskStore';
import { OfflineBar } from '../shell/OfflineBar';
import { TabTitleBar } from '../shell/TabTitleBar';
import { TaskRows } from './TaskRows';

interface TaskListViewProps {
  /** The task that is open beside the list, when wide. */
  selectedId?: string;
}

/** The Tasks tab's three lists. */
export function TaskListView({ selectedId }: TaskListViewProps): ReactElement {
  const { t } = useTranslation(['tasks', 'shell']);
  const [list, setList] = useState<TaskList>('assigned');
  const { unseen } = useTaskSummary();
  const { wide } = useLayout();

  const options = taskLists.map((value) => ({
    value,
    label: t(`lists.${value}`),
    mark: value === 'assigned' && list !== value && unseen > 0 ? t('lists.unseen', { count: unseen }) : undefined,
  }));
  return (
    <>
      <TabTitleBar
        title={t('shell:titles.Tasks')}
        actions={
          <Button
            compact
            yields
            variant="inverse"
            icon="add"
            label={t('add')}
            spokenLabel={t('addSpoken')}
            onPress={() => openNewTask()}
          />
        }
      />
      <UnderlinedTabs snug small={wide} label={t('lists.label')} options={options} value={list} onChange={setList} />
      <OfflineBar />
      <TaskRows key={list} list={list} selectedId={selectedId} />
    </>
  );
}
