import type { SeenTask } from '@bpc/protocol';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { TaskFields } from '@/components/tasks/TaskFields';
import { markSaved, useFollowedForm } from '@/hooks/hours/useFollowedForm';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { useTaskActions } from '@/hooks/tasks/useTaskActions';
import { taskValues, useTaskForm } from '@/hooks/tasks/useTaskForm';
import { notify } from '@/utils/notify';

interface EditTaskFormProps {
  task: SeenTask;
}

/** A task's fields, for whoever may edit it. Only those that were changed are sent, so another device's edit stays. */
export function EditTaskForm({ task }: EditTaskFormProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const { change } = useTaskActions();
  const form = useTaskForm(task);
  const saved = useMemo(() => taskValues(task), [task]);
  useFollowedForm(form, saved);
  const { isDirty, dirtyFields } = form.formState;
  const { submit, busy, failure } = useSubmit(form, async (values) => {
    const sent = form.getValues();
    await change(task.id, Object.fromEntries(Object.entries(values).filter(([name]) => name in dirtyFields)));
    markSaved(form, sent);
    notify(t('form.saved'));
  });
  return (
    <>
      <TaskFields control={form.control} onSubmit={submit} />
      <Notice kind="error" message={failure} />
      {isDirty && <Button label={t('common:save')} busy={busy} onPress={submit} />}
    </>
  );
}
