import { type Contact, type ContactForm, namelessContact, notANumber, Refusal } from '@bpc/protocol';
import { parseParty } from '@bpc/protocol/numbers';
import type { Handle, Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { notFound } from '../../platform/refusals';
import { Signal } from '../../platform/signal';
import type { Accounts } from '../accounts';
import type { Directory } from './directory';
import { isIdTaken, lockSource } from './store';

/** The contacts that people keep by hand. Anyone in the organisation may change them. */
export class WorkContacts {
  readonly edited = new Signal<{ how: 'created' | 'updated' | 'deleted'; contact: Contact }>();

  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
    private readonly directory: Directory,
  ) {}

  /** Gives a CRM record too. */
  async get(db: Handle, orgId: string, id: string): Promise<Contact> {
    const [contact] = await this.directory.find(db, orgId, [id]);
    if (!contact) throw notFound('contact');
    return contact;
  }

  /** A repeat with the same `id` corrects the contact that the first made, unless it has been changed since. */
  create(orgId: string, { id, ...form }: ContactForm & { id?: string }): Promise<Contact> {
    return this.platform.database.write(async (tx) => {
      await lockSource(tx, orgId, '');
      if (!id || !(await isIdTaken(tx, id))) return this.save(tx, orgId, { ...form, newId: id });
      const [made] = await this.directory.find(tx, orgId, [id]);
      if (made?.rev !== 1 || made.externalId) throw new Refusal('conflict', 'A contact with this id exists already.');
      return this.save(tx, orgId, form, made);
    });
  }

  update(orgId: string, id: string, { rev, ...form }: ContactForm & { rev: number }): Promise<Contact> {
    return this.platform.database.write(async (tx) => {
      const before = await this.lock(tx, orgId, id);
      if (before.rev !== rev) throw new Refusal('conflict', 'Someone else has changed this contact in the meantime.');
      return this.save(tx, orgId, form, before);
    });
  }

  remove(orgId: string, id: string): Promise<void> {
    return this.platform.database.write(async (tx) => {
      const contact = await this.lock(tx, orgId, id);
      await this.directory.remove(tx, orgId, [id]);
      await this.edited.emit(tx, { how: 'deleted', contact });
    });
  }

  private async lock(tx: Transaction, orgId: string, id: string): Promise<Contact> {
    await lockSource(tx, orgId, '');
    const contact = await this.get(tx, orgId, id);
    if (contact.sourceId)
      throw new Refusal('forbidden', `This record is kept in ${contact.sourceName}. Change it there.`);
    return contact;
  }

  private async save(
    tx: Transaction,
    orgId: string,
    form: ContactForm & { newId?: string },
    before?: Contact,
  ): Promise<Contact> {
    if (!form.name && !form.company) throw new Refusal('invalid', `name: ${namelessContact}`);
    const { country } = await this.accounts.organisations.find(tx, orgId);
    const numbers = form.numbers.map(({ number, extension, label }, index) => {
      const party = parseParty(number, country);
      if (!party) throw new Refusal('invalid', `numbers.${index}.number: ${notANumber}`);
      return { number: party.number, extension: extension || party.extension, label };
    });
    const { ids } = await this.directory.put(tx, orgId, null, [{ ...form, numbers, id: before?.id, url: before?.url }]);
    const contact = await this.get(tx, orgId, ids[0] ?? '');
    if (contact.rev !== before?.rev) await this.edited.emit(tx, { how: before ? 'updated' : 'created', contact });
    return contact;
  }
}
