import type { Message, TaskCard } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyId } from '@/hooks/session/useWorkspace';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useTaskStatus } from '@/hooks/tasks/useTaskStatus';
import { useTaskWords } from '@/hooks/tasks/useTaskWords';
import { joinFacts } from '@/i18n/direction';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { statusLooks } from '../tasks/statusLooks';
import { CardFoot } from './CardFoot';
import { CardFrame } from './CardFrame';

interface TaskCardViewProps {
  card: TaskCard;
  message: Pick<Message, 'senderId'>;
}

/** A task in its conversation. Its creator and assignee can finish it from here. */
export function TaskCardView({ card: { taskId, task }, message }: TaskCardViewProps): ReactElement {
  const { t } = useTranslation('tasks');

  const goTo = useGoTo();
  const myId = useMyId();
  const wordsOf = useTaskWords();
  const { status, setStatus, failure } = useTaskStatus(taskId, task ?? { title: '', status: 'open' });
  if (!task) return <CardFrame icon="trash-outline" tone="secondary" title={t('card.deleted')} />;

  const { title, assigneeId } = task;
  const words = wordsOf({ ...task, status });
  const isDone = status === 'done';
  return (
    <CardFrame {...statusLooks[status]} title={title} detail={joinFacts([words.assignee, words.due])}>
      <CardFoot
        state={
          <Text variant="label" tone={failure || words.overdue ? 'danger' : statusLooks[status].tone}>
            {failure ?? joinFacts([words.status, words.overdue && t('card.overdue')])}
          </Text>
        }
      >
        <Button
          compact
          variant="secondary"
          label={t('card.details')}
          spokenLabel={t('card.detailsSpoken', { title })}
          onPress={() => goTo('TaskDetail', { taskId })}
        />
        {[assigneeId, message.senderId].includes(myId) && (
          <Button
            compact
            variant={assigneeId === myId && !isDone ? 'primary' : 'secondary'}
            label={t(isDone ? 'card.reopen' : 'card.finish')}
            onPress={() => setStatus(isDone ? 'open' : 'done')}
          />
        )}
      </CardFoot>
    </CardFrame>
  );
}
