import { type CallerId, canDial, type ContactMatch, type LookupAnswer, type Party, unknownCaller } from '@bpc/protocol';
import { parseSender, spellingsOf } from '@bpc/protocol/numbers';
import { second } from '../../platform/clock';
import type { Handle, Transaction } from '../../platform/database/database';
import type { JobKind } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import { toContact } from './rows';
import { findSpam } from './spamStore';
import { findByNumber } from './store';
import { onlyShown } from './visibility';

/** Asks an outside system about a full number, and puts what it learns in the directory. It keeps its own cache. */
export type LiveSource = (orgId: string, number: string) => Promise<unknown>;

type Found = Omit<ContactMatch, 'exact'>;

const liveWaitMs = 3 * second;
const kindOrder: ContactMatch['kind'][] = ['colleague', 'work', 'crm'];
const noDetails = { sourceId: null, sourceName: null, externalId: null, title: null, company: null, email: null };
const distinct = (texts: string[]): number => new Set(texts.map((text) => text.toLowerCase())).size;

/** The best kind of match gives the name. Several people of one company share a switchboard, so it gives theirs. */
function nameFrom(matches: ContactMatch[]): string | null {
  const [best] = matches;
  if (!best) return null;
  const equals = matches.filter(({ kind, exact }) => kind === best.kind && exact === best.exact);
  const companies = equals.flatMap(({ company }) => company ?? []);
  const isSwitchboard = distinct(equals.map(({ name }) => name)) > 1 && distinct(companies) === 1;
  return (isSwitchboard && companies[0]) || best.name;
}

/** Puts names to numbers. */
export class Lookup {
  private readonly liveSources: LiveSource[] = [];
  private readonly askJob: JobKind<{ orgId: string; number: string }>;

  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
  ) {
    // It does not wait, so that a hanging CRM holds up no other job.
    this.askJob = platform.jobs.define('ask-live-sources', async ({ orgId, number }) => {
      void this.askLiveSources(orgId, number);
    });
  }

  addLiveSource(source: LiveSource): void {
    this.liveSources.push(source);
  }

  /** Sets the live sources looking. It is a job, since a command that rings a number is gone before they answer. */
  async askSoon(tx: Transaction, orgId: string, number: string): Promise<void> {
    if (this.liveSources.length > 0) await this.askJob.schedule(tx, { orgId, number }, { key: orgId + number });
  }

  /** Never fails. */
  private async askLiveSources(orgId: string, number: string): Promise<void> {
    const outcomes = await Promise.allSettled(this.liveSources.map(async (ask) => ask(orgId, number)));
    for (const outcome of outcomes) {
      if (outcome.status === 'rejected') this.platform.log.warn({ err: outcome.reason }, 'a live lookup failed');
    }
  }

  /** Takes normalised numbers, and reads the local index alone. Those that nobody knows are left out. */
  async identify(db: Handle, orgId: string, numbers: string[]): Promise<Map<string, CallerId>> {
    const answers = [...(await this.matchAll(db, orgId, numbers))].filter(([, { label }]) => label !== 'unknown');
    return new Map(answers.map(([number, { name, label }]) => [number, { name, label }]));
  }

  /** Takes a normalised number, and reads the local index alone. */
  async match(db: Handle, orgId: string, number: string): Promise<LookupAnswer> {
    return (await this.matchAll(db, orgId, [number])).get(number) ?? { ...unknownCaller, matches: [] };
  }

  /** Whether an outside party is one of these contacts. */
  async isAmong(db: Handle, orgId: string, { kind, number }: Party, contactIds: string[]): Promise<boolean> {
    if (!canDial(kind) || contactIds.length === 0) return false;
    return (await this.match(db, orgId, number)).matches.some(({ id }) => contactIds.includes(id));
  }

  /** Takes a number in any form. If the local index has no name for it, live sources get a moment to find one. */
  async answer(orgId: string, given: string): Promise<LookupAnswer> {
    const { database, clock } = this.platform;
    const { kind, number } = parseSender(given, (await this.accounts.organisations.find(database, orgId)).country);
    if (!canDial(kind)) return { ...unknownCaller, matches: [] };
    const local = await this.match(database, orgId, number);
    if (kind !== 'number' || this.liveSources.length === 0) return local;
    const asked = this.askLiveSources(orgId, number);
    if (local.name) return local;
    await new Promise<void>((resolve) => {
      const cancel = clock.after(liveWaitMs, resolve);
      void asked.then(cancel).then(resolve);
    });
    return this.match(database, orgId, number);
  }

  private async matchAll(db: Handle, orgId: string, numbers: string[]): Promise<Map<string, LookupAnswer>> {
    if (numbers.length === 0) return new Map();
    const spellings = [...new Set(numbers.flatMap(spellingsOf))];
    const spam = new Set((await findSpam(db, orgId, spellings)).map(({ number }) => number));
    const found = await this.holders(db, orgId, spellings);
    return new Map(
      [...new Set(numbers)].map((number) => {
        const matches = new Map<string, ContactMatch>();
        for (const spelling of spellingsOf(number)) {
          for (const match of found.get(spelling) ?? []) {
            if (!matches.has(match.id)) matches.set(match.id, { ...match, exact: spelling === number });
          }
        }
        const isSpam = spellingsOf(number).some((spelling) => spam.has(spelling));
        const label = isSpam ? 'spam' : matches.size > 0 ? 'none' : 'unknown';
        return [number, { name: nameFrom([...matches.values()]), label, matches: [...matches.values()] }];
      }),
    );
  }

  /** Whoever has each of these numbers, the best kind first and then by name. */
  private async holders(db: Handle, orgId: string, numbers: string[]): Promise<Map<string, Found[]>> {
    const found = new Map(numbers.map((number): [string, Found[]] => [number, []]));
    for (const { number, userId: id, name } of await this.accounts.lines.holdersOf(db, orgId, numbers)) {
      const own = [{ number, extension: null, label: null }];
      const colleague = { ...noDetails, id, orgId, name, url: null, numbers: own, rev: 0, extension: null };
      found.get(number)?.push({ ...colleague, kind: 'colleague' });
    }
    const rows = await onlyShown(db, this.accounts, await findByNumber(db, orgId, numbers));
    for (const row of rows.sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))) {
      const contact = toContact(row);
      const extension = contact.numbers.find(({ number }) => number === row.number)?.extension ?? null;
      found.get(row.number)?.push({ ...contact, extension, kind: contact.sourceId ? 'crm' : 'work' });
    }
    for (const list of found.values()) list.sort((a, b) => kindOrder.indexOf(a.kind) - kindOrder.indexOf(b.kind));
    return found;
  }
}
