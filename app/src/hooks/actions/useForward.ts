import { type Conversation, isBlank, mayPostInRoom, type Quote, routes } from '@bpc/protocol';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { ShownMessage } from '@/sync/outbox/entry';
import { nameSearch } from '@/utils/nameSearch';
import { byActivity, partnerOf } from '../conversations/listOrder';
import { useNameSearch } from '../conversations/useNameSearch';
import { useConversationTitle } from '../messaging/useConversationTitle';
import { useColleagues } from '../session/usePeople';
import { useApi, useEngine, useMyId } from '../session/useWorkspace';

export interface ForwardTarget {
  /** A conversation's id or, for a colleague with whom I have no chat yet, theirs. */
  id: string;
  title: string;
  conversation?: Conversation;
}

const titleOf = ({ title }: ForwardTarget): string => title;

interface ForwardTargets {
  shown: ForwardTarget[];
  /** The best match, if any, for the text as typed. `shown` may still be catching up with it. */
  best: () => ForwardTarget[];
}

/** Where I may post, most recently active first, and then the colleagues with whom I have no chat. */
export function useForwardTargets(query: string): ForwardTargets {
  const { byId } = useStore(useEngine().conversations.store);
  const people = useColleagues();
  const myId = useMyId();
  const nameOf = useConversationTitle();
  const targets = useMemo(() => {
    const open = [...byId.values()]
      .filter((conversation) => !conversation.archived && mayPostInRoom(conversation, myId))
      .sort(byActivity);
    const partners = new Set(open.flatMap((conversation) => partnerOf(conversation, myId)));
    return [
      ...open.map((conversation) => ({ id: conversation.id, title: nameOf(conversation), conversation })),
      ...[...people.values()]
        .filter(({ id }) => !partners.has(id))
        .map(({ id, displayName }) => ({ id, title: displayName })),
    ];
  }, [byId, people, myId, nameOf]);
  return {
    shown: useNameSearch<ForwardTarget>(targets, titleOf, query),
    best: () => (query.trim() ? nameSearch<ForwardTarget>(targets, titleOf)(query).slice(0, 1) : []),
  };
}

/** What forwarding a message passes on. A bare forward passes on what it holds. */
export function forwardedPart({
  id,
  conversationId,
  senderId,
  appName,
  body,
  createdAt,
  deletedAt,
  quote,
  attachments,
}: ShownMessage): Quote {
  return quote && isBlank(body) && !attachments
    ? quote
    : { id, conversationId, senderId, appName, body, attachments, createdAt, deleted: deletedAt !== null };
}

export function useForward(message: ShownMessage): (target: ForwardTarget, note: string) => Promise<void> {
  const api = useApi();
  const { outbox } = useEngine();
  return async ({ id, conversation }, note) => {
    const to =
      conversation ?? (await api.call(routes.createConversation, { body: { kind: 'direct', memberIds: [id] } }));
    const content = { body: note.trim(), attachmentIds: [], quoteId: message.id };
    await outbox.add(to.id, { type: 'send', content, quote: forwardedPart(message) });
  };
}
