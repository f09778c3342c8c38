import { routes } from '@bpc/protocol';
import { numbers } from '../calls/phones';
import type { TestPerson, TestServer } from '../support';

export const send = (person: TestPerson, to = numbers.customer, body = 'Hello', clientId?: string) =>
  person.call(routes.sendText, { body: { to, body, clientId } });

export const receive = (server: TestServer, body: string, from = numbers.customer, to = numbers.ana) =>
  server.running.features.textCarrier.deliver(from, to, body);

export const textsOf = async (person: TestPerson, query = {}) => (await person.call(routes.listTexts, { query })).items;

export const threadsOf = async (person: TestPerson) => (await person.call(routes.listTextThreads, { query: {} })).items;

export const lineTo = (person: TestPerson, party = numbers.customer) =>
  person.call(routes.getTextLine, { query: { with: party } });
