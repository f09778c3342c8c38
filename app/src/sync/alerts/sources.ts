import type { StoreApi } from 'zustand/vanilla';
import type { Cache } from '../cache';
import type { LiveCalls } from '../calls/liveCalls';
import type { ConversationBook } from '../conversations/conversationBook';
import type { Link } from '../link';
import type { OwnDuty } from '../ownDuty';

/** The parts of the sync engine that alerts follow. */
export interface AlertSources {
  userId: string;
  cache: Cache;
  link: Link;
  conversations: ConversationBook;
  calls: LiveCalls;
  duty: OwnDuty;
  catchingUp: StoreApi<boolean>;
}
