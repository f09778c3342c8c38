import {
  canDial,
  type CallerId,
  type List,
  type PartyKind,
  type SmsMessage,
  type TextLine,
  type TextParty,
  type TextQuery,
  type TextThread,
  unknownCaller,
} from '@bpc/protocol';
import { parseSender } from '@bpc/protocol/numbers';
import type { Caller } from '../../platform/caller';
import type { Handle } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { Signal } from '../../platform/signal';
import type { Accounts } from '../accounts';
import type { TextCarrier } from '../carrier';
import type { Contacts } from '../contacts';
import type { Journal } from './journal';
import { farEnd, partyKey, toText } from './rules';
import type { Sending } from './sending';
import { countUnseen, findText, findTexts, findTextsById, isOptedOut, markSeen } from './store';
import type { ThreadRow } from './tables';
import { findThreads, pageOfThreads } from './threadStore';

function partyOf(kind: PartyKind, number: string, known: Map<string, CallerId>): TextParty {
  const remoteNumber = kind === 'withheld' ? null : number;
  // A named sender has said who it is, so it is not labelled unknown.
  const caller = known.get(number) ?? (kind === 'name' ? { name: null, label: 'none' as const } : unknownCaller);
  return { with: number, remoteKind: kind, remoteNumber, remoteUserId: null, caller };
}

/** A person's own texts and threads. */
export class Inbox {
  readonly seen = new Signal<{ userId: string; number: string }>();

  constructor(
    private readonly platform: Platform,
    private readonly features: { accounts: Accounts; contacts: Contacts; textCarrier: TextCarrier },
    private readonly journal: Journal,
    private readonly sending: Sending,
  ) {}

  list(userId: string, query: TextQuery): Promise<List<SmsMessage>> {
    const match = { userId, ...(query.with && { party: partyKey(query.with) }) };
    return readPage(
      (limit) => findTexts(this.platform.database, match, limit, query.before),
      (rows) => rows.map(toText),
    );
  }

  threads(userId: string, before?: string): Promise<List<TextThread>> {
    return this.platform.database.snapshot((db) =>
      readPage(
        (limit) => pageOfThreads(db, userId, limit, before),
        (rows) => this.load(db, userId, rows),
      ),
    );
  }

  /** Those of a person's threads that are with these parties, each shown by the text that is given for it. */
  async threadsAt(db: Handle, userId: string, textIds: Map<string, string>): Promise<TextThread[]> {
    const rows = await findThreads(db, userId, [...textIds.keys()]);
    return this.load(
      db,
      userId,
      rows.map((row) => ({ ...row, lastId: textIds.get(row.party) ?? row.lastId })),
    );
  }

  line(caller: Caller, number: string): Promise<TextLine> {
    const { userId, orgId } = caller;
    const { accounts, contacts, textCarrier } = this.features;
    const party = partyKey(number);
    return this.platform.database.snapshot(async (db) => {
      const [thread] = await findThreads(db, userId, [party]);
      const kind = thread?.kind ?? parseSender(number).kind;
      return {
        ...partyOf(kind, number, await contacts.lookup.identify(db, orgId, canDial(kind) ? [number] : [])),
        fromNumber: (await this.sending.numberInUse(db, caller, party)) ?? (await accounts.lines.callsFrom(db, userId)),
        optedOut: await isOptedOut(db, orgId, party),
        simulated: textCarrier.simulated,
      };
    });
  }

  async summary(userId: string): Promise<{ unseen: number; any: boolean }> {
    const unseen = (await this.badges([userId])).get(userId) ?? 0;
    return { unseen, any: unseen > 0 || (await findText(this.platform.database, { userId })) !== undefined };
  }

  async badges(userIds: string[]): Promise<Map<string, number>> {
    const badges = new Map<string, number>();
    for (const { userId, count } of await countUnseen(this.platform.database, userIds))
      badges.set(userId, (badges.get(userId) ?? 0) + count);
    return badges;
  }

  markSeen(userId: string, number: string, upTo: string): Promise<void> {
    return this.platform.database.write(async (tx) => {
      if (!(await markSeen(tx, userId, partyKey(number), upTo))) return;
      this.journal.announce(tx, channels.user(userId));
      await this.seen.emit(tx, { userId, number });
    });
  }

  private async load(db: Handle, userId: string, rows: ThreadRow[]): Promise<TextThread[]> {
    const texts = await findTextsById(
      db,
      rows.map(({ lastId }) => lastId),
    );
    if (!texts[0]) return [];
    const byId = new Map(texts.map((text) => [text.id, text]));
    const known = await this.features.contacts.lookup.identify(db, texts[0].orgId, texts.map(farEnd));
    const unseen = new Map((await countUnseen(db, [userId])).map(({ party, count }) => [party, count]));
    return rows.flatMap(({ kind, party, lastId }) => {
      const last = byId.get(lastId);
      return last ? { ...partyOf(kind, farEnd(last), known), last: toText(last), unseen: unseen.get(party) ?? 0 } : [];
    });
  }
}
