import { type SeenTask, taskStatuses } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { notifyFailure } from '@/api/describeFailure';
import { FormScroll } from '@/components/common/FormScroll';
import { Notice } from '@/components/common/Notice';
import { RadioChoices } from '@/components/common/RadioChoices';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { Text } from '@/components/common/Text';
import { useMyId } from '@/hooks/session/useWorkspace';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useMarkTaskSeen } from '@/hooks/tasks/useMarkSeen';
import { useTaskActions } from '@/hooks/tasks/useTaskActions';
import { useTaskStatus } from '@/hooks/tasks/useTaskStatus';
import { useTaskWords } from '@/hooks/tasks/useTaskWords';
import { joinFacts } from '@/i18n/direction';
import { confirm } from '@/stores/confirmStore';
import { EditTaskForm } from './EditTaskForm';
import { TaskLinks } from './TaskLinks';

interface TaskDetailViewProps {
  task: SeenTask;
}

/** One task, with the controls that are mine to use. */
export function TaskDetailView({ task }: TaskDetailViewProps): ReactElement {
  const { t } = useTranslation('tasks');
  const goTo = useGoTo();
  const { remove } = useTaskActions();
  const { status, setStatus, failure } = useTaskStatus(task.id, task);
  const words = useTaskWords()({ ...task, status });
  const maySetStatus = useMyId() === task.assigneeId || task.editable;
  useMarkTaskSeen(task);

  async function askToDelete(): Promise<void> {
    const question = { title: t('detail.deleteTitle'), message: t('detail.deleteMessage'), destructive: true };
    if (!(await confirm({ ...question, confirmLabel: t('detail.deleteConfirm') }))) return;
    await remove(task.id);
    goTo('TaskList');
  }

  const options = taskStatuses.map((value) => ({ value, label: t(`status.${value}`) }));
  return (
    <FormScroll>
      <View>
        <Text role="heading" aria-level={2} variant="heading">
          {task.title}
        </Text>
        <Text variant="small" tone={words.overdue ? 'danger' : 'secondary'}>
          {joinFacts([words.status, words.assignee, words.due])}
        </Text>
      </View>
      {maySetStatus && (
        <Section title={t('status.label')}>
          <RadioChoices label={t('status.label')} options={options} value={status} onChange={setStatus} />
        </Section>
      )}
      <Notice kind="error" message={failure} />
      {task.editable && <EditTaskForm task={task} />}
      <TaskLinks task={task} />
      {task.editable && (
        <SettingRow
          danger
          icon="trash-outline"
          label={t('detail.delete')}
          onPress={() => void askToDelete().catch(notifyFailure)}
        />
      )}
    </FormScroll>
  );
}
