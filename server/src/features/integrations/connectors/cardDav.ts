import { unescape } from 'node:querystring';
import type { ConnectionTo } from '@bpc/protocol';
import { readVCards } from '../../contacts/files/vcard';
import { type Connector, CrmFault, type CrmRecord } from './connector';
import type { CrmClient } from './crmClient';
import { readMultistatus, type Resource } from './multistatus';

type Settings = ConnectionTo<'carddav'>;

const namespaces = 'xmlns="DAV:" xmlns:c="urn:ietf:params:xml:ns:carddav" xmlns:s="http://calendarserver.org/ns/"';
/** Cards can hold photos, so few are fetched at a time. */
const cardsAtOnce = 100;
const booksNamed = 5;

const isBook = ({ types }: Resource): boolean => types.includes('addressbook');
const escapeXml = (text: string): string => text.replace(/[<>&]/g, (mark) => `&#${mark.charCodeAt(0)};`);
/** Servers spell one card's address in more than one way. */
const idOf = ({ href }: Resource): string => unescape(href.slice(href.lastIndexOf('/') + 1));

/** Reads one address book (RFC 6352). Its own search matches text, not numbers, so it is only ever listed. */
export class CardDav implements Connector<Settings> {
  constructor(
    private readonly settings: Settings,
    private readonly client: CrmClient,
  ) {}

  /** Given a server's or an account's address, it finds the book, as long as there is just one. */
  async check(): Promise<Settings> {
    const { url } = this.settings;
    const [here] = await this.properties(url, 0, '<current-user-principal/>');
    if (here && isBook(here)) return this.settings;
    const books = here && !here.types.includes('calendar') ? await this.booksOf(here) : [];
    const [book] = books;
    if (!book) throw this.notABook();
    if (books.length === 1) return { ...this.settings, url: book };
    throw new CrmFault(`This is not one address book. Enter one of these: ${books.slice(0, booksNamed).join(', ')}`);
  }

  async version(): Promise<string | undefined> {
    const [book] = await this.properties(this.settings.url, 0, '<s:getctag/>');
    return book?.properties.get('getctag');
  }

  async *list(): AsyncIterable<CrmRecord[]> {
    const listing = await this.properties(this.settings.url, 1);
    if (!listing.some(isBook)) throw this.notABook();
    if (listing.some(({ status = 200 }) => status !== 200 && status !== 404)) {
      throw new CrmFault(`${this.client.host} listed only part of the address book.`);
    }
    const members = listing.filter(({ types }) => !types.includes('collection'));
    let unread = 0;
    for (let start = 0; start < members.length; start += cardsAtOnce) {
      const asked = members.slice(start, start + cardsAtOnce);
      const answers = new Map((await this.fetchCards(asked)).map((answer) => [idOf(answer), answer]));
      yield asked.map(idOf).flatMap((id) => {
        const answer = answers.get(id);
        const [card] = readVCards(answer?.properties.get('address-data') ?? '');
        if (card?.whole) return { ...card, id };
        if (answer?.status !== 404) unread++;
        return [];
      });
    }
    if (unread > 0) throw new CrmFault(`${unread} of the cards at ${this.client.host} could not be read.`);
  }

  private async booksOf(start: Resource): Promise<string[]> {
    const resolve = (href: string): string => this.client.resolve(href, this.settings.url);
    const principal = start.properties.get('current-user-principal');
    if (!principal) return [];
    const [account] = await this.properties(resolve(principal), 0, '<c:addressbook-home-set/>');
    const home = account?.properties.get('addressbook-home-set');
    const members = home ? await this.properties(resolve(home), 1) : [];
    return members.filter(isBook).map(({ href }) => resolve(href));
  }

  private fetchCards(cards: Resource[]): Promise<Resource[]> {
    const hrefs = cards.map(({ href }) => `<href>${escapeXml(href)}</href>`).join('');
    const body = `<c:addressbook-multiget ${namespaces}><prop><c:address-data/></prop>${hrefs}</c:addressbook-multiget>`;
    return this.ask('REPORT', this.settings.url, 0, body);
  }

  private properties(url: string, depth: number, names = ''): Promise<Resource[]> {
    return this.ask('PROPFIND', url, depth, `<propfind ${namespaces}><prop><resourcetype/>${names}</prop></propfind>`);
  }

  private async ask(method: string, url: string, depth: number, data: string): Promise<Resource[]> {
    const { username, password } = this.settings;
    const headers = {
      depth: String(depth),
      'content-type': 'application/xml; charset=utf-8',
      ...(username && { authorization: `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}` }),
    };
    const answer = await this.client.send(url, { method, headers, data, expected: [400, 404, 405, 501] });
    if (answer.status !== 207) throw this.notABook();
    return readMultistatus(answer.text).catch(() => {
      throw new CrmFault(`The answer from ${this.client.host} was cut short, or is not CardDAV.`);
    });
  }

  private notABook(): CrmFault {
    return new CrmFault(`This is not an address book. Copy the CardDAV address that ${this.client.host} shows for it.`);
  }
}
