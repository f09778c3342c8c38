import { type Message, Refusal } from '@bpc/protocol';
import { GroupCommit } from '../../../platform/database/groupCommit';
import type { Platform } from '../../../platform/platform';
import type { RateLimit } from '../../../platform/rateLimits';
import type { Ledgers } from '../ledger';
import { type Post, postBatch } from './postBatch';

const maxBatch = 500;

/** The one way for a person to post. It resolves only once the message is on disk. */
export class Posting {
  private readonly commits: GroupCommit<Post, Message | Refusal>;
  private readonly limit: RateLimit;

  constructor(platform: Platform, ledgers: Ledgers) {
    this.commits = new GroupCommit((posts) => ledgers.write((ledger) => postBatch(ledger, posts)), maxBatch);
    this.limit = platform.rateLimit({ name: 'messages', uses: 300, seconds: 10 });
  }

  async post(post: Post): Promise<Message> {
    await this.limit.use(post.senderId);
    const outcome = await this.commits.add(post);
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  }

  idle(): Promise<void> {
    return this.commits.idle();
  }
}
