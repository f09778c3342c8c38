import { useEffect } from 'react';
import { useGoTo } from '../shell/useGoTo';

/** Opens a conversation once there is an id. It waits for a render, by which a form has dropped its discard guard. */
export function useReplaceWithConversation(conversationId: string | undefined): void {
  const goTo = useGoTo();
  useEffect(() => {
    if (conversationId) goTo('Conversation', { conversationId });
  }, [goTo, conversationId]);
}
