// Written from each CRM's documentation and source. They show how answers are handled, not that the real one agrees.
import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener, type ServerResponse } from 'node:http';
import { createServer as createSecureServer, type ServerOptions } from 'node:https';
import type { AddressInfo } from 'node:net';
import { cleanUp } from '../support/cleanUp';

export const secret = 'key-that-must-stay-secret';

export interface Customer {
  id: string;
  first: string;
  last: string;
  company?: string;
  title?: string;
  /** Each as its calling code and the rest. */
  numbers: [string, string][];
}

export const maria: Customer = {
  id: 'm1',
  first: 'Maria',
  last: 'Lopez',
  company: 'Harbour Foods',
  title: 'Buyer',
  numbers: [['+1', '2025550143']],
};

export async function listen(handle: RequestListener, tls?: ServerOptions) {
  const server = (tls ? createSecureServer(tls, handle) : createServer(handle)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const stop = async () => {
    if (!server.listening) return;
    const closed = once(server.close(), 'close');
    server.closeAllConnections();
    await closed;
  };
  cleanUp(stop);
  return { url: `${tls ? 'https' : 'http'}://127.0.0.1:${(server.address() as AddressInfo).port}`, stop };
}

/** Answers in the CRM's place. Returning false, or calling `proceed` later, lets the CRM answer after all. */
export type Mishap = (response: ServerResponse, url: URL, proceed: () => void) => unknown;

export const reply =
  (status: number, body = '', headers = {}): Mishap =>
  (response) =>
    response.writeHead(status, headers).end(body);

type Respond = (customers: Customer[], url: URL, request: IncomingMessage) => object | number;

async function standIn<Connection>(respond: Respond, connectionTo: (url: string) => Connection) {
  const crm = { customers: [maria], requests: [] as URL[], mishap: undefined as Mishap | undefined };
  const server = await listen((request, response) => {
    const url = new URL(request.url!, server.url);
    const proceed = () => {
      const answer = respond(crm.customers, url, request);
      if (typeof answer === 'number') response.writeHead(answer).end();
      else response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(answer));
    };
    crm.requests.push(url);
    if (!crm.mishap || crm.mishap(response, url, proceed) === false) proceed();
  });
  return Object.assign(crm, server, { connection: connectionTo(server.url) });
}

/** Its key may read contacts and accounts, but not leads. Without `counts`, the total only says whether more follow. */
export const startEspoCrm = ({ counts = true } = {}) =>
  standIn(
    (customers, { pathname, searchParams: query }, { headers }) => {
      const [, entity, id] = /^\/crm\/api\/v1\/(Contact|Lead|Account)(?:\/(.+))?$/.exec(pathname) ?? [];
      if (!entity) return 404;
      if (headers['x-api-key'] !== secret) return 401;
      const [offset, maxSize] = [Number(query.get('offset')), Number(query.get('maxSize') ?? 200)];
      if (entity === 'Lead' || maxSize > 200) return 403;
      const typed = ({ numbers }: Customer) => numbers.map(([code, rest]) => `${code} ${rest}`);
      const rowOf = (one: Customer) => ({
        id: one.id,
        name: `${one.first} ${one.last}`,
        accountName: one.company ?? null,
        title: one.title ?? null,
        phoneNumber: typed(one)[0] ?? null,
      });
      const one = customers.find((customer) => customer.id === id);
      if (id) return one ? { ...rowOf(one), phoneNumberData: typed(one).map((phoneNumber) => ({ phoneNumber })) } : 404;
      const end = query.get('where[0][value]');
      const all = (entity === 'Contact' ? customers : []).filter(
        ({ numbers }) => !end || numbers.some((parts) => parts.join('').endsWith(end)),
      );
      const uncounted = offset + maxSize < all.length ? -1 : -2;
      return { total: counts ? all.length : uncounted, list: all.slice(offset, offset + maxSize).map(rowOf) };
    },
    (url) => ({ provider: 'espocrm' as const, url: `${url}/crm/`, apiKey: secret }),
  );

/** The connection is the example in docs/integrations.md. */
export const startTwenty = () =>
  standIn(
    (customers, { pathname, searchParams: query }, { headers }) => {
      if (pathname !== '/rest/people') return 404;
      if (headers.authorization !== `Bearer ${secret}`) return 401;
      const [, wanted] = /^phones\.primaryPhoneNumber\[eq\]:"(.*)"$/.exec(query.get('filter') ?? '') ?? [];
      if (wanted === undefined) return 400;
      const people = customers
        .filter(({ numbers }) => numbers[0]?.[1] === wanted)
        .map(({ id, first, last, company, title = '', numbers: [primary] }) => ({
          id,
          name: { firstName: first, lastName: last },
          jobTitle: title,
          company: company ? { name: company } : null,
          phones: { primaryPhoneCallingCode: primary![0], primaryPhoneNumber: primary![1], additionalPhones: null },
        }));
      return { data: { people }, pageInfo: { hasNextPage: false }, totalCount: people.length };
    },
    (url) => ({
      provider: 'http' as const,
      url: `${url}/rest/people?depth=1&filter=phones.primaryPhoneNumber[eq]:"{national}"`,
      headerName: 'Authorization',
      headerValue: `Bearer ${secret}`,
      resultsPath: 'data.people',
      namePath: 'name.firstName name.lastName',
      companyPath: 'company.name',
      titlePath: 'jobTitle',
      numberPath: 'phones.primaryPhoneCallingCode phones.primaryPhoneNumber',
      link: `${url}/object/person/{id}`,
    }),
  );
