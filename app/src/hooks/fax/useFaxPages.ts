import { type Fax, routes } from '@bpc/protocol';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import type { FaxBox } from '@/stores/faxBoxStore';
import { usePages } from '../session/usePages';
import { useApi } from '../session/useWorkspace';

/** My inbox or outbox, newest first, a page at a time. Any news of a fax fetches it again. */
export function useFaxPages(box: FaxBox): UseInfiniteQueryResult<Fax[]> {
  const api = useApi();
  return usePages(
    keyOf(routes.listFaxes, { query: { box } }),
    (before) => api.call(routes.listFaxes, { query: { box, before } }),
    ({ id }) => id,
  );
}
