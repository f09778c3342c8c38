import { type List, notANumber, Refusal, type SpamEntry, type SpamForm } from '@bpc/protocol';
import { parseParty, spellingsOf } from '@bpc/protocol/numbers';
import { v7 as uuid } from 'uuid';
import type { Caller } from '../../platform/caller';
import { timestamp } from '../../platform/clock';
import type { Handle, Transaction } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import type { Platform } from '../../platform/platform';
import { notFound } from '../../platform/refusals';
import type { Signal } from '../../platform/signal';
import { type Accounts, audit } from '../accounts';
import type { Renaming } from './renaming';
import { deleteSpam, saveSpam, spamBefore } from './spamStore';
import type { SpamRow } from './tables';

const toEntry = ({ orgId: _, ...entry }: SpamRow): SpamEntry => entry;

/** The numbers that show as "Possible spam". They still ring. */
export class SpamList {
  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
    private readonly renamed: Signal<Renaming>,
  ) {}

  list(orgId: string, before?: string): Promise<List<SpamEntry>> {
    return readPage(
      (limit) => spamBefore(this.platform.database, orgId, limit, before),
      (rows) => rows.map(toEntry),
    );
  }

  add(caller: Caller, { number: typed, note }: SpamForm): Promise<SpamEntry> {
    const { orgId, userId: addedBy } = caller;
    return this.platform.database.write(async (tx) => {
      const [id, number] = [uuid(), await this.read(tx, orgId, typed)];
      const row = await saveSpam(tx, { id, orgId, number, note, addedBy, createdAt: timestamp(this.platform.clock) });
      if (row.id === id) await this.report(tx, caller, 'spam.added', row);
      return toEntry(row);
    });
  }

  remove(caller: Caller, typed: string): Promise<void> {
    return this.platform.database.write(async (tx) => {
      const rows = await deleteSpam(tx, caller.orgId, spellingsOf(await this.read(tx, caller.orgId, typed)));
      if (rows.length === 0) throw notFound('entry');
      for (const row of rows) await this.report(tx, caller, 'spam.removed', row);
    });
  }

  private async read(db: Handle, orgId: string, typed: string): Promise<string> {
    const party = parseParty(typed, (await this.accounts.organisations.find(db, orgId)).country);
    if (!party) throw new Refusal('invalid', `number: ${notANumber}`);
    return party.number;
  }

  private async report(
    tx: Transaction,
    { userId: actorId }: Caller,
    action: 'spam.added' | 'spam.removed',
    { id, orgId, number }: SpamRow,
  ): Promise<void> {
    await audit(tx, this.platform.clock, [{ orgId, actorId, action, subjectId: id, details: { name: number } }]);
    await this.renamed.emit(tx, { orgId, numbers: [number] });
  }
}
