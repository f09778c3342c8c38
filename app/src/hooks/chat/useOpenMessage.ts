import type { Message } from '@bpc/protocol';
import { useCallback } from 'react';
import { useGoTo } from '../shell/useGoTo';

/** Opens any message among its neighbours. A reply opens in its thread. */
export function useOpenMessage(): (message: Pick<Message, 'conversationId' | 'id'>) => void {
  const goTo = useGoTo();
  return useCallback(({ conversationId, id }) => goTo('Conversation', { conversationId, message: id }), [goTo]);
}
