import type { AwayItemOf } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryRow } from '@/components/away/SummaryRow';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useTaskWords } from '@/hooks/tasks/useTaskWords';
import { joinFacts } from '@/i18n/direction';

interface AwayTaskRowProps {
  item: AwayItemOf<'task'>;
}

/** A task that I was given while away, and have not begun. */
export function AwayTaskRow({ item: { task } }: AwayTaskRowProps): ReactElement {
  const { t } = useTranslation('tasks');
  const goTo = useGoTo();
  const name = usePersonName()(task.creatorId);
  const { due } = useTaskWords()(task);
  return (
    <SummaryRow
      icon="checkbox-outline"
      title={task.title}
      detail={joinFacts([t('away'), t('from', { name }), due])}
      onPress={() => goTo('TaskDetail', { taskId: task.id })}
    />
  );
}
