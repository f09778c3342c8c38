import { lightFormat } from 'date-fns/lightFormat';
import { type ReactElement, useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMemberIds } from '@/hooks/composer/useMemberIds';
import { useToday } from '@/hooks/conversations/useToday';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useColleagues, usePeople } from '@/hooks/session/usePeople';
import type { TaskForm } from '@/hooks/tasks/useTaskForm';
import { makeStyles } from '@/theme';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { SelectField } from '../common/SelectField';
import { DayField } from '../hours/DayField';

interface TaskFieldsProps {
  control: TaskForm['control'];
  autoFocus?: boolean;
  onSubmit: () => void;
}

/** A task's title, assignee and due date. In a conversation, only its members are offered. */
export function TaskFields({ control, autoFocus, onSubmit }: TaskFieldsProps): ReactElement {
  const { t } = useTranslation('tasks', { keyPrefix: 'form' });
  const styles = useStyles();
  const today = useToday();
  const [conversationId, assigneeId] = useWatch({ control, name: ['conversationId', 'assigneeId'] });
  const { field: due, fieldState } = useController({ control, name: 'dueDate' });
  const hasDate = due.value !== null;
  const conversation = useConversation(conversationId);
  const memberIds = useMemberIds(conversation, true);
  const [people, colleagues] = [usePeople(), useColleagues()];
  const assignees = useMemo(() => {
    const isOffered = (id: string): boolean => colleagues.has(id) && (!conversation || (memberIds?.has(id) ?? true));
    const offered = [...people.values()].filter(({ id }) => id === assigneeId || isOffered(id));
    return [
      { value: '', label: t('nobody') },
      ...offered.map(({ id, displayName }) => ({ value: id, label: displayName })),
    ];
  }, [people, colleagues, conversation, memberIds, assigneeId, t]);
  return (
    <>
      <FormField control={control} name="title" label={t('title')} autoFocus={autoFocus} onSubmitEditing={onSubmit} />
      <SelectField control={control} name="assigneeId" label={t('assignee')} options={assignees} />
      <View style={styles.due}>
        {hasDate && (
          <View style={styles.day}>
            <DayField
              label={t('dueDate')}
              value={due.value ?? ''}
              onChange={due.onChange}
              error={fieldState.error?.message}
            />
          </View>
        )}
        {/* One button for both, so that it keeps the focus. */}
        <Button
          compact
          variant="secondary"
          icon={hasDate ? undefined : 'calendar-outline'}
          label={t(hasDate ? 'remove' : 'addDate')}
          spokenLabel={t(hasDate ? 'removeDate' : 'addDate')}
          onPress={() => due.onChange(hasDate ? null : lightFormat(today, 'yyyy-MM-dd'))}
        />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  due: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.sm },
  day: { flexGrow: 1 },
}));
