import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEngine } from '../session/useWorkspace';

/** Asks the server about a conversation that my list lacks, since a link can be newer than the cached list. */
export function useMembershipCheck(conversationId: string): UseQueryResult<null> {
  const { conversations } = useEngine();
  return useQuery({
    queryKey: ['membership check', conversationId],
    queryFn: () => conversations.refresh().then(() => null),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
}
