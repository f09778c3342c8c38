import { randomUUID } from 'node:crypto';
import { type CallCard, type CallRecord, type CallRemote, type Message, Refusal } from '@bpc/protocol';
import type { Caller } from '../../platform/caller';
import type { Handle, Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { notFound } from '../../platform/refusals';
import type { Calls } from '../calls';
import type { Contacts } from '../contacts';
import { type Messaging, requireReadable } from '../messaging';
import { type CardQuery, deleteCards, findCards, insertCard } from './callStore';
import { type CardHeading, cardOf, headingOf, withBody } from './cardContent';
import type { Links } from './links';
import { customerOf, outsideNumberOf } from './parties';
import type { Sharing } from './sharing';
import type { CardRow } from './tables';

type PostedCard = CardRow & { card: CallCard; senderId: string };

interface Occasion {
  orgId: string;
  userId: string;
  callId: string;
}

/** The call cards in linked rooms: missed calls, shared notes, and who has called back. */
export class RoomCards {
  constructor(
    private readonly platform: Platform,
    private readonly features: { calls: Calls; contacts: Contacts; messaging: Messaging },
    private readonly links: Links,
    private readonly sharing: Sharing,
  ) {
    // A job, so that nothing about a room can hold up a call or fail it.
    const showing = platform.jobs.define('call-cards', (occasion: Occasion) =>
      platform.database.write((tx) => this.show(tx, occasion)),
    );
    features.calls.changed.listen(async (tx, changes) => {
      for (const { orgId, record, before, unanswered } of changes) {
        // Whoever was only being added to a call missed a colleague, whose call it is.
        const isMissed = unanswered && record.via?.how !== 'added';
        const isPlaced = record.direction === 'outbound' && !before;
        if (!(isMissed || isPlaced) || !outsideNumberOf(record) || record.label === 'spam') continue;
        await showing.schedule(tx, { orgId, userId: record.userId, callId: record.id });
      }
    });
    features.messaging.signals.written.listen(async (tx, { revised }) => {
      const deleted = revised.flatMap(({ before, after }) => (before.card && after.deletedAt ? after.id : []));
      if (deleted.length > 0) await deleteCards(tx, deleted);
    });
  }

  /** Those that a person can read now. */
  async find(db: Handle, userId: string, query: CardQuery): Promise<PostedCard[]> {
    const { lookups } = this.features.messaging;
    const rows = await findCards(db, { userId, lookups }, query);
    const messages = await lookups.findMessages(
      db,
      rows.map(({ messageId }) => messageId),
    );
    const byId = new Map(messages.map((message) => [message.id, message]));
    return rows.flatMap((row) => {
      const { card, senderId } = byId.get(row.messageId) ?? {};
      return card?.type === 'call_card' && senderId ? { ...row, card, senderId } : [];
    });
  }

  /** For other kinds of card: the rooms with which a person shares an outside party, and what to call the party. */
  async audienceOf(
    db: Handle,
    orgId: string,
    userId: string,
    party: CallRemote,
  ): Promise<{ roomIds: string[]; heading: CardHeading }> {
    const customer = await customerOf(db, this.features.contacts, orgId, party);
    const roomIds = await this.sharing.roomsFor(db, userId, customer.records);
    return { roomIds, heading: headingOf(party, party.remoteNumber ?? '', customer) };
  }

  /** The room gets this text and no more: later typing stays private until it is shared in its turn. */
  async shareNote({ userId, orgId }: Caller, callId: string, conversationId: string, note: string): Promise<void> {
    const { calls, contacts, messaging } = this.features;
    const call = await calls.history.get(userId, callId);
    const number = outsideNumberOf(call);
    await messaging.rooms.holding(userId, conversationId, async (tx) => {
      const customer = await customerOf(tx, contacts, orgId, call);
      const links = await this.links.about(tx, userId, customer.records);
      if (!number || !links.some((link) => link.conversationId === conversationId)) throw notFound('linked room');
      const content = withBody(cardOf(call, number, customer, note));
      const shared = await this.find(tx, userId, { kind: 'note', numbers: [number], position: call.position });
      const earlier = shared.find((card) => card.conversationId === conversationId && card.senderId === userId);
      const post = { conversationId, senderId: userId, clientId: randomUUID(), attachmentIds: [], ...content };
      await messaging.posting.check(tx, post);
      if (earlier) await this.revise(tx, earlier.messageId, ({ calledBack }) => ({ ...content.card, calledBack }));
      else await this.record(tx, await messaging.posting.postWithin(tx, post), call);
    });
    this.platform.realtime.emit(channels.user(userId), 'customers:changed', null);
  }

  /** For someone who used a card's button. It also settles the room's other missed calls from that number. */
  async reportCallBack(userId: string, messageId: string, callId: string): Promise<void> {
    const call = await this.features.calls.history.get(userId, callId);
    await this.platform.database.write(async (tx) => {
      const { card, conversationId } = await requireReadable(tx, messageId, userId);
      if (card?.type !== 'call_card') throw notFound('call card');
      if (call.direction !== 'outbound' || outsideNumberOf(call) !== card.number || call.startedAt < card.at) {
        throw new Refusal('invalid', 'That call did not return this one.');
      }
      await this.settle(tx, call, [card.number], [conversationId]);
      await this.markCalledBack(tx, messageId, call);
    });
  }

  private async show(tx: Transaction, { orgId, userId, callId }: Occasion): Promise<void> {
    const { calls, contacts, messaging } = this.features;
    const call = await calls.history.find(tx, userId, callId);
    const number = call && outsideNumberOf(call);
    if (!call || !number) return;
    const customer = await customerOf(tx, contacts, orgId, call);
    const roomIds = await this.sharing.roomsFor(tx, userId, customer.records);
    if (call.direction === 'outbound') return this.settle(tx, call, customer.numbers, roomIds);
    const post = { senderId: userId, attachmentIds: [], ...withBody(cardOf(call, number, customer, null)) };
    for (const conversationId of roomIds) {
      const clientId = `${call.position}:${conversationId}`;
      await this.record(tx, await messaging.posting.postWithin(tx, { ...post, conversationId, clientId }), call);
    }
  }

  /** A room that takes no posts, such as an archived one, goes without. */
  private async record(tx: Transaction, posted: Message | Refusal, { position }: CallRecord): Promise<void> {
    if (posted instanceof Refusal || posted.card?.type !== 'call_card') return;
    const { id: messageId, conversationId, card } = posted;
    const kind = card.note === null ? 'missed' : 'note';
    await insertCard(tx, { messageId, conversationId, position, kind, number: card.number });
  }

  private async settle(tx: Transaction, call: CallRecord, numbers: string[], roomIds: string[]): Promise<void> {
    const waiting = await this.find(tx, call.userId, { kind: 'missed', numbers });
    for (const roomId of roomIds) {
      const ids = waiting.flatMap(({ conversationId, card, messageId }) =>
        conversationId === roomId && card.at <= call.startedAt ? messageId : [],
      );
      for (const messageId of ids) await this.markCalledBack(tx, messageId, call);
      await deleteCards(tx, ids);
    }
  }

  private markCalledBack(tx: Transaction, messageId: string, { userId, startedAt: at }: CallRecord): Promise<void> {
    return this.revise(tx, messageId, (card) =>
      card.calledBack ? undefined : { ...card, calledBack: { userId, at } },
    );
  }

  private revise(tx: Transaction, messageId: string, change: (card: CallCard) => CallCard | undefined): Promise<void> {
    return this.features.messaging.revisions.reviseCard(tx, messageId, (card) => {
      const changed = card.type === 'call_card' ? change(card) : undefined;
      return changed && withBody(changed);
    });
  }
}
