import { useEffect } from 'react';
import { closeSearch, startSearch } from '@/stores/searchStore';
import { useGoTo } from '../shell/useGoTo';
import { useLayout } from '../shell/useLayout';
import { useOpenConversationId } from '../shortcuts/useOpenConversationId';
import { useStrokes } from '../shortcuts/useStrokes';

/** Brings up the search, within a conversation if one is given. When wide, that stays open beside it. */
export function useStartSearch(): (conversationId: string | undefined) => void {
  const goTo = useGoTo();
  const { wide } = useLayout();
  return (conversationId) => {
    if (!wide || !conversationId) goTo('ConversationList');
    startSearch(conversationId);
  };
}

/** Ctrl or Cmd with F searches the open conversation. Held while signed in, so nobody inherits a search. */
export function useSearchShortcut(): void {
  const start = useStartSearch();
  const readOpenId = useOpenConversationId();
  useEffect(() => closeSearch, []);
  useStrokes(({ key, command, alt, shift, covered }) => {
    const conversationId = command && !alt && !shift && !covered && key.toLowerCase() === 'f' && readOpenId();
    if (conversationId) start(conversationId);
    return Boolean(conversationId);
  });
}
