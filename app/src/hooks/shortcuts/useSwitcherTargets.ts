import { badgeCount, type Conversation } from '@bpc/protocol';
import { useMemo, useState } from 'react';
import { nameSearch } from '@/utils/nameSearch';
import { byActivity, isUnstarted, partnerOf } from '../conversations/listOrder';
import { useConversationTitle } from '../messaging/useConversationTitle';
import { useColleagues } from '../session/usePeople';
import { useEngine, useMyId } from '../session/useWorkspace';
import { useOpenConversationId } from './useOpenConversationId';

/** A conversation, or else a person that I have no chat with. */
export interface SwitcherTarget {
  id: string;
  title: string;
  conversation?: Conversation;
}

const mostShown = 20;

function rankOf(conversation: Conversation, openId: string | undefined): number {
  if (conversation.id === openId || conversation.archived || isUnstarted(conversation)) return 2;
  return badgeCount(conversation) > 0 ? 0 : 1;
}

/** Where the switcher can go: the unread first, then the recent, then people. */
export function useSwitcherTargets(query: string): SwitcherTarget[] {
  const { conversations } = useEngine();
  const people = useColleagues();
  const myId = useMyId();
  const titleOf = useConversationTitle();
  const [openId] = useState(useOpenConversationId());
  // Taken once, so that a new message cannot move the row that Enter is about to open.
  const [mine] = useState(() =>
    [...conversations.store.getState().byId.values()].sort(
      (a, b) => rankOf(a, openId) - rankOf(b, openId) || byActivity(a, b),
    ),
  );
  const search = useMemo(() => {
    const partners = new Set(mine.flatMap((conversation) => partnerOf(conversation, myId)));
    const targets: SwitcherTarget[] = [
      ...mine.map((conversation) => ({ id: conversation.id, title: titleOf(conversation), conversation })),
      ...[...people.values()].flatMap(({ id, displayName }) => (partners.has(id) ? [] : { id, title: displayName })),
    ];
    return nameSearch(targets, ({ title }) => title);
  }, [mine, myId, people, titleOf]);
  return useMemo(() => search(query).slice(0, mostShown), [search, query]);
}
