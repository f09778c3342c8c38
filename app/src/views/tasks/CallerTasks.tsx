import type { SeenTask } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FactRow } from '@/components/customers/FactRow';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useTaskWords } from '@/hooks/tasks/useTaskWords';
import { joinFacts } from '@/i18n/direction';
import { minimiseCall } from '@/stores/callStore';
import { openNewTask } from '@/stores/newTaskStore';

interface CallerTasksProps {
  tasks: SeenTask[];
  name: string;
  contactId: string | null;
  /** Shows only the most pressing, and leads nowhere. */
  ringing?: boolean;
}

const mostShown = 5;

/** The caller card's rows for the open tasks about a caller, and for assigning another. */
export function CallerTasks({ tasks, name, contactId, ringing }: CallerTasksProps): ReactElement {
  const { t } = useTranslation('tasks');
  const goTo = useGoTo();
  const wordsOf = useTaskWords();
  const besideCall = (open: () => void) => (): void => {
    minimiseCall(true);
    open();
  };
  const assign = besideCall(() => openNewTask({ title: t('caller.title', { name }), contactId }));
  return (
    <>
      {tasks.slice(0, ringing ? 1 : mostShown).map((task) => {
        const { assignee, due } = wordsOf(task);
        const open = ringing ? undefined : besideCall(() => goTo('TaskDetail', { taskId: task.id }));
        return (
          <FactRow
            key={task.id}
            icon="checkbox-outline"
            text={task.title}
            lines={2}
            detail={joinFacts([assignee, due])}
            onPress={open}
          />
        );
      })}
      {!ringing && tasks.length > mostShown && <FactRow icon="ellipsis-horizontal" text={t('caller.more')} />}
      {!ringing && <FactRow icon="add-circle-outline" text={t('assign')} onPress={assign} />}
    </>
  );
}
