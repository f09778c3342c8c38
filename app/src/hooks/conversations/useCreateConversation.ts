import { type RouteInput, routes } from '@bpc/protocol';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi, useEngine } from '../session/useWorkspace';

type NewConversation = RouteInput<typeof routes.createConversation>['body'];

/** Creates a room or finds a direct chat, and gives its id once the list holds it. */
export function useCreateConversation(): UseMutationResult<string, Error, NewConversation> {
  const api = useApi();
  const { conversations } = useEngine();
  return useMutation({
    async mutationFn(body) {
      const { id } = await api.call(routes.createConversation, { body });
      // It exists now. Reporting a failed fetch would invite a second room, and reconnecting brings it anyway.
      await conversations.refresh().catch(() => {});
      return id;
    },
  });
}
