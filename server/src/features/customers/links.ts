import {
  type Contact,
  type ConversationInfo,
  type CustomerLink,
  dialString,
  limits,
  mayPostInRoom,
  type NewLink,
  Refusal,
  type RoomCustomer,
} from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import { v7 as orderedId } from 'uuid';
import type { Caller } from '../../platform/caller';
import type { Handle, Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { notFound } from '../../platform/refusals';
import type { Contacts } from '../contacts';
import { conversationChannel, type Messaging, requireMember } from '../messaging';
import { deleteLink, findLinks, insertLink } from './linkStore';
import { companySubject, folded, subjectsOf } from './subjects';

function requireMayLink(room: ConversationInfo, userId: string): void {
  if (room.kind !== 'room') throw new Refusal('invalid', 'Only a room can be linked to a customer.');
  if (room.archived) throw new Refusal('archived', 'This room is archived, so it can only be read.');
  if (!mayPostInRoom(room, userId)) {
    throw new Refusal('forbidden', 'Only the owner links customers to an announcement room.');
  }
}

/** Which rooms are about which customers. A link is known to the room's members, and to nobody else. */
export class Links {
  constructor(
    private readonly platform: Platform,
    private readonly contacts: Contacts,
    private readonly messaging: Messaging,
  ) {}

  /** Those about any of these contacts or their companies, in rooms that the person is in. */
  about(db: Handle, userId: string, contacts: Contact[]): Promise<CustomerLink[]> {
    return this.find(db, userId, 'subject', contacts.flatMap(subjectsOf));
  }

  async require(db: Handle, userId: string, linkId: string): Promise<CustomerLink> {
    const [link] = await this.find(db, userId, 'id', [linkId]);
    if (!link) throw notFound('link');
    return link;
  }

  ofContact({ userId, orgId }: Caller, contactId: string): Promise<CustomerLink[]> {
    return this.platform.database.snapshot(async (db) =>
      this.about(db, userId, [await this.requireContact(db, orgId, contactId)]),
    );
  }

  ofRoom({ userId, orgId }: Caller, conversationId: string): Promise<RoomCustomer[]> {
    return this.platform.database.snapshot(async (db) => {
      await requireMember(db, conversationId, userId);
      const customers: RoomCustomer[] = [];
      for (const link of await this.find(db, userId, 'conversationId', [conversationId])) {
        const people = await this.behind(db, orgId, link);
        const numbers = people.flatMap(({ name, numbers }) =>
          numbers.map(({ label, ...line }) => ({
            name,
            label,
            number: dialString(line),
            shown: formatNumber(dialString(line)),
          })),
        );
        const name = (link.contactId && people[0]?.name) || link.name;
        customers.push({ ...link, name, numbers, gone: people.length === 0 });
      }
      return customers;
    });
  }

  add({ userId, orgId }: Caller, conversationId: string, { contactId, scope }: NewLink): Promise<CustomerLink> {
    return this.messaging.rooms.holding(userId, conversationId, async (tx, room, tell) => {
      requireMayLink(room, userId);
      const contact = await this.requireContact(tx, orgId, contactId);
      const name = scope === 'company' ? contact.company : contact.name;
      if (!name) throw new Refusal('invalid', 'This contact has no company.');
      const subject = scope === 'company' ? companySubject(orgId, name) : contactId;
      const same = (await this.find(tx, userId, 'subject', [subject])).find((link) => link.conversationId === room.id);
      if (same) return same;
      if ((await this.find(tx, userId, 'conversationId', [room.id])).length >= limits.customersPerRoom) {
        throw new Refusal('limit_reached', `A room can be linked to ${limits.customersPerRoom} customers.`);
      }
      const link = { id: orderedId(), conversationId, name, contactId: scope === 'company' ? null : contactId };
      await insertLink(tx, { ...link, subject });
      tell({ type: 'customer_linked', name });
      this.announce(tx, conversationId);
      return { ...link, sharing: null };
    });
  }

  async remove({ userId }: Caller, linkId: string): Promise<void> {
    const { conversationId } = await this.require(this.platform.database, userId, linkId);
    await this.messaging.rooms.holding(userId, conversationId, async (tx, room, tell) => {
      requireMayLink(room, userId);
      const { name } = await this.require(tx, userId, linkId);
      await deleteLink(tx, linkId);
      tell({ type: 'customer_unlinked', name });
      this.announce(tx, conversationId);
    });
  }

  private find(
    db: Handle,
    userId: string,
    column: Parameters<typeof findLinks>[2],
    values: string[],
  ): Promise<CustomerLink[]> {
    return findLinks(db, { userId, lookups: this.messaging.lookups }, column, values);
  }

  private async requireContact(db: Handle, orgId: string, contactId: string): Promise<Contact> {
    const [contact] = await this.contacts.directory.find(db, orgId, [contactId]);
    if (!contact) throw notFound('contact');
    return contact;
  }

  /** Of a company, the first people by name. */
  private async behind(db: Handle, orgId: string, { contactId, name }: CustomerLink): Promise<Contact[]> {
    if (contactId) return this.contacts.directory.find(db, orgId, [contactId]);
    const { items } = await this.contacts.search.page(db, orgId, { q: name, source: 'all', limit: limits.maxPageSize });
    return items.filter(({ company }) => folded(company ?? '') === folded(name)).slice(0, limits.pageSize);
  }

  private announce(tx: Transaction, conversationId: string): void {
    tx.afterCommit(() => this.platform.realtime.emit(conversationChannel(conversationId), 'customers:changed', null));
  }
}
