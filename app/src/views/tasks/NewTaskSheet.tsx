import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { SelectField } from '@/components/common/SelectField';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { TaskFields } from '@/components/tasks/TaskFields';
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle';
import { useNewTask } from '@/hooks/tasks/useNewTask';
import type { TaskSeed } from '@/stores/newTaskStore';
import { makeStyles } from '@/theme';

interface NewTaskSheetProps {
  seed: TaskSeed;
}

/** "Assign task", over whichever screen asked for it. */
export function NewTaskSheet({ seed }: NewTaskSheetProps): ReactElement {
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  const titleOf = useConversationTitle();
  const { form, places, close, submit, busy, failure } = useNewTask(seed);
  const { control } = form;
  const isShared = useWatch({ control, name: 'conversationId' }) !== '';
  const options = [
    { value: '', label: t('form.nowhere') },
    ...places.map((place) => ({ value: place.id, label: titleOf(place) })),
  ];
  return (
    <Sheet visible title={t('assign')} onClose={close}>
      <View style={styles.fields}>
        <TaskFields autoFocus control={control} onSubmit={submit} />
        <View style={styles.place}>
          <SelectField control={control} name="conversationId" label={t('form.place')} options={options} />
          <Text variant="small" tone="secondary">
            {t(isShared ? 'form.shared' : 'form.private')}
          </Text>
        </View>
        <Notice kind="error" message={failure} />
        <Button label={t('form.submit')} busy={busy} onPress={submit} />
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({ fields: { gap: space.lg }, place: { gap: space.xs } }));
