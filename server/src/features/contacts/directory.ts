import type { Contact } from '@bpc/protocol';
import { v7 as uuid } from 'uuid';
import type { Handle, Transaction } from '../../platform/database/database';
import { Signal } from '../../platform/signal';
import type { Accounts } from '../accounts';
import type { Renaming } from './renaming';
import { type ContactSource, type GivenDetails, numbersOf, toContact, toRow } from './rows';
import { deleteRows, findByExternalId, findByNumber, findRows, keysOfSource, lockSource, saveRows } from './store';
import type { ContactRow } from './tables';
import { onlyShown } from './visibility';

/** It replaces the source's contact that has this `id`, or else this `externalId`. With no such contact, it is new. */
export type ContactEntry = GivenDetails & {
  id?: string;
  externalId?: string | null;
  /** The id to give it if it is new. Nothing else may have it. */
  newId?: string;
};

export interface PutOutcome {
  /** One for each entry, in order. */
  ids: string[];
  added: number;
  /** Leaves out those that were already the same. */
  updated: number;
}

const numbersIn = (rows: ContactRow[]): string[] => rows.flatMap(numbersOf).map(({ number }) => number);
const isSame = (before: ContactRow, row: ContactRow): boolean =>
  before === row ||
  (Object.keys(row) as (keyof ContactRow)[]).every((key) => key === 'rev' || before[key] === row[key]);

/** The one local index of work contacts and CRM records. */
export class Directory {
  /** Emitted just before their rows go. */
  readonly removed = new Signal<{ orgId: string; contactIds: string[] }>();

  constructor(
    private readonly accounts: Accounts,
    private readonly renamed: Signal<Renaming>,
  ) {}

  /** A null source means work contacts. Give each transaction about 500, so that other writers get their turn. */
  async put(
    tx: Transaction,
    orgId: string,
    source: ContactSource | null,
    entries: ContactEntry[],
  ): Promise<PutOutcome> {
    const sourceId = source?.id ?? '';
    await lockSource(tx, orgId, sourceId);
    const [givenIds, externalIds] = [entries.flatMap(({ id }) => id ?? []), entries.flatMap((e) => e.externalId ?? [])];
    const known = [
      ...(await findRows(tx, orgId, givenIds)),
      ...(await findByExternalId(tx, orgId, sourceId, externalIds)),
    ].filter((row) => row.sourceId === sourceId);
    const stored = new Map(known.map((row) => [row.id, row]));
    const idOf = new Map(known.map(({ externalId, id }) => [externalId, id]));

    const rows = new Map<string, ContactRow>();
    const ids = entries.map((entry) => {
      const id =
        stored.get(entry.id ?? '')?.id ?? ((entry.externalId && idOf.get(entry.externalId)) || entry.newId || uuid());
      const before = stored.get(id);
      const externalId = before ? before.externalId : entry.externalId || null;
      idOf.set(externalId, id);
      rows.set(id, toRow({ id, orgId, externalId, rev: (before?.rev ?? 0) + 1 }, source, entry));
      return id;
    });
    const added = [...rows.values()].filter(({ id }) => !stored.has(id));
    const updated = [...rows.values()].filter((row) => !isSame(stored.get(row.id) ?? row, row));
    if (added.length + updated.length > 0) {
      await saveRows(tx, added, updated);
      const earlier = updated.flatMap(({ id }) => stored.get(id) ?? []);
      await this.renamed.emit(tx, { orgId, numbers: numbersIn([...added, ...updated, ...earlier]) });
    }
    return { ids, added: added.length, updated: updated.length };
  }

  /** In no order. Those that are gone, or that the plan or the allow-list hides, are left out. */
  async find(db: Handle, orgId: string, ids: string[]): Promise<Contact[]> {
    return (await onlyShown(db, this.accounts, await findRows(db, orgId, ids))).map(toContact);
  }

  /** Those of one source that have any of these numbers, in exactly this spelling. */
  async withNumbers(db: Handle, orgId: string, sourceId: string | null, numbers: string[]): Promise<Contact[]> {
    const rows = (await findByNumber(db, orgId, numbers)).filter((row) => row.sourceId === (sourceId ?? ''));
    return [...new Map(rows.map((row) => [row.id, row])).values()].map(toContact);
  }

  async remove(tx: Transaction, orgId: string, ids: string[]): Promise<number> {
    const rows = await findRows(tx, orgId, ids);
    if (rows.length === 0) return 0;
    const contactIds = rows.map(({ id }) => id);
    await this.removed.emit(tx, { orgId, contactIds });
    await deleteRows(tx, contactIds);
    await this.renamed.emit(tx, { orgId, numbers: numbersIn(rows) });
    return rows.length;
  }

  async removeExternal(tx: Transaction, orgId: string, sourceId: string, externalIds: string[]): Promise<number> {
    await lockSource(tx, orgId, sourceId);
    const ids = (await findByExternalId(tx, orgId, sourceId, externalIds)).map(({ id }) => id);
    return this.remove(tx, orgId, ids);
  }

  /** A page of the ids that a source's records have there, in order. */
  async externalIds(db: Handle, orgId: string, sourceId: string, after: string, limit: number): Promise<string[]> {
    return (await keysOfSource(db, orgId, sourceId, after, limit)).flatMap(({ externalId }) => externalId ?? []);
  }
}
