import { type Fax, routes } from '@bpc/protocol';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { isRefusedAs } from '@/api/failure';
import { keyOf } from '@/api/queryKeys';
import { itemsOf, type Pages } from '../session/usePages';
import { useRequest } from '../session/useRequest';

/** One fax of mine. Its row in a list stands in for it at first, and offline. */
export function useFax(id: string): { fax: Fax | undefined; gone: boolean; request: UseQueryResult<Fax> } {
  const lists = useQueryClient().getQueriesData<Pages<Fax>>({ queryKey: keyOf(routes.listFaxes) });
  const request = useRequest(routes.getFax, { params: { id } }, { staleTime: 0 });
  const gone = isRefusedAs(request.error, 'not_found', 'invalid');
  const listed = lists.flatMap(([, pages]) => (pages ? itemsOf(pages) : [])).find((fax) => fax.id === id);
  return { request, gone, fax: gone ? undefined : (request.data ?? listed) };
}
