import type { TaskStatus } from '@bpc/protocol';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { notify } from '@/utils/notify';
import { useTaskActions } from './useTaskActions';

interface StatusControl {
  status: TaskStatus;
  setStatus: (status: TaskStatus) => void;
  /** Stays until the task has the status that I asked for, or I try again. */
  failure?: string;
}

/** A task's status, and how to change it. A change shows at once, and goes back if it fails. */
export function useTaskStatus(id: string, { title, status }: { title: string; status: TaskStatus }): StatusControl {
  const { t } = useTranslation('tasks');
  const { change } = useTaskActions();
  const { mutate, isPending, isError, variables } = useMutation({
    mutationFn: (wanted: TaskStatus) => change(id, { status: wanted }),
    // It names the task, since a slow failure can come when another screen is open.
    onError: (error) => notify(t('status.failed', { title, reason: describeFailure(error) }), 'error'),
    // Quick taps reach the server in their order.
    scope: { id },
  });
  return {
    status: isPending ? variables : status,
    setStatus: (wanted) => mutate(wanted),
    failure: isError && variables !== status ? t('status.unsaved', { status: t(`status.${variables}`) }) : undefined,
  };
}
