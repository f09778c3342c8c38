import { type Fax, faxRetriesLeft, isFaxUnderWay, limits, type NewFax, Refusal } from '@bpc/protocol';
import { v7 as orderedId } from 'uuid';
import type { Caller } from '../../platform/caller';
import { timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import type { RateLimit } from '../../platform/rateLimits';
import { Signal } from '../../platform/signal';
import type { FaxLine, FaxProgress, IncomingFax } from '../carrier';
import type { Contacts } from '../contacts';
import type { Lines } from '../lines';
import type { Messaging } from '../messaging';
import type { Documents, FaxDocument } from './documents';
import type { FaxRecords } from './records';
import { insertFax, lockFax, updateFax } from './store';
import type { FaxRow } from './tables';

type Envelope = Pick<FaxRow, 'orgId' | 'userId' | 'clientId' | 'localNumber' | 'remoteKind' | 'remoteNumber'>;

const errors = {
  busy: 'The line was busy.',
  no_answer: 'No fax machine answered.',
  failed: 'The number could not be reached.',
};
const firstStates = {
  inbound: { direction: 'inbound', status: 'received', attempts: 0, seen: 0 },
  outbound: { direction: 'outbound', status: 'queued', attempts: 1, seen: 1 },
} as const;

/** Faxes on their way out and in. */
export class FaxTraffic {
  /** A fax is new, or has a new status. */
  readonly changed = new Signal<{ orgId: string; fax: Fax }>();
  private readonly limit: RateLimit;

  constructor(
    private readonly platform: Platform,
    private readonly features: { contacts: Contacts; messaging: Messaging; lines: Lines; faxLine: FaxLine },
    private readonly records: FaxRecords,
    private readonly documents: Documents,
  ) {
    this.limit = platform.rateLimit({ name: 'faxes', uses: 20, seconds: 60 });
    features.faxLine.onIncoming((fax) => this.receive(fax));
    features.faxLine.progress.listen((tx, progress) => this.follow(tx, progress));
  }

  async send({ userId, orgId }: Caller, request: NewFax): Promise<Fax> {
    const { database } = this.platform;
    const { lines, messaging } = this.features;
    const { clientId = null, attachmentId = [], attachmentIds = [], cover } = request;
    const earlier = clientId && (await this.records.find(database, { userId, clientId }));
    if (earlier) return earlier;

    const localNumber = await lines.requireOwn(database, userId);
    const { kind: remoteKind, number: remoteNumber } = await lines.recipient(database, orgId, request.to);
    await this.limit.use(userId);
    const envelope = { orgId, userId, clientId, localNumber, remoteKind, remoteNumber };
    const document = await this.documents.compose(envelope, [attachmentId, attachmentIds].flat(), cover);
    return database.write(async (tx) => {
      const row = this.newRow('outbound', envelope, document);
      if (await this.keep(tx, row)) return this.dispatch(tx, row);
      // The same request overtook this one while its pages were being made.
      await messaging.keptFiles.drop(tx, row.id, [row.pdfKey]);
      const first = await this.records.find(tx, { userId, clientId: clientId ?? '' });
      if (!first) throw new Refusal('conflict', 'This fax has already been sent.');
      return first;
    });
  }

  retry(userId: string, id: string): Promise<Fax> {
    return this.platform.database.write(async (tx) => {
      const row = await this.records.lockOwn(tx, userId, id);
      if (row.status !== 'failed') return this.records.describeOne(tx, row);
      if (faxRetriesLeft(row) === 0) {
        throw new Refusal('conflict', `This fax has been retried ${limits.faxRetries} times. Check the number.`);
      }
      const localNumber = await this.features.lines.requireOwn(tx, userId);
      const again = { status: 'queued', error: null, attempts: row.attempts + 1, localNumber } as const;
      return this.dispatch(tx, await updateFax(tx, id, again));
    });
  }

  private async receive({ pdfPath, ...line }: IncomingFax): Promise<string> {
    const { database } = this.platform;
    const { orgId, userId, sender } = await this.features.lines.arrival(database, 'fax', line);
    const remote = { remoteKind: sender.kind, remoteNumber: sender.number };
    const envelope = { orgId, userId, clientId: null, localNumber: line.to, ...remote };
    const row = this.newRow('inbound', envelope, await this.documents.adopt(envelope, pdfPath));
    await database.write(async (tx) => {
      await this.keep(tx, row);
      if (sender.kind === 'number') await this.features.contacts.lookup.askSoon(tx, orgId, sender.number);
      await this.tell(tx, row);
    });
    return row.id;
  }

  private async follow(tx: Transaction, { faxId, attempt, status }: FaxProgress): Promise<void> {
    const row = await lockFax(tx, { id: faxId });
    if (!row || row.attempts !== attempt || !isFaxUnderWay(row)) return;
    const isWell = status === 'sending' || status === 'delivered';
    await this.tell(tx, await updateFax(tx, faxId, isWell ? { status } : { status: 'failed', error: errors[status] }));
  }

  private newRow(direction: Fax['direction'], envelope: Envelope, document: FaxDocument): FaxRow {
    const simulated = this.features.faxLine.simulated ? 1 : 0;
    const createdAt = timestamp(this.platform.clock);
    return { id: orderedId(), ...envelope, ...document, ...firstStates[direction], error: null, simulated, createdAt };
  }

  private async keep(tx: Transaction, row: FaxRow): Promise<boolean> {
    await this.features.messaging.keptFiles.keep(tx, row.id, [row.pdfKey]);
    return insertFax(tx, row);
  }

  private async dispatch(tx: Transaction, row: FaxRow): Promise<Fax> {
    const { id: faxId, attempts: attempt, localNumber: from, remoteNumber: to, pdfKey } = row;
    await this.features.faxLine.send(tx, { faxId, attempt, from, to, pdfKey });
    return this.tell(tx, row);
  }

  private async tell(tx: Transaction, row: FaxRow): Promise<Fax> {
    const fax = await this.records.describeOne(tx, row);
    await this.changed.emit(tx, { orgId: row.orgId, fax });
    this.records.announce(tx, row.userId);
    return fax;
  }
}
