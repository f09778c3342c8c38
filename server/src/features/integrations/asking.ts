import { spellingsOf } from '@bpc/protocol/numbers';
import { LRUCache } from 'lru-cache';
import { minute } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import type { RateLimit } from '../../platform/rateLimits';
import { asRefusal } from '../../platform/refusals';
import { Breaker } from './breaker';
import { CrmFault } from './connectors/connector';
import { type CrmEntry, type CrmParts, foundId, namesACaller, recordIdOf, toEntry } from './records';
import { crmsOf, lockCrm, updateCrm } from './store';
import type { CrmRow } from './tables';

const freshMs = 5 * minute;
const maxMatches = 20;

/** Asks CRMs who is calling, and keeps their answers in the local index, where they outlast an outage. */
export class Asking {
  private readonly recent = new LRUCache<string, { until: number; done: Promise<unknown> }>({ max: 10_000 });
  private readonly breakers: LRUCache<string, Breaker>;
  private readonly limit: RateLimit;

  constructor(private readonly parts: CrmParts) {
    const { platform, contacts } = parts;
    this.breakers = new LRUCache({ max: 10_000, memoMethod: () => new Breaker(platform.clock) });
    this.limit = platform.rateLimit({ name: 'crm-lookups', uses: 90, seconds: 60 });
    contacts.lookup.addLiveSource((orgId, number) => this.askAll(orgId, number));
  }

  /** Goes past the cache and the breaker, and throws what is wrong. */
  async askNow(row: CrmRow, number: string): Promise<void> {
    const { platform, accounts, connectors } = this.parts;
    const breaker = this.breakers.memo(row.revision);
    const { country } = await accounts.organisations.find(platform.database, row.orgId);
    try {
      const connector = await connectors.open(row.encryptedSettings, country, 'lookup');
      const records = (await connector.find?.(number)) ?? [];
      breaker.succeeded();
      const entries = records.map((record) => toEntry(record, country));
      await this.save(row, null, (tx) => this.keep(tx, row, number, entries));
    } catch (error) {
      breaker.failed(error instanceof CrmFault ? error.pauseMs : 0);
      if (connectors.stopped) throw error;
      const refusal = asRefusal(error, platform.log);
      await this.save(row, refusal.message);
      throw refusal;
    }
  }

  private async askAll(orgId: string, number: string): Promise<void> {
    const { platform, catalogue } = this.parts;
    const rows = (await crmsOf(platform.database, orgId)).filter(({ asks }) => asks);
    if (rows.length === 0) return;
    const permitted = await catalogue.permitted(platform.database, orgId);
    await Promise.all(rows.filter(({ provider }) => permitted.includes(provider)).map((row) => this.ask(row, number)));
  }

  private async ask(row: CrmRow, number: string): Promise<unknown> {
    const key = `${row.revision} ${number}`;
    const now = this.parts.platform.clock.now().getTime();
    const earlier = this.recent.get(key);
    if (earlier && now < earlier.until) return earlier.done;
    if (!this.breakers.memo(row.revision).admit()) return;
    const done = this.limit
      .use(row.id)
      .then(() => this.askNow(row, number))
      .catch(() => this.recent.delete(key));
    this.recent.set(key, { until: now + freshMs, done });
    return done;
  }

  private save(row: CrmRow, lookupError: string | null, keep?: (tx: Transaction) => Promise<void>): Promise<void> {
    return this.parts.platform.database.write(async (tx) => {
      const current = await lockCrm(tx, row.id);
      if (current?.revision !== row.revision) return;
      await keep?.(tx);
      if (current.lookupError === lookupError) return;
      await updateCrm(tx, row.id, { lookupError });
      this.parts.catalogue.announce(tx, row.orgId);
    });
  }

  /** The answer replaces earlier answers about this number, and adds nothing that a sync already holds. */
  private async keep(tx: Transaction, row: CrmRow, asked: string, candidates: CrmEntry[]): Promise<void> {
    const { directory } = this.parts.contacts;
    const spellings = spellingsOf(asked);
    const held = (await directory.withNumbers(tx, row.orgId, row.id, spellings)).flatMap((one) => one.externalId ?? []);
    const entries = candidates
      .filter(({ externalId }) => !held.includes(externalId))
      .map((entry) => ({
        ...entry,
        externalId: foundId(entry.externalId, spellings.toSorted().join()),
        numbers: entry.numbers.filter(({ number }) => spellings.includes(number)),
      }))
      .filter(namesACaller)
      .slice(0, maxMatches);
    const stale = held.filter((id) => id !== recordIdOf(id) && !entries.some(({ externalId }) => externalId === id));
    await directory.removeExternal(tx, row.orgId, row.id, stale);
    await directory.put(tx, row.orgId, row, entries);
  }
}
