import type { ConnectionTo } from '@bpc/protocol';
import * as z from 'zod';
import { type Connector, CrmFault, type CrmRecord } from './connector';
import { type CrmAnswer, type CrmClient, readJson } from './crmClient';

const allEntities = ['Contact', 'Lead', 'Account'] as const;
type Entity = (typeof allEntities)[number];

/** `entities` are those that the key could read when it was connected, so that losing one later is an error. */
export type EspoSettings = ConnectionTo<'espocrm'> & { entities?: Entity[] };

const optionalText = z.string().nullish();
const rowSchema = z.object({
  id: z.string().min(1),
  name: optionalText,
  accountName: optionalText,
  title: optionalText,
  phoneNumber: optionalText,
  phoneNumberData: z.array(z.object({ phoneNumber: optionalText })).nullish(),
});
type Row = z.infer<typeof rowSchema>;
/** Where counting is switched off, `total` is -1 if more follow and -2 if none do. */
const pageSchema = z.object({ total: z.int(), list: z.array(rowSchema) });

const pageSize = 200;
/** Pages overlap by this many, which shows whether deletions have moved a record past the offset. */
const overlap = 10;
const maxCandidates = 5;
/** A number is stored as it was typed, so only its end is sure to be the same. */
const endDigits = 7;

export class EspoCrm implements Connector<EspoSettings> {
  private readonly site: string;

  constructor(
    private readonly settings: EspoSettings,
    private readonly client: CrmClient,
  ) {
    const { origin, pathname } = new URL(settings.url);
    this.site = origin + pathname.replace(/(\/api\/v1)?\/?$/, '');
  }

  async check(): Promise<EspoSettings> {
    const entities: Entity[] = [];
    for (const entity of allEntities) {
      const answer = await this.get(entity, { maxSize: '1' }, entity === 'Contact' ? [] : [403, 404]);
      if (answer.status >= 400) continue;
      this.read(answer, pageSchema);
      entities.push(entity);
    }
    return { ...this.settings, url: this.site, entities };
  }

  async *list(): AsyncIterable<CrmRecord[]> {
    for (const entity of this.settings.entities ?? []) yield* this.listOf(entity);
  }

  /** A list holds only each record's first number, so the others are found by asking. */
  async find(number: string): Promise<CrmRecord[]> {
    const search = {
      select: 'id',
      maxSize: String(maxCandidates),
      'where[0][type]': 'endsWith',
      'where[0][attribute]': 'phoneNumberNumeric',
      'where[0][value]': number.slice(-endDigits),
    };
    const found = (this.settings.entities ?? []).map(async (entity) => {
      const { list } = this.read(await this.get(entity, search), pageSchema);
      const reads = list.slice(0, maxCandidates).map(({ id }) => this.get(`${entity}/${encodeURIComponent(id)}`));
      return (await Promise.all(reads)).map((answer) => this.toRecord(entity, this.read(answer, rowSchema)));
    });
    return (await Promise.all(found)).flat();
  }

  private async *listOf(entity: Entity): AsyncIterable<CrmRecord[]> {
    const select = `id,name,phoneNumber,phoneNumberData${entity === 'Account' ? '' : ',accountName,title'}`;
    const query = { select, orderBy: 'createdAt', order: 'asc', maxSize: String(pageSize) };
    let lastId: string | undefined;
    for (let offset = 0; ;) {
      const { total, list } = this.read(await this.get(entity, { ...query, offset: String(offset) }), pageSchema);
      const more = total < 0 ? total === -1 : offset + list.length < total;
      const fresh = list.slice(list.findIndex(({ id }) => id === lastId) + 1);
      const skipped = lastId !== undefined && fresh.length === list.length;
      if (skipped || (more && (fresh.length === 0 || list.length < 2))) {
        throw new CrmFault(`The pages from ${this.client.host} did not join up. Its list may have just changed.`);
      }
      yield fresh.map((row) => this.toRecord(entity, row));
      if (!more) return;
      lastId = list.at(-1)?.id;
      offset += list.length - Math.min(overlap, Math.floor(list.length / 2));
    }
  }

  private get(path: string, query: Record<string, string> = {}, expected?: number[]): Promise<CrmAnswer> {
    const url = `${this.site}/api/v1/${path}?${new URLSearchParams(query).toString()}`;
    return this.client.send(url, { headers: { 'x-api-key': this.settings.apiKey }, expected });
  }

  private read<Value>(answer: CrmAnswer, schema: z.ZodType<Value>): Value {
    const { data } = schema.safeParse(readJson(answer));
    if (!data) throw new CrmFault(`${this.client.host} does not answer as EspoCRM does. Check the address.`);
    return data;
  }

  private toRecord(entity: Entity, row: Row): CrmRecord {
    const name = row.name ?? '';
    return {
      id: `${entity}/${row.id}`,
      name,
      company: entity === 'Account' ? name : (row.accountName ?? ''),
      title: row.title ?? '',
      phones: [row, ...(row.phoneNumberData ?? [])].map(({ phoneNumber }) => ({ value: phoneNumber ?? '' })),
      link: `${this.site}/#${entity}/view/${encodeURIComponent(row.id)}`,
    };
  }
}
