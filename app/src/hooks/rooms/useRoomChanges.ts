import { type RoomChanges, routes } from '@bpc/protocol';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import { useApi, useEngine, useMyId } from '../session/useWorkspace';

type Change<Input> = UseMutationResult<void, Error, Input>;

export function useUpdateRoom(id: string): Change<RoomChanges> {
  const api = useApi();
  const { conversations } = useEngine();
  return useMutation({
    async mutationFn(body) {
      conversations.applyAnswer(await api.call(routes.updateRoom, { params: { id }, body }));
    },
  });
}

function useRefetchMembers(id: string): () => Promise<void> {
  const queries = useQueryClient();
  return () => queries.invalidateQueries({ queryKey: keyOf(routes.listMembers, { params: { id } }) });
}

export function useAddMembers(id: string): Change<string[]> {
  const api = useApi();
  const { conversations } = useEngine();
  return useMutation({
    async mutationFn(userIds) {
      conversations.applyAnswer(await api.call(routes.addMembers, { params: { id }, body: { userIds } }));
    },
    onSuccess: useRefetchMembers(id),
  });
}

/** Removing myself is leaving. */
export function useRemoveMember(id: string): Change<string> {
  const api = useApi();
  const myId = useMyId();
  const { conversations } = useEngine();
  const refetchMembers = useRefetchMembers(id);
  return useMutation({
    async mutationFn(userId) {
      await api.call(routes.removeMember, { params: { id, userId } });
      if (userId === myId) conversations.applyRemoval(id);
      else await refetchMembers();
    },
  });
}
