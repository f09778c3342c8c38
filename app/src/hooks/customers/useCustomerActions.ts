import { type CallRecord, type CustomerLink, type NewLink, routes } from '@bpc/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import { customerLists } from '@/sync/customers';
import { useApi } from '../session/useWorkspace';

interface CustomerActions {
  link: (conversationId: string, link: NewLink) => Promise<CustomerLink>;
  unlink: (linkId: string) => Promise<void>;
  shareCalls: (linkId: string, on: boolean) => Promise<void>;
  shareNote: (callId: string, conversationId: string, text: string) => Promise<void>;
  chooseCaller: (callId: string, contactId: string) => Promise<CallRecord>;
}

/** Changes to links, sharing and caller cards. Each resolves once the screen shows its result. */
export function useCustomerActions(): CustomerActions {
  const api = useApi();
  const queries = useQueryClient();
  async function shown<Answer>(request: Promise<Answer>): Promise<Answer> {
    const answer = await request;
    await Promise.all(customerLists.map((route) => queries.invalidateQueries({ queryKey: keyOf(route) })));
    return answer;
  }
  return {
    link: (id, body) => shown(api.call(routes.linkCustomer, { params: { id }, body })),
    unlink: (id) => shown(api.call(routes.unlinkCustomer, { params: { id } })),
    shareCalls: (id, on) => shown(api.call(routes.shareCalls, { params: { id }, body: { on } })),
    shareNote: (id, conversationId, text) =>
      shown(api.call(routes.shareCallNote, { params: { id }, body: { conversationId, text } })),
    chooseCaller: (id, contactId) => shown(api.call(routes.chooseCaller, { params: { id }, body: { contactId } })),
  };
}
