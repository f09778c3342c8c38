import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

const client = new QueryClient({
  defaultOptions: { queries: { retry: false, gcTime: 0, staleTime: Infinity, networkMode: 'always' } },
});

/** A request that a screen makes once on opening, whether or not anyone is signed in. Nothing of it is kept. */
export function useEntryRequest<Answer>(queryKey: unknown[], queryFn: () => Promise<Answer>): UseQueryResult<Answer> {
  return useQuery({ queryKey, queryFn }, client);
}
