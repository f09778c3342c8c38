import { type Message, type MessageExtras, type NewMessage, showsInRoom, type SystemEvent } from '@bpc/protocol';
import { v7 as timeOrderedId } from 'uuid';
import { timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { notFound } from '../../platform/refusals';
import { conversationChannel, requireMember } from './access';
import { lockConversations, saveConversation, saveHeads, toInfo } from './conversations/store';
import { insertMessages, replaceMessages } from './messages/store';
import type { MessagingSignals, Revision } from './signals';
import type { ConversationRow } from './tables';

export type MessageDraft = Pick<Message, 'senderId' | 'kind' | 'body'> &
  Partial<Pick<Message, 'clientId' | 'threadId'>> &
  MessageExtras;

function byConversation<Item extends Message>(messages: Item[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const message of messages) {
    const group = groups.get(message.conversationId);
    if (group) group.push(message);
    else groups.set(message.conversationId, [message]);
  }
  return groups;
}

/**
 * One transaction's changes to conversations, and the only writer of messages. It holds each conversation's lock
 * while it hands out `seq` and `rev`, so both commit in order, and it broadcasts only after the commit.
 */
export class Ledger {
  private readonly conversations = new Map<string, ConversationRow>();
  private readonly added: NewMessage[] = [];
  private readonly revised = new Map<string, Revision>();
  private readonly amended = new Set<ConversationRow>();

  constructor(
    readonly tx: Transaction,
    readonly now: string,
  ) {}

  /** Name all conversations in one call where possible: taking locks in id order is what avoids deadlocks. */
  async lock(ids: string[]): Promise<void> {
    const missing = [...new Set(ids)].filter((id) => !this.conversations.has(id));
    if (missing.length === 0) return;
    for (const row of await lockConversations(this.tx, missing)) this.conversations.set(row.id, row);
  }

  async lockAsMember(id: string, userId: string): Promise<ConversationRow> {
    await this.lock([id]);
    await requireMember(this.tx, id, userId);
    return this.conversation(id);
  }

  conversation(id: string): ConversationRow {
    const conversation = this.conversations.get(id);
    if (!conversation) throw notFound('conversation');
    return conversation;
  }

  append(conversation: ConversationRow, draft: MessageDraft): NewMessage {
    const id = timeOrderedId();
    const message: NewMessage = {
      id,
      conversationId: conversation.id,
      clientId: id,
      seq: ++conversation.lastSeq,
      rev: ++conversation.rev,
      state: 'sent',
      attachmentIds: draft.attachments?.map((file) => file.id) ?? [],
      threadId: null,
      createdAt: this.now,
      editedAt: null,
      deletedAt: null,
      ...draft,
    };
    if (message.kind !== 'system') {
      conversation.lastActivityAt = this.now;
      if (showsInRoom(message)) conversation.previewSeq = message.seq;
    }
    this.added.push(message);
    return message;
  }

  /** Adds a system line. */
  note(conversation: ConversationRow, actorId: string, system: SystemEvent): void {
    this.append(conversation, { senderId: actorId, kind: 'system', body: '', system });
  }

  /** A stored message with this ledger's changes so far. */
  current(message: Message): Message {
    return this.revised.get(message.id)?.after ?? message;
  }

  /** The message that comes back gets its new `rev` when the ledger closes, after those of the new messages. */
  revise(message: Message, changes: Partial<Message>): Message {
    const revision = this.revised.get(message.id) ?? { before: message, after: { ...message } };
    this.revised.set(message.id, revision);
    return Object.assign(revision.after, changes);
  }

  /** Changes what every member sees of a conversation. */
  amend(conversation: ConversationRow, changes: Partial<ConversationRow>): void {
    if (!this.amended.has(conversation)) conversation.version += 1;
    this.amended.add(Object.assign(conversation, changes));
  }

  async close({ realtime }: Platform, signals: MessagingSignals): Promise<void> {
    const { tx, added } = this;
    const revised = [...this.revised.values()];
    const updated = revised.map(({ after }) => after);
    for (const message of updated) message.rev = ++this.conversation(message.conversationId).rev;
    const [news, updates] = [byConversation(added), byConversation(updated)];

    await insertMessages(tx, added);
    await replaceMessages(tx, updated);
    await saveHeads(
      tx,
      [...this.conversations.values()].filter(({ id }) => news.has(id) || updates.has(id)),
    );
    for (const conversation of this.amended) await saveConversation(tx, conversation);
    tx.afterCommit(() => {
      for (const row of this.amended) realtime.emit(conversationChannel(row.id), 'conversation:updated', toInfo(row));
      for (const [id, messages] of news) realtime.emit(conversationChannel(id), 'message:new', messages);
      for (const [id, messages] of updates) realtime.emit(conversationChannel(id), 'message:updated', messages);
    });
    if (added.length + revised.length > 0) await signals.written.emit(tx, { added, revised });
    const isRelayed = ({ conversationId }: Message): boolean => this.conversation(conversationId).relayed === 1;
    const relayed = { added: added.filter(isRelayed), revised: revised.filter(({ after }) => isRelayed(after)) };
    if (relayed.added.length + relayed.revised.length > 0) await signals.relayed.emit(tx, relayed);
  }
}

export class Ledgers {
  constructor(
    private readonly platform: Platform,
    private readonly signals: MessagingSignals,
  ) {}

  write<Result>(work: (ledger: Ledger) => Promise<Result>): Promise<Result> {
    return this.platform.database.write((tx) => this.within(tx, work));
  }

  /** For a transaction that another feature has begun. */
  async within<Result>(tx: Transaction, work: (ledger: Ledger) => Promise<Result>): Promise<Result> {
    const ledger = new Ledger(tx, timestamp(this.platform.clock));
    const result = await work(ledger);
    await ledger.close(this.platform, this.signals);
    return result;
  }
}
