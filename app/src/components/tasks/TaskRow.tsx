import type { SeenTask, TaskList } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle';
import { useMyId } from '@/hooks/session/useWorkspace';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useTaskStatus } from '@/hooks/tasks/useTaskStatus';
import { useTaskWords } from '@/hooks/tasks/useTaskWords';
import { joinFacts } from '@/i18n/direction';
import { makeStyles } from '@/theme';
import { Dot } from '../common/Dot';
import { Icon } from '../common/Icon';
import { useIconButtonStyles } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { statusLooks } from './statusLooks';

interface TaskRowProps {
  task: SeenTask;
  list: TaskList;
  isNew: boolean;
  /** Open beside the list. */
  current: boolean;
}

/** A task in a list: its circle finishes it, and the rest opens it. */
export function TaskRow({ task, list, isNew, current }: TaskRowProps): ReactElement {
  const { id, title, creatorId, assigneeId, conversationId, editable } = task;
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  const { target } = useIconButtonStyles();
  const goTo = useGoTo();
  const myId = useMyId();
  const nameOf = usePersonName();
  const titleOf = useConversationTitle();
  const conversation = useConversation(conversationId ?? '');
  const { status, setStatus, failure } = useTaskStatus(id, task);
  const words = useTaskWords()({ ...task, status });

  const isDone = status === 'done';
  const who = list === 'assigned' ? creatorId !== myId && t('from', { name: nameOf(creatorId) }) : words.assignee;
  const context = joinFacts([who, conversation && titleOf(conversation), task.contact?.name]);
  const progress = joinFacts([status !== 'open' && words.status, !isDone && words.due]);
  return (
    <View style={[styles.row, current && styles.current]}>
      <Touchable
        role="checkbox"
        aria-label={t('check', { title })}
        aria-checked={isDone}
        disabled={!editable && assigneeId !== myId}
        onPress={() => setStatus(isDone ? 'open' : 'done')}
        style={target}
      >
        <Icon name={statusLooks[status].icon} tone={statusLooks[status].tone} size="lg" />
      </Touchable>
      <Touchable
        aria-label={joinFacts([title, isNew && t('unseen'), progress, context, failure])}
        aria-current={current}
        onPress={() => goTo('TaskDetail', { taskId: id })}
        style={styles.body}
      >
        <View style={styles.lines}>
          <Text numberOfLines={2} tone={isDone ? 'secondary' : 'primary'} style={isDone && styles.struck}>
            {title}
          </Text>
          {progress || context ? (
            <Text variant="small" tone="secondary" numberOfLines={2}>
              <Text variant="small" tone={words.overdue ? 'danger' : 'secondary'}>
                {progress}
              </Text>
              {progress && context ? ` · ${context}` : context}
            </Text>
          ) : null}
          {failure ? (
            <Text variant="small" tone="danger">
              {failure}
            </Text>
          ) : null}
        </View>
        {isNew && <Dot />}
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius, line }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: space.sm, borderRadius: radius.md },
  current: { backgroundColor: colors.selected },
  body: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.sm + space.xxs,
    borderRadius: radius.md,
    outlineOffset: -line.thick,
  },
  lines: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
