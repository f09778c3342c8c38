import {
  type Absence,
  type CallRecord,
  canDial,
  type Fax,
  type FaxQuery,
  type FaxSummary,
  isFaxUnderWay,
  type LastContact,
  limits,
  type List,
  Refusal,
  unknownCaller,
} from '@bpc/protocol';
import type { Handle, Transaction } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { notFound } from '../../platform/refusals';
import { Signal } from '../../platform/signal';
import type { Contacts } from '../contacts';
import type { Messaging } from '../messaging';
import * as store from './store';
import type { FaxRow } from './tables';

/** A person's own faxes: reading them, and putting them away. None of this needs the plan to have fax. */
export class FaxRecords {
  /** A received fax has been looked at, or any fax deleted. */
  readonly dealtWith = new Signal<{ userId: string; id: string }>();

  constructor(
    private readonly platform: Platform,
    private readonly features: { contacts: Contacts; messaging: Messaging },
  ) {}

  list(userId: string, query: FaxQuery): Promise<List<Fax>> {
    const { database } = this.platform;
    return readPage(
      (limit) => store.pageOfFaxes(database, userId, query, limit),
      (rows) => this.describe(database, rows),
    );
  }

  async find(db: Handle, match: Parameters<typeof store.findFax>[1]): Promise<Fax | undefined> {
    const row = await store.findFax(db, match);
    return row && this.describeOne(db, row);
  }

  async get(userId: string, id: string): Promise<Fax> {
    const fax = await this.find(this.platform.database, { userId, id });
    if (!fax) throw notFound('fax');
    return fax;
  }

  async summary(userId: string): Promise<FaxSummary> {
    const newest = await store.pageOfFaxes(this.platform.database, userId, { box: 'all' }, 1);
    return { unseen: (await this.badges([userId])).get(userId) ?? 0, any: newest.length > 0 };
  }

  badges(userIds: string[]): Promise<Map<string, number>> {
    return store.countUnseen(this.platform.database, userIds);
  }

  async unseenDuring(db: Handle, userId: string, absence: Absence): Promise<Fax[]> {
    return this.describe(db, await store.unseenDuring(db, userId, absence, limits.maxPageSize));
  }

  async lastContact(db: Handle, call: CallRecord, numbers: string[]): Promise<LastContact | undefined> {
    const last = await store.lastFaxWith(db, call.userId, numbers, call.startedAt);
    return last && { channel: 'fax', outcome: last.seen ? last.direction : 'missed', at: last.createdAt };
  }

  markSeen(userId: string, id: string): Promise<void> {
    return this.platform.database.write(async (tx) => {
      if ((await this.lockOwn(tx, userId, id)).seen) return;
      await store.updateFax(tx, id, { seen: 1 });
      await this.dealtWith.emit(tx, { userId, id });
      this.announce(tx, userId);
    });
  }

  remove(userId: string, id: string): Promise<void> {
    return this.platform.database.write(async (tx) => {
      if (isFaxUnderWay(await this.lockOwn(tx, userId, id))) {
        throw new Refusal('conflict', 'This fax is still being sent. Delete it once it is done.');
      }
      await this.erase(tx, { id });
      await this.dealtWith.emit(tx, { userId, id });
      this.announce(tx, userId);
    });
  }

  /** A deleted person's faxes belong to the business, and go only if nobody inherits them. */
  async bequeath(tx: Transaction, userId: string, heirId: string | null): Promise<void> {
    if (!heirId) return this.erase(tx, { userId });
    await this.features.messaging.keptFiles.handOver(tx, await store.giveFaxes(tx, userId, heirId), heirId);
    this.announce(tx, heirId);
  }

  async lockOwn(tx: Transaction, userId: string, id: string): Promise<FaxRow> {
    const row = await store.lockFax(tx, { userId, id });
    if (!row) throw notFound('fax');
    return row;
  }

  announce(tx: Transaction, userId: string): void {
    tx.afterCommit(() => this.platform.realtime.emit(channels.user(userId), 'fax:changed', null));
  }

  async describeOne(db: Handle, row: FaxRow): Promise<Fax> {
    return (await this.describe(db, [row]))[0]!;
  }

  /** Takes rows of one organisation. Names are looked up now, so that they follow the contacts. */
  private async describe(db: Handle, rows: FaxRow[]): Promise<Fax[]> {
    if (!rows[0]) return [];
    const numbers = rows.flatMap(({ remoteKind, remoteNumber }) => (canDial(remoteKind) ? remoteNumber : []));
    const callers = await this.features.contacts.lookup.identify(db, rows[0].orgId, numbers);
    return rows.map(({ orgId, clientId, fileName, sizeBytes, seen, simulated, ...rest }) => ({
      ...rest,
      caller: callers.get(rest.remoteNumber) ?? unknownCaller,
      file: { id: rest.pdfKey, fileName, mime: 'application/pdf', sizeBytes },
      seen: seen === 1,
      simulated: simulated === 1,
    }));
  }

  private async erase(tx: Transaction, match: Parameters<typeof store.deleteFaxes>[1]): Promise<void> {
    for (const { id, pdfKey } of await store.deleteFaxes(tx, match)) {
      await this.features.messaging.keptFiles.drop(tx, id, [pdfKey]);
    }
  }
}
