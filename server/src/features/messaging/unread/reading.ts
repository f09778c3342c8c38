import { type Message, type Notify, type ReadMark, type Refusal, showsInRoom, type Standing } from '@bpc/protocol';
import { timestamp } from '../../../platform/clock';
import type { Handle, Transaction } from '../../../platform/database/database';
import { GroupCommit } from '../../../platform/database/groupCommit';
import { flag } from '../../../platform/database/schema';
import type { Platform } from '../../../platform/platform';
import { channels } from '../../../platform/realtime/realtime';
import { notFound } from '../../../platform/refusals';
import { requireMember, requireReadable } from '../access';
import type { DutyDesk } from '../duty';
import type { Ledgers } from '../ledger';
import type { MessagingSignals, ReadStep, Revision } from '../signals';
import { findFollow, saveFollows } from '../threads/store';
import { findStandings, type Whose } from './standings';
import { advanceThreadMarks, findMark, findYetToRead, holdShownMarks, type Seat, updateMembership } from './store';

type Read = ReadMark & Seat;

const maxBatch = 200;

const mentionKey = ({ mentionIds, mentionsRoom }: Message): string => `${mentionsRoom}${mentionIds?.join()}`;
const changesCounts = ({ before, after }: Revision): boolean =>
  before.deletedAt !== after.deletedAt || mentionKey(before) !== mentionKey(after);

/** Read marks and a member's own settings. Every change of a count, but for a new message, is announced here. */
export class Reading {
  private readonly commits = new GroupCommit((reads: Read[]) => this.commit(reads), maxBatch);

  constructor(
    private readonly platform: Platform,
    private readonly ledgers: Ledgers,
    private readonly signals: MessagingSignals,
    private readonly hours: DutyDesk,
  ) {
    signals.written.listen((tx, { revised }) => {
      for (const { after: message } of revised.filter(changesCounts)) {
        const { conversationId } = message;
        // An edit that mentions someone in a reply also makes them follow, which can bring in later replies.
        const thread = message.threadId ? [{ ...message, alsoToRoom: undefined }] : [];
        const affected = async (db: Handle): Promise<string[]> =>
          (await Promise.all([message, ...thread].map((each) => findYetToRead(db, each)))).flat();
        tx.afterCommit(() =>
          this.announce(async (db) => [{ conversationIds: [conversationId], userIds: await affected(db) }]),
        );
      }
    });
  }

  async markRead(userId: string, mark: ReadMark): Promise<void> {
    const refusal = await this.commits.add({ ...mark, userId });
    if (refusal) throw refusal;
  }

  async markAllRead(userId: string): Promise<void> {
    const standings = await this.platform.database.snapshot((db) => findStandings(db, { userIds: [userId] }));
    const unread = standings.filter(({ standing }) => standing.unreadCount > 0);
    await Promise.all(unread.map(({ standing: { conversationId } }) => this.commits.add({ conversationId, userId })));
  }

  /** The only way for a mark to move back. For a reply, it follows the thread too. */
  async markUnread(userId: string, messageId: string): Promise<Standing> {
    const conversationId = await this.ledgers.write(async (ledger) => {
      const { tx } = ledger;
      const message = await requireReadable(tx, messageId, userId);
      const { conversationId, threadId, seq } = message;
      await ledger.lockAsMember(conversationId, userId);
      if ((await this.hours.rota.offAmong(tx, [userId])).size > 0) await holdShownMarks(tx, { conversationId, userId });
      if (threadId && !showsInRoom(message)) {
        const follow = await findFollow(tx, threadId, userId);
        const readSeq = Math.min(seq - 1, follow?.following ? follow.readSeq : seq);
        await saveFollows(tx, [{ threadId, userId, conversationId, following: 1, readSeq }]);
        await this.restamp(tx, conversationId, userId);
      } else {
        const mark = await findMark(tx, { conversationId, userId });
        await this.restamp(tx, conversationId, userId, { readSeq: Math.min(seq - 1, mark?.readSeq ?? seq) });
      }
      return conversationId;
    });
    return this.standing(userId, conversationId);
  }

