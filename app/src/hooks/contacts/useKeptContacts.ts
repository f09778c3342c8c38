import { type Contact, type ContactPage, limits, type List, routes } from '@bpc/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import { useApi } from '../session/useWorkspace';

export const keptContactCount = 2 * limits.maxPageSize;

/** The first contacts by name, saved on the device for reading offline. */
export function useKeptContacts(): UseQueryResult<List<Contact>> {
  const api = useApi();
  return useQuery({
    queryKey: [...keyOf(routes.listContacts), 'kept'],
    async queryFn() {
      const items: Contact[] = [];
      let after: string | null = '';
      while (after !== null && items.length < keptContactCount) {
        const page: ContactPage = await api.call(routes.listContacts, { query: { after, limit: limits.maxPageSize } });
        items.push(...page.items);
        after = page.next;
      }
      return { items, more: after !== null };
    },
    staleTime: Infinity,
    meta: { keep: true },
  });
}
