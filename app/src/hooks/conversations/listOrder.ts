import type { Conversation } from '@bpc/protocol';

export function byActivity(a: Conversation, b: Conversation): number {
  // Timestamps have one form, in UTC, so they sort as text.
  if (a.lastActivityAt !== b.lastActivityAt) return a.lastActivityAt > b.lastActivityAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

/** The person of a one-to-one chat, or myself for the chat that holds only me. */
export function partnerOf({ memberIds }: Conversation, myId: string): string[] {
  if (memberIds.length === 1) return memberIds;
  return memberIds.length === 2 ? memberIds.filter((id) => id !== myId) : [];
}

/** A direct chat that was opened and never written in. */
export const isUnstarted = ({ kind, lastMessage }: Conversation): boolean => kind === 'direct' && !lastMessage;
