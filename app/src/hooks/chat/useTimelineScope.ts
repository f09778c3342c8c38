import type { Message } from '@bpc/protocol';
import { createContext, use } from 'react';
import type { Place } from '@/sync/drafts';

export interface TimelineScope {
  place: Place;
  /** The message that a link has just led to. */
  highlightedId?: string;
  openThread: (rootId: string) => void;
  markUnread: (message: Pick<Message, 'id' | 'seq' | 'threadId' | 'alsoToRoom'>) => void;
}

export const TimelineScopeContext = createContext<TimelineScope | undefined>(undefined);

/** The timeline that a row stands in. It changes only with the highlight. */
export function useTimelineScope(): TimelineScope {
  const scope = use(TimelineScopeContext);
  if (!scope) throw new Error('A message row must be inside a timeline.');
  return scope;
}
