import type { Transaction } from '../../../platform/database/database';
import { flag } from '../../../platform/database/schema';
import type { Accounts, Removal } from '../../accounts';
import type { Ledger, Ledgers } from '../ledger';
import type { ConversationRow } from '../tables';
import type { Members } from './members';
import { conversationIdsOf } from './store';

/** What becomes of conversations when someone is deactivated or deleted, or comes back. */
export class Departures {
  constructor(
    private readonly ledgers: Ledgers,
    private readonly members: Members,
    private readonly accounts: Accounts,
  ) {}

  follow(): void {
    const { removed, returned } = this.accounts.people;
    removed.listen((tx, removal) => this.within(tx, removal.userId, (ledger, all) => this.leave(ledger, all, removal)));
    returned.listen(async (tx, { orgId, userId }) => {
      await this.within(tx, userId, (ledger, all) => this.reviewChats(ledger, all));
      await this.members.autoJoin(tx, orgId, [userId]);
    });
  }

  private within(
    tx: Transaction,
    userId: string,
    work: (ledger: Ledger, conversations: ConversationRow[]) => Promise<void>,
  ): Promise<void> {
    return this.ledgers.within(tx, async (ledger) => {
      const ids = await conversationIdsOf(tx, userId);
      await ledger.lock(ids);
      // They may have left one while its lock was awaited.
      const still = new Set(await conversationIdsOf(tx, userId));
      await work(
        ledger,
        ids.flatMap((id) => (still.has(id) ? ledger.conversation(id) : [])),
      );
    });
  }

  private async leave(ledger: Ledger, conversations: ConversationRow[], { userId, how }: Removal): Promise<void> {
    for (const room of conversations.filter(({ kind }) => kind === 'room')) {
      // Nobody could ever let them back into a private room that was theirs alone.
      const waitsForThem = how === 'deactivated' && room.memberCount === 1 && !room.open && !room.autoJoin;
      if (!waitsForThem) await this.members.unseat(ledger, room, userId, userId);
    }
    await this.reviewChats(ledger, conversations, userId);
  }

  /** A direct chat's people are fixed, so it is archived while fewer than two of them are left. */
  private async reviewChats(ledger: Ledger, conversations: ConversationRow[], leaverId?: string): Promise<void> {
    const peopleOf = ({ directKey }: ConversationRow): string[] => directKey?.split(',') ?? [];
    const chats = conversations.filter((chat) => peopleOf(chat).length > 1);
    const gone = await this.accounts.people.goneAmong(ledger.tx, chats.flatMap(peopleOf));
    for (const chat of chats) {
      const archived = flag(peopleOf(chat).filter((id) => id !== leaverId && !gone.has(id)).length < 2);
      if (archived !== chat.archived) ledger.amend(chat, { archived });
    }
  }
}
