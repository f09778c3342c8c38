import { type Message, Refusal } from '@bpc/protocol';
import type { Transaction } from '../../../platform/database/database';
import { GroupCommit } from '../../../platform/database/groupCommit';
import type { Platform } from '../../../platform/platform';
import type { RateLimit } from '../../../platform/rateLimits';
import { Ledger, type Ledgers } from '../ledger';
import { judgeBatch, type Post, postBatch } from './postBatch';
import type { Urgency } from './urgency';

const maxBatch = 500;

/** The one way for a person to post. It resolves only once the message is on disk. */
export class Posting {
  private readonly commits: GroupCommit<Post, Message | Refusal>;
  private readonly limit: RateLimit;

  constructor(
    platform: Platform,
    private readonly ledgers: Ledgers,
    private readonly urgency: Urgency,
  ) {
    this.commits = new GroupCommit((posts) => ledgers.write((ledger) => postBatch(ledger, posts, urgency)), maxBatch);
    this.limit = platform.rateLimit({ name: 'messages', uses: 300, seconds: 10 });
  }

  async post(post: Post): Promise<Message> {
    await this.limit.use(post.senderId);
    const outcome = await this.commits.add(post);
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  }

  /** Posts as part of another feature's transaction, as a scheduled message does. */
  async postWithin(tx: Transaction, post: Post): Promise<Message | Refusal> {
    const [outcome] = await this.ledgers.within(tx, (ledger) => postBatch(ledger, [post], this.urgency));
    return outcome as Message | Refusal;
  }

  /** Gives the message that posting would make now, or throws its refusal, and stores nothing. */
  async check(tx: Transaction, post: Post): Promise<Message> {
    // A ledger that is never closed writes nothing.
    const [outcome] = (await judgeBatch(new Ledger(tx, ''), [post])).outcomes;
    if (outcome instanceof Refusal) throw outcome;
    return outcome as Message;
  }
}
