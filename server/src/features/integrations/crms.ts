import { type AuditAction, type CrmConnection, type Integration, notANumber, Refusal } from '@bpc/protocol';
import { parseParty, spellingsOf } from '@bpc/protocol/numbers';
import { v7 as uuid } from 'uuid';
import type { Caller } from '../../platform/caller';
import { minute, timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import { flag } from '../../platform/database/schema';
import type { JobKind } from '../../platform/jobs';
import type { RateLimit } from '../../platform/rateLimits';
import { notFound } from '../../platform/refusals';
import { audit } from '../accounts';
import { Asking } from './asking';
import { type CrmParts, removeRecords } from './records';
import { crmsOf, deleteCrm, insertCrm, lockCrm, updateCrm } from './store';
import { Syncing } from './syncing';
import type { CrmRow } from './tables';
import { plainSettings, toListed } from './views';

type Tested = Omit<CrmRow, 'id' | 'orgId' | 'lastSyncAt' | 'contactCount'>;

const maxCrms = 10;

/** What administrators do with their CRMs. */
export class Crms {
  private readonly syncing: Syncing;
  private readonly asking: Asking;
  private readonly removal: JobKind<Pick<CrmRow, 'id' | 'orgId'>>;
  private readonly testLimit: RateLimit;

  constructor(private readonly parts: CrmParts) {
    const { platform, catalogue } = parts;
    this.syncing = new Syncing(parts);
    this.asking = new Asking(parts);
    this.removal = platform.jobs.define('crm-removal', (crm) => removeRecords(parts, crm), { long: true });
    this.testLimit = platform.rateLimit({ name: 'crm-tests', uses: 30, seconds: 60 });
    catalogue.register(async (db, { orgId, role }) =>
      (await crmsOf(db, orgId)).map((row) => toListed(row, role === 'admin')),
    );
  }

  async connect(caller: Caller, settings: CrmConnection): Promise<Integration> {
    const { orgId } = caller;
    const row = { ...(await this.test(orgId, settings)), id: uuid(), orgId, lastSyncAt: null, contactCount: 0 };
    await this.parts.platform.database.write(async (tx) => {
      await this.requireRoom(tx, row);
      await insertCrm(tx, row);
      await this.syncing.start(tx, row);
      await this.report(tx, caller, 'crm.connected', row);
    });
    return this.describe(caller, row.id);
  }

  /** No stored secret is reused, so none can be sent to an address that someone has just typed. */
  async reconnect(caller: Caller, id: string, settings: CrmConnection): Promise<Integration> {
    const before = await this.find(caller, id);
    if (before.provider !== settings.provider) throw new Refusal('invalid', 'provider: This cannot be changed.');
    const tested = await this.test(caller.orgId, settings);
    await this.parts.platform.database.write(async (tx) => {
      const row = { ...(await this.lock(tx, caller, id)), ...tested };
      await this.requireRoom(tx, row);
      await updateCrm(tx, id, tested);
      await this.syncing.start(tx, row);
      await this.report(tx, caller, 'crm.changed', row);
    });
    // No sync will come to clear away another system's answers.
    if (!tested.syncs && tested.name !== before.name) await removeRecords(this.parts, before);
    return this.describe(caller, id);
  }

  sync(caller: Caller, id: string): Promise<void> {
    return this.parts.platform.database.write(async (tx) => {
      const row = await this.lock(tx, caller, id);
      await this.parts.catalogue.require(tx, row.orgId, row.provider);
      if (!row.syncs) throw new Refusal('conflict', 'This is asked about each caller, and has no list to sync.');
      if (!row.syncId) await this.syncing.start(tx, row);
    });
  }

  async tryNumber(caller: Caller, id: string, typed: string): Promise<Record<'name' | 'company' | 'title', string>[]> {
    const { platform, accounts, contacts, catalogue } = this.parts;
    const { database } = platform;
    const row = await this.find(caller, id);
    await catalogue.require(database, row.orgId, row.provider);
    const party = parseParty(typed, (await accounts.organisations.find(database, row.orgId)).country);
    if (!party) throw new Refusal('invalid', `number: ${notANumber}`);
    await this.testLimit.use(row.orgId);
    if (row.asks && party.kind === 'number') await this.asking.askNow(row, party.number);
    const found = await contacts.directory.withNumbers(database, row.orgId, id, spellingsOf(party.number));
    return found.map(({ name, company, title }) => ({ name, company: company ?? '', title: title ?? '' }));
  }

  async disconnect(caller: Caller, id: string): Promise<void> {
    const { database, clock } = this.parts.platform;
    const crm = { id, orgId: caller.orgId };
    await database.write(async (tx) => {
      const row = await this.lock(tx, caller, id);
      await deleteCrm(tx, id);
      await this.syncing.cancel(tx, id);
      // In case the server stops before the records are gone.
      await this.removal.schedule(tx, crm, { at: timestamp(clock, minute) });
      await this.report(tx, caller, 'crm.disconnected', row);
    });
    await removeRecords(this.parts, crm);
  }

  private async test(orgId: string, given: CrmConnection): Promise<Tested> {
    const { platform, accounts, catalogue, connectors } = this.parts;
    await catalogue.require(platform.database, orgId, given.provider);
    await this.testLimit.use(orgId);
    const { country } = await accounts.organisations.find(platform.database, orgId);
    const connector = connectors.create(given, country, 'check');
    const settings = await connector.check();
    return {
      provider: settings.provider,
      name: new URL(settings.url).host,
      revision: uuid(),
      encryptedSettings: await connectors.encrypt(settings),
      plainSettings: JSON.stringify(plainSettings(settings)),
      syncs: flag('list' in connector),
      asks: flag('find' in connector),
      syncId: null,
      version: null,
      syncError: null,
      lookupError: null,
    };
  }

  private async requireRoom(tx: Transaction, row: CrmRow): Promise<void> {
    const others = (await crmsOf(tx, row.orgId)).filter(({ id }) => id !== row.id);
    // Two lookups can differ in nothing but their addresses, which are kept secret.
    if (row.syncs && others.some(({ plainSettings }) => plainSettings === row.plainSettings)) {
      throw new Refusal('conflict', 'This is already connected.');
    }
    if (others.length >= maxCrms) throw new Refusal('limit_reached', `You can connect ${maxCrms} CRMs.`);
  }

  private async find({ orgId }: Caller, id: string): Promise<CrmRow> {
    const row = (await crmsOf(this.parts.platform.database, orgId)).find((crm) => crm.id === id);
    if (!row) throw notFound('integration');
    return row;
  }

  private async lock(tx: Transaction, { orgId }: Caller, id: string): Promise<CrmRow> {
    const row = await lockCrm(tx, id);
    if (row?.orgId !== orgId) throw notFound('integration');
    return row;
  }

  private async describe(caller: Caller, id: string): Promise<Integration> {
    const integration = (await this.parts.catalogue.list(caller)).items.find((item) => item.id === id);
    if (!integration) throw notFound('integration');
    return integration;
  }

  private async report(tx: Transaction, { userId }: Caller, action: AuditAction, row: CrmRow): Promise<void> {
    const { id: subjectId, orgId, name } = row;
    await audit(tx, this.parts.platform.clock, [{ orgId, actorId: userId, action, subjectId, details: { name } }]);
    this.parts.catalogue.announce(tx, orgId);
  }
}
