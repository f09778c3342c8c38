import { canDial, type Party, Refusal, withheldSender } from '@bpc/protocol';
import { parseSender } from '@bpc/protocol/numbers';
import { day, timestamp } from '../../platform/clock';
import type { Handle, Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import type { Accounts } from '../accounts';
import type { IncomingText, TextCarrier } from '../carrier';
import type { Contacts } from '../contacts';
import type { Hours } from '../hours';
import type { Lines } from '../lines';
import type { Journal } from './journal';
import { partyKey, wishIn } from './rules';
import type { Sending } from './sending';
import { findText, isOptedOut, saveOptOut } from './store';
import type { TextRow } from './tables';
import { claimAutoReply } from './threadStore';

interface Needs {
  accounts: Accounts;
  hours: Hours;
  contacts: Contacts;
  lines: Lines;
  textCarrier: TextCarrier;
}

/** How long after a text from the main number an answer goes to its writer. */
const answerWindowMs = 7 * day;

/** Takes in texts: opt-outs, whose text it is, and the auto-reply. */
export class Receiving {
  constructor(
    private readonly platform: Platform,
    private readonly features: Needs,
    private readonly journal: Journal,
    private readonly sending: Sending,
  ) {
    features.textCarrier.incoming.listen((tx, text) => this.receive(tx, text));
  }

  private async receive(tx: Transaction, incoming: IncomingText): Promise<void> {
    const { accounts, lines, contacts, textCarrier } = this.features;
    const { textId: id, from, to: toNumber, body } = incoming;
    if (await findText(tx, { id })) return;
    const line = await accounts.lines.whoAnswers(tx, toNumber);
    const sender = parseSender(from, line && (await accounts.organisations.find(tx, line.orgId)).country);
    const fromNumber = sender.number || withheldSender;
    const party = partyKey(fromNumber);

    const wish = line && canDial(sender.kind) && wishIn(body);
    if (wish) {
      await saveOptOut(tx, line.orgId, party, wish === 'stop');
      this.journal.announce(tx, channels.organisation(line.orgId));
    }
    const writerId = line?.kind === 'main' ? await this.lastWriter(tx, line.orgId, party, toNumber) : undefined;
    const arrival = await lines.arrival(tx, 'sms', incoming, writerId).catch((error: unknown) => {
      // An opt-out stands even when there is nobody to show it to.
      if (!wish || !(error instanceof Refusal)) throw error;
    });
    if (!arrival) return;

    const { orgId, userId } = arrival;
    const simulated = textCarrier.simulated ? 1 : 0;
    const state = { direction: 'inbound', status: 'received', seen: 0, autoReply: 0, simulated } as const;
    const entry = { id, userId, orgId, clientId: null, fromNumber, toNumber, body, ...state };
    const row = await this.journal.add(tx, entry, sender.kind);
    if (!row || sender.kind !== 'number') return;
    await contacts.lookup.askSoon(tx, orgId, sender.number);
    if (!wish) await this.replyIfOff(tx, row, sender);
  }

  /** Anyone can write from the main number, and an answer is theirs. */
  private async lastWriter(db: Handle, orgId: string, party: string, fromNumber: string): Promise<string | undefined> {
    const last = await findText(db, { party, fromNumber, direction: 'outbound' });
    if (last?.orgId !== orgId || last.createdAt < timestamp(this.platform.clock, -answerWindowMs)) return undefined;
    return (await this.features.accounts.people.goneAmong(db, [last.userId])).size > 0 ? undefined : last.userId;
  }

  private async replyIfOff(tx: Transaction, text: TextRow, sender: Party): Promise<void> {
    const { userId, orgId, party, toNumber: fromNumber } = text;
    const { hours, contacts } = this.features;
    const { onDuty, onSince, autoReply: body } = await hours.rota.ofOne(tx, userId);
    if (onDuty || !body?.trim() || (await isOptedOut(tx, orgId, party))) return;
    if ((await contacts.lookup.match(tx, orgId, sender.number)).label === 'spam') return;
    // An absence goes by the return before it, which stays the same until it ends.
    if (!(await claimAutoReply(tx, userId, party, onSince ?? 'first'))) return;
    await this.sending.queue(tx, text, sender, { fromNumber, body, clientId: null, autoReply: 1 });
  }
}
