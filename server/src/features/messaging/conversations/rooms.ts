import { randomUUID } from 'node:crypto';
import {
  type ConversationInfo,
  limits,
  type NewRoom,
  Refusal,
  type RoomChanges,
  type SystemEvent,
} from '@bpc/protocol';
import { v5 as nameBasedUuid } from 'uuid';
import type { Caller } from '../../../platform/caller';
import type { Transaction } from '../../../platform/database/database';
import { flag } from '../../../platform/database/schema';
import type { Accounts } from '../../accounts';
import { membersAmong, requireOwner, requireUnarchived } from '../access';
import type { Ledgers } from '../ledger';
import type { ConversationRow } from '../tables';
import type { Members } from './members';
import { insertConversation, toInfo } from './store';

const blank = {
  directKey: null,
  name: null,
  description: null,
  ownerId: null,
  archived: 0,
  open: 0,
  autoJoin: 0,
  announcement: 0,
  memberCount: 0,
  pinnedCount: 0,
  relayed: 0,
  version: 0,
  rev: 0,
  lastSeq: 0,
  previewSeq: 0,
} as const;

function toColumns({ name, description, ownerId, ...switches }: RoomChanges): Partial<ConversationRow> {
  const flags = (['archived', 'open', 'autoJoin', 'announcement'] as const).filter(
    (key) => switches[key] !== undefined,
  );
  return {
    ...Object.fromEntries(flags.map((key) => [key, flag(switches[key])])),
    ...(name && { name }),
    ...(ownerId && { ownerId }),
    ...(description !== undefined && { description: description || null }),
  };
}

function requireAdminForAutoJoin({ role }: Caller, { autoJoin }: RoomChanges, current = 0): void {
  if (autoJoin && !current && role !== 'admin') {
    throw new Refusal('forbidden', 'Only an administrator can make new people join a room.');
  }
}

/** Creating conversations, and the settings that a room's owner controls. */
export class Rooms {
  constructor(
    private readonly ledgers: Ledgers,
    private readonly members: Members,
    private readonly accounts: Accounts,
  ) {}

  async createRoom(caller: Caller, room: NewRoom): Promise<string> {
    requireAdminForAutoJoin(caller, room);
    const userIds = [...new Set([caller.userId, ...room.memberIds])];
    // A repeat works out the same id, which the table already holds.
    const id = room.clientId ? nameBasedUuid(room.clientId, caller.userId) : randomUUID();
    return this.create(caller, userIds, { ...toColumns(room), id, kind: 'room', ownerId: caller.userId });
  }

  async openDirect(caller: Caller, memberIds: string[]): Promise<string> {
    const userIds = [...new Set([caller.userId, ...memberIds])].sort();
    if (userIds.length > limits.directMembers) {
      throw new Refusal('limit_reached', `A direct chat holds at most ${limits.directMembers} people. Create a room.`);
    }
    return this.create(caller, userIds, { id: randomUUID(), kind: 'direct', directKey: userIds.join() });
  }

  /**
   * Runs another feature's work for a member, under the conversation's lock, so that they cannot leave halfway.
   * `tell` adds a system line. Work that does so must post nothing else.
   */
  holding<Result>(
    userId: string,
    id: string,
    work: (tx: Transaction, room: ConversationInfo, tell: (event: SystemEvent) => void) => Promise<Result>,
  ): Promise<Result> {
    return this.ledgers.write(async (ledger) => {
      const room = await ledger.lockAsMember(id, userId);
      return work(ledger.tx, toInfo(room), (event) => ledger.note(room, userId, event));
    });
  }

  update(caller: Caller, id: string, changes: RoomChanges): Promise<void> {
    const { userId } = caller;
    const { name, archived, ownerId } = changes;
    return this.ledgers.write(async (ledger) => {
      const room = await ledger.lockAsMember(id, userId);
      requireOwner(room, userId);
      requireAdminForAutoJoin(caller, changes, room.autoJoin);
      const onlyArchives = archived && Object.keys(changes).length === 1;
      if (archived !== false && !onlyArchives) requireUnarchived(room);
      if (ownerId && (await membersAmong(ledger.tx, id, [ownerId])).length === 0) {
        throw new Refusal('invalid', 'The new owner must be a member of the room.');
      }
      if (name && name !== room.name) ledger.note(room, userId, { type: 'renamed', name });
      if (ownerId && ownerId !== userId) ledger.note(room, userId, { type: 'owner_changed', userIds: [ownerId] });
      if (archived === !room.archived) ledger.note(room, userId, { type: archived ? 'archived' : 'unarchived' });
      ledger.amend(room, toColumns(changes));
    });
  }

  private create(
    { orgId }: Caller,
    userIds: string[],
    columns: Partial<ConversationRow> & Pick<ConversationRow, 'id' | 'kind'>,
  ): Promise<string> {
    return this.ledgers.write(async (ledger) => {
      await this.accounts.people.requireColleagues(ledger.tx, orgId, userIds);
      const row = { ...blank, orgId, lastActivityAt: ledger.now, ...columns };
      const { id, created } = await insertConversation(ledger.tx, row);
      if (created) {
        await ledger.lock([id]);
        await this.members.seat(ledger, ledger.conversation(id), userIds);
      }
      return id;
    });
  }
}
