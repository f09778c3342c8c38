import { v7 as uuid } from 'uuid';
import { minute, timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import type { JobKind } from '../../platform/jobs';
import { asRefusal } from '../../platform/refusals';
import { eachBatch } from '../../platform/slices';
import { CrmFault, type CrmRecord } from './connectors/connector';
import { type CrmParts, namesACaller, recordIdOf, removeRecords, toEntry, type Write } from './records';
import { crmsOf, lockCrm, updateCrm } from './store';
import type { CrmRow } from './tables';

const intervalMs = 15 * minute;
const maxRecords = 1_000_000;
/** Nobody waits for a sync, but a message waits for the batch that is being stored. */
const storedAtOnce = 50;

/** The CRM was disconnected, changed or forbidden while it was being read. */
class Overtaken extends Error {}

/** Keeps the local index in step with each CRM that can list its records. */
export class Syncing {
  private readonly job: JobKind<{ id: string }>;

  constructor(private readonly parts: CrmParts) {
    const { platform, accounts } = parts;
    this.job = platform.jobs.define('crm-sync', ({ id }: { id: string }) => this.run(id), { long: true });
    accounts.organisations.changed.listen(async (tx, { before, after }) => {
      const terms = ['plan', 'country', 'subscriptionStatus'] as const;
      const isAllAffected = terms.some((term) => before[term] !== after[term]);
      for (const row of await crmsOf(tx, after.id)) {
        const isAffected = isAllAffected || !before.allowedIntegrations.includes(row.provider);
        if (isAffected && (await parts.catalogue.permits(tx, row.orgId, row.provider))) await this.start(tx, row);
      }
      parts.catalogue.announce(tx, after.id);
    });
  }

  /** Reads everything again at once, in place of any sync that is under way. */
  async start(tx: Transaction, { id, orgId, syncs }: CrmRow): Promise<void> {
    if (!syncs) return;
    await updateCrm(tx, id, { syncId: uuid(), version: null });
    await this.job.schedule(tx, { id }, { key: id });
    this.parts.catalogue.announce(tx, orgId);
  }

  cancel(tx: Transaction, id: string): Promise<void> {
    return this.job.cancel(tx, id);
  }

  private async run(id: string): Promise<void> {
    const { platform, catalogue, connectors } = this.parts;
    const syncId = uuid();
    const row = await platform.database.write(async (tx) => {
      await updateCrm(tx, id, { syncId });
      return lockCrm(tx, id);
    });
    if (!row) return;
    let outcome: Partial<CrmRow> = {};
    let waitMs = intervalMs;
    try {
      outcome = { ...(await this.read(row)), lastSyncAt: timestamp(platform.clock), syncError: null };
    } catch (error) {
      if (connectors.stopped) waitMs = 0;
      else if (!(error instanceof Overtaken)) outcome = { syncError: asRefusal(error, platform.log).message };
      if (error instanceof CrmFault) waitMs = Math.max(waitMs, error.pauseMs);
    }
    await platform.database.write(async (tx) => {
      if ((await lockCrm(tx, id))?.syncId !== syncId) return;
      await updateCrm(tx, id, { ...outcome, syncId: null });
      await this.job.schedule(tx, { id }, { key: id, at: timestamp(platform.clock, waitMs) });
      catalogue.announce(tx, row.orgId);
    });
  }

  /** Nothing is removed until the whole list has been read. */
  private async read(row: CrmRow): Promise<Partial<CrmRow>> {
    const { platform, accounts, contacts, catalogue, connectors } = this.parts;
    const { id, orgId, provider } = row;
    const write: Write = (work) =>
      platform.database.write(async (tx) => {
        const isCurrent = (await lockCrm(tx, id))?.syncId === row.syncId;
        if (!isCurrent || !(await catalogue.permits(tx, orgId, provider))) throw new Overtaken();
        return work(tx);
      });
    await write(async (tx) => catalogue.announce(tx, orgId));

    const { country } = await accounts.organisations.find(platform.database, orgId);
    const connector = await connectors.open(row.encryptedSettings, country, 'sync');
    const mark = await connector.version?.();
    const version = mark ? JSON.stringify(mark) : null;
    if (version && version === row.version) return {};

    const seen = new Set<string>();
    const store = async (records: CrmRecord[]): Promise<void> => {
      const entries = records.map((record) => toEntry(record, country)).filter(namesACaller);
      for (const { externalId } of entries) seen.add(externalId);
      await write((tx) => contacts.directory.put(tx, orgId, row, entries));
    };
    let read = 0;
    for await (const records of connector.list?.() ?? []) {
      read += records.length;
      if (read > maxRecords) throw new CrmFault('It has more than a million records, which is more than is synced.');
      await eachBatch(records, store, storedAtOnce);
    }
    await removeRecords(this.parts, row, (externalId) => seen.has(recordIdOf(externalId)), write);
    return { version, contactCount: seen.size };
  }
}
