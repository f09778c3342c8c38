import { type NewText, type Party, Refusal, type SmsMessage } from '@bpc/protocol';
import { v7 as orderedId } from 'uuid';
import type { Caller } from '../../platform/caller';
import type { Handle, Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import type { RateLimit } from '../../platform/rateLimits';
import { notFound } from '../../platform/refusals';
import type { Accounts } from '../accounts';
import type { TextCarrier, TextProgress } from '../carrier';
import type { Lines } from '../lines';
import type { Journal } from './journal';
import { nearEnd, partyKey, toText } from './rules';
import { findText, isOptedOut, lockText } from './store';
import type { TextRow } from './tables';

type Sender = Pick<Caller, 'userId' | 'orgId'>;
type Letter = Pick<TextRow, 'fromNumber' | 'body' | 'clientId' | 'autoReply'>;

/** Takes texts from queued to delivered or failed. */
export class Sending {
  private readonly limit: RateLimit;

  constructor(
    private readonly platform: Platform,
    private readonly features: { accounts: Accounts; lines: Lines; textCarrier: TextCarrier },
    private readonly journal: Journal,
  ) {
    this.limit = platform.rateLimit({ name: 'texts', uses: 60, seconds: 60 });
    features.textCarrier.beforeLeaving((tx, textId) => this.mayLeave(tx, textId));
    features.textCarrier.progress.listen((tx, progress) => this.advance(tx, progress));
  }

  async send(sender: Sender, { to, body, clientId }: NewText): Promise<SmsMessage> {
    const { userId, orgId } = sender;
    await this.limit.use(userId);
    return this.platform.database.write(async (tx) => {
      const findEarlier = async (): Promise<TextRow | undefined> =>
        clientId ? findText(tx, { userId, clientId }) : undefined;
      const earlier = await findEarlier();
      if (earlier) return toText(earlier);
      const recipient = await this.features.lines.recipient(tx, orgId, to);
      const fromNumber = await this.requireWay(tx, sender, partyKey(recipient.number));
      const letter = { fromNumber, body, clientId: clientId ?? null, autoReply: 0 } as const;
      // Two copies of a request can both get this far.
      const row = (await this.queue(tx, sender, recipient, letter)) ?? (await findEarlier());
      if (!row) throw notFound('text');
      return toText(row);
    });
  }

  /** A text that has not failed is left as it is, so a repeated request sends once. */
  async retry(sender: Sender, id: string): Promise<SmsMessage> {
    await this.limit.use(sender.userId);
    return this.platform.database.write(async (tx) => {
      const row = await lockText(tx, id);
      if (row?.userId !== sender.userId) throw notFound('text');
      if (row.status !== 'failed') return toText(row);
      const fromNumber = await this.requireWay(tx, sender, row.party);
      const changes = { fromNumber, status: 'queued', failure: null, attempts: row.attempts + 1 } as const;
      const again = await this.journal.revise(tx, row, changes);
      await this.handOver(tx, again);
      return toText(again);
    });
  }

  async queue(tx: Transaction, { userId, orgId }: Sender, to: Party, letter: Letter): Promise<TextRow | undefined> {
    const simulated = this.features.textCarrier.simulated ? 1 : 0;
    const state = { direction: 'outbound', status: 'queued', seen: 1, simulated } as const;
    const entry = { id: orderedId(), userId, orgId, toNumber: to.number, ...letter, ...state };
    const row = await this.journal.add(tx, entry, to.kind);
    if (row) await this.handOver(tx, row);
    return row;
  }

  /** A thread stays on the number that the other side knows, while the person may still use it. */
  async numberInUse(db: Handle, { userId, orgId }: Sender, party: string): Promise<string | undefined> {
    const last = await findText(db, { userId, party });
    if (!last) return undefined;
    const line = await this.features.accounts.lines.whoAnswers(db, nearEnd(last));
    return line?.orgId === orgId && (line.kind === 'main' || line.userId === userId) ? nearEnd(last) : undefined;
  }

  private async requireWay(db: Handle, sender: Sender, party: string): Promise<string> {
    if (await isOptedOut(db, sender.orgId, party)) {
      throw new Refusal('forbidden', 'This number has opted out of texts. It can opt back in by sending START.');
    }
    return (await this.numberInUse(db, sender, party)) ?? this.features.lines.requireOwn(db, sender.userId);
  }

  private handOver(tx: Transaction, { id, fromNumber, toNumber, body, attempts }: TextRow): Promise<void> {
    return this.features.textCarrier.send(tx, { textId: id, from: fromNumber, to: toNumber, body, attempt: attempts });
  }

  /** An opt-out or a change of plan can come while a text waits. */
  private async mayLeave(tx: Transaction, id: string): Promise<boolean> {
    const row = await lockText(tx, id);
    if (row?.status !== 'queued') return false;
    const { features } = await this.features.accounts.organisations.entitlements(tx, row.orgId);
    const optedOut = await isOptedOut(tx, row.orgId, row.party);
    if (features.includes('sms') && !optedOut) return true;
    await this.journal.revise(tx, row, { status: 'failed', failure: optedOut ? 'opted_out' : 'not_in_plan' });
    return false;
  }

  private async advance(tx: Transaction, { textId, status }: TextProgress): Promise<void> {
    const row = await lockText(tx, textId);
    if (!row || row.status === status || !['queued', 'sent'].includes(row.status)) return;
    await this.journal.revise(tx, row, { status, failure: status === 'failed' ? 'undeliverable' : null });
  }
}
