import { routes } from '@bpc/protocol';
import { numbers, openPhones } from '../calls/phones';
import type { TestPerson } from '../support';

export const mobile = '+12025550144';

/** The customer Dana, linked to a private room of Ana and Cleo. Ben is not in it, and nobody shares yet. */
export async function openBakery() {
  const phones = await openPhones();
  const { ana, cleo, ring, pass } = phones;
  const addContact = (name: string, ...own: string[]) =>
    ana.call(routes.createContact, {
      body: { name, title: 'Owner', company: 'Harbour Bakery', numbers: own.map((number) => ({ number })) },
    });
  const dana = await addContact('Dana Whitfield', numbers.customer, mobile);
  const room = await ana.call(routes.createConversation, {
    body: { kind: 'room', name: 'Fit-out', memberIds: [cleo.id] },
  });
  const link = await cleo.call(routes.linkCustomer, { params: room, body: { contactId: dana.id } });
  return {
    ...phones,
    addContact,
    dana,
    room,
    link,
    share: (person: TestPerson, on = true, params = link) => person.call(routes.shareCalls, { params, body: { on } }),
    async miss(to = numbers.ana, from = numbers.customer) {
      const call = await ring(from, to, { hangUpAfterSec: 5 });
      await pass(5, 1);
      return call;
    },
    async cards(reader = cleo) {
      const { items } = await reader.call(routes.listMessages, { params: room, query: {} });
      return items.filter(({ card }) => card).sort((a, b) => a.seq - b.seq);
    },
  };
}

export const cardFor = (person: TestPerson, params: { id: string }) => person.call(routes.getCallerCard, { params });
