import { type Conversation, routes } from '@bpc/protocol';
import { useApi, useEngine } from '../session/useWorkspace';
import { useSavedChoice } from '../settings/useSavedChoice';

/** One of my own settings for a conversation. */
export function useMembershipChoice<Name extends 'notify' | 'favourite'>(
  conversation: Conversation,
  name: Name,
): [Conversation[Name], (choice: Conversation[Name]) => void] {
  const api = useApi();
  const { conversations } = useEngine();
  const { id } = conversation;
  return useSavedChoice(`${name}/${id}`, conversation[name], async (choice) => {
    conversations.applyStanding(await api.call(routes.updateMembership, { params: { id }, body: { [name]: choice } }));
  });
}
