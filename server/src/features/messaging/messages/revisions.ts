import {
  type Card,
  findMentions,
  limits,
  literalBody,
  mayPostInRoom,
  type Message,
  Refusal,
  withReaction,
} from '@bpc/protocol';
import type { Transaction } from '../../../platform/database/database';
import { membersAmong, requireReadable, requireUnarchived } from '../access';
import { toInfo } from '../conversations/store';
import type { Ledger, Ledgers } from '../ledger';
import type { ConversationRow } from '../tables';
import { summariseReplies } from '../threads/store';
import { ThreadUpdates } from '../threads/threadUpdates';
import { mentionExtras, requireContent } from './content';
import { findMessages, findQuoting } from './store';
import type { Urgency } from './urgency';

type Change = (ledger: Ledger, message: Message, conversation: ConversationRow) => Promise<Message> | Message;

function requireLive({ deletedAt }: Message): void {
  if (deletedAt) throw new Refusal('conflict', 'This message has been deleted.');
}

/** Changes to stored messages. Repeating one changes nothing more, so a queue can retry it safely. */
export class Revisions {
  constructor(
    private readonly ledgers: Ledgers,
    private readonly urgency: Urgency,
  ) {}

  edit(userId: string, messageId: string, body: string): Promise<Message> {
    return this.change(userId, messageId, async (ledger, message, { id }) => {
      if (message.senderId !== userId) throw new Refusal('forbidden', 'You can edit only your own messages.');
      requireLive(message);
      if (message.card) throw new Refusal('invalid', 'A card cannot be edited as text.');
      requireContent({ ...message, body });
      if (body === message.body) return message;
      const mentions = findMentions(body);
      const members = new Set(await membersAmong(ledger.tx, id, mentions.userIds));
      const extras = mentionExtras(mentions, (candidate) => members.has(candidate));
      const newlyMentioned = [...members].filter((member) => !message.mentionIds?.includes(member));
      await ThreadUpdates.followFromEdit(ledger, message, newlyMentioned);
      return ledger.revise(message, { body, editedAt: ledger.now, ...extras });
    });
  }

  /** Marking it again tries only those whom it has not yet reached. */
  markUrgent(userId: string, messageId: string): Promise<Message> {
    return this.change(userId, messageId, async (ledger, message) => {
      if (message.senderId !== userId) throw new Refusal('forbidden', 'You can mark only your own messages urgent.');
      requireLive(message);
      const marks = await this.urgency.mark(ledger, message);
      if (!marks) throw new Refusal('invalid', 'Only a direct message, or one that mentions someone, can be urgent.');
      const isSame = message.urgent && marks.urgentFor?.length === message.urgentFor?.length;
      return isSame ? message : ledger.revise(message, marks);
    });
  }

  delete(userId: string, messageId: string): Promise<Message> {
    return this.change(userId, messageId, async (ledger, message, conversation) => {
      if (message.senderId !== userId && conversation.ownerId !== userId) {
        throw new Refusal('forbidden', 'You can delete only your own messages, or those in a room that you own.');
      }
      if (message.deletedAt) return message;
      if (message.pin) ledger.amend(conversation, { pinnedCount: conversation.pinnedCount - 1 });
      for (const root of await findMessages(ledger.tx, message.threadId ? [message.threadId] : [])) {
        ledger.revise(root, { replies: await summariseReplies(ledger.tx, root.id, messageId) });
      }
      await this.emptyQuotes(ledger, messageId);
      const { id, conversationId, senderId, clientId, seq, kind, threadId, createdAt, alsoToRoom, replies } = message;
      // Whatever is not named here goes, so a field added later cannot outlive a deletion by oversight.
      const kept = { id, conversationId, senderId, clientId, seq, kind, threadId, createdAt, alsoToRoom, replies };
      const erased = Object.fromEntries(Object.keys(message).map((key) => [key, undefined]));
      const emptied = { state: 'sent' as const, body: '', attachmentIds: [], editedAt: null, deletedAt: ledger.now };
      return ledger.revise(message, { ...erased, ...kept, appName: message.appName, ...emptied });
    });
  }

  react(userId: string, messageId: string, emoji: string, on: boolean): Promise<Message> {
    return this.change(userId, messageId, (ledger, message) => {
      if (on) requireLive(message);
      const before = message.reactions ?? [];
      const reactions = withReaction(before, emoji, userId, on);
      if (reactions === before) return message;
      if (reactions.length > limits.emojiPerMessage) {
        throw new Refusal('limit_reached', `A message holds at most ${limits.emojiPerMessage} different reactions.`);
      }
      return ledger.revise(message, { reactions: reactions.length > 0 ? reactions : undefined });
    });
  }

  pin(userId: string, messageId: string, on: boolean): Promise<Message> {
    return this.change(userId, messageId, (ledger, message, conversation) => {
      if (!mayPostInRoom(toInfo(conversation), userId)) {
        throw new Refusal('forbidden', 'Only the owner pins messages in an announcement room.');
      }
      if (on === Boolean(message.pin)) return message;
      requireLive(message);
      const pinnedCount = conversation.pinnedCount + (on ? 1 : -1);
      if (pinnedCount > limits.pinsPerConversation) {
        throw new Refusal('limit_reached', `A conversation holds at most ${limits.pinsPerConversation} pins.`);
      }
      ledger.amend(conversation, { pinnedCount });
      return ledger.revise(message, { pin: on ? { userId, at: ledger.now } : undefined });
    });
  }

  /**
   * For the feature that posted a card. `change` gets the card as it is under the lock, and returns nothing to leave it.
   * A deleted card stays deleted. One in an archived room still changes, so that it never says what is no longer true.
   */
  reviseCard(
    tx: Transaction,
    messageId: string,
    change: (card: Card) => { card: Card; body: string } | undefined,
  ): Promise<void> {
    return this.ledgers.within(tx, async (ledger) => {
      await ledger.lock((await findMessages(tx, [messageId])).map(({ conversationId }) => conversationId));
      const [message] = await findMessages(tx, [messageId]);
      const changes = message?.card && change(message.card);
      if (changes) ledger.revise(message, { card: changes.card, body: literalBody(changes.body) });
    });
  }

  private change(userId: string, messageId: string, change: Change): Promise<Message> {
    return this.ledgers.write(async (ledger) => {
      const { conversationId } = await requireReadable(ledger.tx, messageId, userId);
      await ledger.lock([conversationId]);
      // Read again under the lock: the message, or the membership, may have changed while waiting for it.
      const message = await requireReadable(ledger.tx, messageId, userId);
      const conversation = ledger.conversation(conversationId);
      requireUnarchived(conversation);
      if (message.kind === 'system') throw new Refusal('invalid', 'A system line cannot be changed.');
      return change(ledger, message, conversation);
    });
  }

  /** Forwards live in other conversations. If locking those deadlocks, the database refuses and the app retries. */
  private async emptyQuotes(ledger: Ledger, messageId: string): Promise<void> {
    let known = -1;
    let copies = await findQuoting(ledger.tx, messageId);
    // A copy can itself be forwarded until its conversation is locked.
    while (copies.length > 0 && copies.length !== known) {
      known = copies.length;
      await ledger.lock(copies.map(({ conversationId }) => conversationId));
      copies = await findQuoting(ledger.tx, messageId);
    }
    for (const copy of copies) {
      if (!copy.quote) continue;
      const { id, conversationId, senderId, appName, createdAt } = copy.quote;
      ledger.revise(copy, { quote: { id, conversationId, senderId, appName, createdAt, body: '', deleted: true } });
    }
  }
}