  async updateSettings(
    userId: string,
    conversationId: string,
    { notify, favourite }: { notify?: Notify; favourite?: boolean },
  ): Promise<Standing> {
    await this.platform.database.write(async (tx) => {
      await requireMember(tx, conversationId, userId);
      await this.restamp(tx, conversationId, userId, {
        notify,
        favourite: favourite === undefined ? undefined : flag(favourite),
      });
    });
    return this.standing(userId, conversationId);
  }

  /** Records a change to a member's own side of a conversation, and tells their devices. */
  async restamp(
    tx: Transaction,
    conversationId: string,
    userId: string,
    changes: Parameters<typeof updateMembership>[2] = {},
  ): Promise<void> {
    await updateMembership(tx, { conversationId, userId }, changes);
    tx.afterCommit(() => this.announce(() => [{ conversationIds: [conversationId], userIds: [userId] }]));
  }

  private async standing(userId: string, conversationId: string): Promise<Standing> {
    const [own] = await this.platform.database.snapshot((db) =>
      findStandings(db, { userIds: [userId], conversationIds: [conversationId] }),
    );
    if (!own) throw notFound('conversation');
    return own.standing;
  }

  private commit(reads: Read[]): Promise<(Refusal | undefined)[]> {
    return this.platform.database.write(async (tx) => {
      const refusals: (Refusal | undefined)[] = [];
      const steps: ReadStep[] = [];
      const offDuty = await this.hours.rota.offAmong(tx, [...new Set(reads.map(({ userId }) => userId))]);
      for (const given of reads) {
        const read = { ...given, discreet: offDuty.has(given.userId) };
        const mark = await findMark(tx, read);
        refusals.push(mark ? undefined : notFound('conversation'));
        const step = mark && (await this.advance(tx, read, mark.readSeq, Math.min(read.seq ?? Infinity, mark.lastSeq)));
        if (step) steps.push(step);
      }
      const readers = new Map<string, string[]>();
      for (const { conversationId, userId } of steps)
        readers.set(conversationId, [...(readers.get(conversationId) ?? []), userId]);
      if (steps.length === 0) return refusals;
      tx.afterCommit(() =>
        this.announce(() =>
          [...readers].map(([conversationId, userIds]) => ({ conversationIds: [conversationId], userIds })),
        ),
      );
      await this.signals.read.emit(tx, steps);
      return refusals;
    });
  }

  /** What is read off duty shows only with the next read on duty. Shown as a shift starts, it would betray the night. */
  private async advance(
    tx: Transaction,
    read: Read & Pick<ReadStep, 'discreet'>,
    fromSeq: number,
    toSeq: number,
  ): Promise<ReadStep | undefined> {
    const { conversationId, userId, threadId = null, seq, discreet } = read;
    if (discreet) await holdShownMarks(tx, read);
    const mark = { readSeq: toSeq, shownSeq: discreet ? undefined : null };
    const lastReadAt = timestamp(this.platform.clock);
    const readsThreads = threadId !== null || seq === undefined;
    const threadsMoved = readsThreads && (await advanceThreadMarks(tx, read, threadId ?? undefined, mark));
    const timelineMoved = !threadId && toSeq > fromSeq;
    if (threadsMoved) await updateMembership(tx, read, { lastReadAt });
    if (timelineMoved) await updateMembership(tx, read, { ...mark, lastReadAt }, toSeq);
    if (!threadsMoved && !timelineMoved) return undefined;
    return {
      conversationId,
      userId,
      discreet,
      threadId,
      everything: readsThreads && !threadId,
      fromSeq: threadId ? 0 : fromSeq,
      toSeq,
    };
  }

  /** Who is affected is decided in the snapshot that counts, so a mark that moves meanwhile is not missed. */
  private async announce(choose: (db: Handle) => Promise<Whose[]> | Whose[]): Promise<void> {
    const { database, realtime } = this.platform;
    await database.snapshot(async (db) => {
      for (const whose of await choose(db)) {
        for (const { userId, standing } of await findStandings(db, whose)) {
          realtime.emit(channels.user(userId), 'unread:count', standing);
        }
      }
    });
  }
}
