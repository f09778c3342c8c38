import { type Conversation, type Notify, routes } from '@bpc/protocol';
import { useMutation } from '@tanstack/react-query';
import { notifyFailure } from '@/api/describeFailure';
import { useApi, useEngine } from '../session/useWorkspace';

/** My notification setting. A choice shows at once, and goes back if the server does not take it. */
export function useNotifyChoice({ id, notify }: Conversation): [Notify, (choice: Notify) => void] {
  const api = useApi();
  const { conversations } = useEngine();
  const { isPending, variables, mutate } = useMutation({
    // One at a time, so that the last choice is the one that stays.
    scope: { id: `notify/${id}` },
    mutationFn: (choice: Notify) => api.call(routes.updateMembership, { params: { id }, body: { notify: choice } }),
    onSuccess: (standing) => conversations.applyStanding(standing),
    onError: notifyFailure,
  });
  return [isPending ? variables : notify, mutate];
}
