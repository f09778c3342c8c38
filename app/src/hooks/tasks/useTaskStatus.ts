import type { TaskStatus } from '@bpc/protocol';
import { useMutation } from '@tanstack/react-query';
import { notifyFailure } from '@/api/describeFailure';
import { useTaskActions } from './useTaskActions';

/** A task's status, and how to change it. A change shows at once, and goes back if it fails. */
export function useTaskStatus(id: string, saved: TaskStatus): [TaskStatus, (status: TaskStatus) => void] {
  const { change } = useTaskActions();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (status: TaskStatus) => change(id, { status }),
    onError: notifyFailure,
    // Quick taps reach the server in their order.
    scope: { id },
  });
  return [isPending ? variables : saved, (status) => mutate(status)];
}
