import type { Message, Thread } from '@bpc/protocol';
import type { Database, Handle } from '../../../platform/database/database';
import { flag } from '../../../platform/database/schema';
import { notFound } from '../../../platform/refusals';
import { requireReadable } from '../access';
import { findConversations } from '../conversations/store';
import type { Ledgers } from '../ledger';
import type { Reading } from '../unread/reading';
import { findFollow, saveFollows, setShownMark } from './store';
import { impliedFollowers } from './threadUpdates';

async function requireRoot(db: Handle, threadId: string, userId: string): Promise<Message> {
  const root = await requireReadable(db, threadId, userId);
  if (root.threadId || root.kind === 'system') throw notFound('thread');
  return root;
}

/** Following threads by choice. */
export class Threads {
  constructor(
    private readonly database: Database,
    private readonly ledgers: Ledgers,
    private readonly reading: Reading,
  ) {}

  get(userId: string, threadId: string): Promise<Thread> {
    return this.database.snapshot(async (db) => {
      const root = await requireRoot(db, threadId, userId);
      const follow = await findFollow(db, threadId, userId);
      if (follow) return { root, following: follow.following === 1, readSeq: follow.readSeq };
      const [conversation] = await findConversations(db, [root.conversationId]);
      const following = conversation !== undefined && impliedFollowers(root, conversation).includes(userId);
      return { root, following, readSeq: conversation?.lastSeq ?? 0 };
    });
  }

  async follow(userId: string, threadId: string, following: boolean): Promise<Thread> {
    await this.ledgers.write(async (ledger) => {
      const { tx } = ledger;
      const { conversationId } = await requireRoot(tx, threadId, userId);
      // Under the lock, so that a reply's list of followers is exact.
      const { lastSeq } = await ledger.lockAsMember(conversationId, userId);
      const before = await findFollow(tx, threadId, userId);
      if (before?.following === flag(following)) return;
      await saveFollows(tx, [{ threadId, userId, conversationId, following: flag(following), readSeq: lastSeq }]);
      // Following is not reading, so "Seen by" stays where it was.
      await setShownMark(tx, threadId, userId, before?.shownSeq ?? before?.readSeq ?? 0);
      await this.reading.restamp(tx, conversationId, userId);
    });
    return this.get(userId, threadId);
  }
}
