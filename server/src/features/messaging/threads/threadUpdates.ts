import type { Message, NewMessage } from '@bpc/protocol';
import type { IsMember } from '../access';
import { toInfo } from '../conversations/store';
import type { Ledger } from '../ledger';
import type { ConversationRow, FollowRow } from '../tables';
import { findFollows, saveFollows, shownRepliers } from './store';

/** Who follows a thread without asking: its author, those it mentions, and everyone in a direct chat. */
export function impliedFollowers(root: Message, conversation: ConversationRow): string[] {
  return [root.senderId, ...(root.mentionIds ?? []), ...toInfo(conversation).memberIds];
}

/** What new replies do to their threads within one ledger: the summary on the root, and who follows. */
export class ThreadUpdates {
  private readonly byThread = new Map<string, Map<string, FollowRow>>();
  private readonly changed: FollowRow[] = [];

  private constructor(
    private readonly ledger: Ledger,
    private readonly isMember: IsMember,
    stored: FollowRow[],
  ) {
    for (const row of stored) this.followsOf(row.threadId).set(row.userId, row);
  }

  static async open(ledger: Ledger, roots: Pick<Message, 'id'>[], isMember: IsMember): Promise<ThreadUpdates> {
    return new ThreadUpdates(
      ledger,
      isMember,
      await findFollows(
        ledger.tx,
        roots.map(({ id }) => id),
      ),
    );
  }

  /** Members whom an edit newly mentions in a reply follow its thread from that reply on. */
  static async followFromEdit(ledger: Ledger, message: Message, memberIds: string[]): Promise<void> {
    if (!message.threadId) return;
    const updates = await ThreadUpdates.open(ledger, [{ id: message.threadId }], () => true);
    updates.follow(message.threadId, message, memberIds);
    await updates.save();
  }

  addReply(root: Message, reply: NewMessage): void {
    const { ledger } = this;
    const follows = this.followsOf(root.id);
    const implied = impliedFollowers(root, ledger.conversation(root.conversationId));
    // An unfollow stands against what is implied, but not against replying or being mentioned.
    const undecided = implied.filter((userId) => !follows.has(userId));
    this.follow(root.id, reply, [...undecided, reply.senderId, ...(reply.mentionIds ?? [])]);
    reply.followerIds = [...follows.values()].filter(({ following }) => following).map(({ userId }) => userId);

    const { count = 0, userIds = [] } = ledger.current(root).replies ?? {};
    const repliers = [...new Set([reply.senderId, ...userIds])].slice(0, shownRepliers);
    ledger.revise(root, { replies: { count: count + 1, userIds: repliers, lastAt: reply.createdAt } });
  }

  save(): Promise<void> {
    return saveFollows(this.ledger.tx, this.changed);
  }

  private follow(threadId: string, { conversationId, seq }: Message, userIds: string[]): void {
    const follows = this.followsOf(threadId);
    for (const userId of userIds) {
      if (follows.get(userId)?.following || !this.isMember(conversationId, userId)) continue;
      const row: FollowRow = { threadId, userId, conversationId, following: 1, readSeq: seq - 1 };
      follows.set(userId, row);
      this.changed.push(row);
    }
  }

  private followsOf(threadId: string): Map<string, FollowRow> {
    const follows = this.byThread.get(threadId) ?? new Map<string, FollowRow>();
    this.byThread.set(threadId, follows);
    return follows;
  }
}
