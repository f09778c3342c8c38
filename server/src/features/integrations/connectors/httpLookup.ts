import { type ConnectionTo, isWebAddress, numberPlaceholder } from '@bpc/protocol';
import { nationalDigits, parseParty } from '@bpc/protocol/numbers';
import { type Connector, CrmFault, type CrmRecord } from './connector';
import { type CrmClient, readJson } from './crmClient';

type Settings = ConnectionTo<'http'>;

/** Reserved for fiction, so the test asks about nobody. */
const exampleNumber = '+12025550100';

function step(value: unknown, key: string): unknown[] {
  if (Array.isArray(value) && !/^\d+$/.test(key)) return value.flatMap((item) => step(item, key));
  if (value === null) return [null];
  return typeof value === 'object' && Object.hasOwn(value, key) ? [(value as Record<string, unknown>)[key]] : [];
}

/** What a path such as `phones.number` leads to. It passes through every item of a list, unless it names one. */
const valuesAt = (root: unknown, path: string): unknown[] =>
  (path ? path.split('.') : []).reduce((values, key) => values.flatMap((value) => step(value, key)), [root]);

const textsAt = (root: unknown, path: string): string[] =>
  valuesAt(root, path)
    .flat()
    .flatMap((value) => (typeof value === 'string' || typeof value === 'number' ? String(value) : []));

/** Several paths, with spaces between them, are read as one text. */
const textAt = (root: unknown, paths: string): string =>
  paths
    .split(' ')
    .flatMap((path) => (path ? textsAt(root, path).slice(0, 1) : []))
    .join(' ');

/** Asks any system that answers a GET with JSON. */
export class HttpLookup implements Connector<Settings> {
  constructor(
    private readonly settings: Settings,
    private readonly client: CrmClient,
    private readonly country: string,
  ) {}

  async check(): Promise<Settings> {
    await this.ask(exampleNumber);
    return this.settings;
  }

  async find(number: string): Promise<CrmRecord[]> {
    const { url, numberPath } = this.settings;
    const isForeign = parseParty(nationalDigits(number), this.country)?.number !== number;
    // With no number to check, the answer could be about someone at home who has the same digits.
    if (isForeign && !numberPath && !/\{(number|digits)\}/.test(url)) return [];
    return (await this.ask(number)).map((result, index) => this.toRecord(result, index, number));
  }

  private async ask(number: string): Promise<unknown[]> {
    const { url, headerName, headerValue, resultsPath } = this.settings;
    const forms: Record<string, string> = { number, digits: number.slice(1), national: nationalDigits(number) };
    const address = url.replace(numberPlaceholder, (_, form: string) => encodeURIComponent(forms[form] ?? ''));
    const headers = { accept: 'application/json', ...(headerValue && { [headerName]: headerValue }) };
    const answer = await this.client.send(address, { headers, expected: [404] });
    if (answer.status === 204) return [];
    const body = readJson(answer);
    if (answer.status === 404) return [];
    const results = valuesAt(body, resultsPath);
    if (results.length === 0) throw new CrmFault(`The answer from ${this.client.host} has no “${resultsPath}”.`);
    return results.flat().filter((result) => result !== null);
  }

  private toRecord(result: unknown, index: number, asked: string): CrmRecord {
    const { namePath, companyPath, titlePath, numberPath, link } = this.settings;
    const held = numberPath.includes(' ') ? [textAt(result, numberPath)] : textsAt(result, numberPath);
    return {
      id: textAt(result, 'id') || String(index),
      name: textAt(result, namePath),
      company: textAt(result, companyPath),
      title: textAt(result, titlePath),
      // Some systems store a whole number without its plus.
      phones: (numberPath ? held : [asked]).map((value) => ({ value: `+${value}` === asked ? asked : value })),
      link: isWebAddress(link)
        ? link.replace(/\{([^{}]+)\}/g, (_, path: string) => encodeURIComponent(textAt(result, path)))
        : textAt(result, link),
    };
  }
}
