import { randomUUID } from 'node:crypto';
import { routes } from '@bpc/protocol';
import type { ContactEntry, ContactSource } from '../../src/features/contacts';
import type { TestPerson, TestServer } from '../support';

export const crm: ContactSource = { id: randomUUID(), name: 'Radicale', provider: 'carddav' };

export const numbered = (...numbers: string[]) => numbers.map((number) => ({ number }));

export const save = (person: TestPerson, name: string, number: string, details = {}) =>
  person.call(routes.createContact, { body: { name, numbers: numbered(number), ...details } });

export const lookUp = (person: TestPerson, number: string) => person.call(routes.lookUpNumber, { query: { number } });

export function put({ running }: TestServer, orgId: string, source: ContactSource | null, entries: ContactEntry[]) {
  return running.platform.database.write((tx) => running.features.contacts.directory.put(tx, orgId, source, entries));
}
