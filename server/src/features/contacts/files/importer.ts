import { isDeepStrictEqual } from 'node:util';
import { type ColumnRole, type ContactImport, limits, Refusal } from '@bpc/protocol';
import { formatNumber, spellingsOf } from '@bpc/protocol/numbers';
import type { Caller } from '../../../platform/caller';
import type { Transaction } from '../../../platform/database/database';
import type { Platform } from '../../../platform/platform';
import { channels } from '../../../platform/realtime/realtime';
import { eachBatch, eachInSlices, sortInSlices } from '../../../platform/slices';
import { Turns } from '../../../platform/turns';
import type { Accounts } from '../../accounts';
import type { Directory, PutOutcome } from '../directory';
import { numbersOf, sortKeyStart } from '../rows';
import { findByExternalId, findByNumber, findRows, lockSource } from '../store';
import type { ContactRow } from '../tables';
import { type ContactFile, readContactFile } from './contactFile';
import { type Details, tooManyNumbers } from './entry';
import { filledIn, marksOf, Matcher, type Target, withinLimit } from './matching';
import { findByName } from './store';

interface Options {
  preview: boolean;
  columns?: ColumnRole[];
}

interface Plan {
  /** The contacts to add or to fill in. */
  targets: Target[];
  unchanged: number;
}

const exampleCount = 20;
const progressSteps = 50;

function detailsOf(row: ContactRow): Details {
  const { name, company, title, email } = row;
  return { name, company, title, email, numbers: numbersOf(row) };
}

/** Brings the contacts of a file into the work contacts. */
export class ContactImporter {
  private readonly turns = new Turns();

  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
    private readonly directory: Directory,
  ) {}

  async run({ orgId, deviceId }: Caller, bytes: Buffer, { preview, columns }: Options): Promise<ContactImport> {
    const { database, realtime, space } = this.platform;
    const { country } = await this.accounts.organisations.find(database, orgId);
    const file = await readContactFile(bytes, country, columns);
    if (!file.understood && !preview) {
      throw new Refusal('invalid', 'Say which columns hold the name and the number, or head them "Name" and "Phone".');
    }
    if (preview) return this.report(file, await this.plan(orgId, file));

    // In turn, so that each import plans against all that the one before it added.
    return this.turns.take(orgId, async () => {
      const plan = await this.plan(orgId, file);
      const counts = { added: 0, updated: 0 };
      let told = -1;
      // Fingerprints begin with the name. Neighbours share pages of the indexes, so each commit writes far fewer.
      const byName = await sortInSlices(plan.targets, ({ externalId }) => externalId ?? '');
      await eachBatch(byName, async (targets, partDone) => {
        // What is in stays, and the same file later adds the rest.
        space.requireRoom();
        const part = Math.floor(partDone * progressSteps) / progressSteps;
        if (part > told) realtime.emit(channels.device(deviceId), 'contacts:importing', { part });
        told = part;
        const { added, updated } = await database.write((tx) => this.save(tx, orgId, targets));
        counts.added += added;
        counts.updated += updated;
      });
      return { ...this.report(file, plan), ...counts };
    });
  }

  private async plan(orgId: string, { entries, leftOut }: ContactFile): Promise<Plan> {
    const { database } = this.platform;
    const matcher = new Matcher();
    const plan: Plan = { targets: [], unchanged: 0 };
    // Each is read once, however many rows share a number or a name.
    const seen = new Set<string>();
    const unseen = (keys: string[]): string[] => [...new Set(keys)].filter((key) => !seen.has(key));

    await eachBatch(entries, async (batch) => {
      const rows = batch.map(({ row, details }) => ({ row, details, marks: marksOf(details) }));
      const numbers = rows.flatMap(({ details }) => details.numbers.flatMap(({ number }) => spellingsOf(number)));
      const names = rows.flatMap(({ details: { email, numbers }, marks }) =>
        email || numbers.length === 0 ? sortKeyStart(marks.words) : [],
      );
      const fingerprints = rows.map(({ marks }) => marks.fingerprint);
      const byNumber = await findByNumber(database, orgId, unseen(numbers));
      const byName = await findByName(database, orgId, unseen(names));
      for (const { number } of byNumber) seen.add(number);
      for (const { sortKey, id } of byName) seen.add(sortKey.slice(0, -id.length));
      const held = [...(await findByExternalId(database, orgId, '', fingerprints)), ...byNumber, ...byName];
      await eachInSlices(held, (row) => {
        if (row.sourceId !== '' || seen.has(row.id)) return;
        seen.add(row.id);
        const details = detailsOf(row);
        matcher.remember({ id: row.id, externalId: row.externalId, details, changed: false }, marksOf(details));
      });

      for (const { row, details, marks } of rows) {
        if (matcher.knows(marks)) {
          plan.unchanged++;
          continue;
        }
        const match = matcher.find(details, marks);
        const target = match ?? { externalId: marks.fingerprint, details, changed: false };
        const merged = match ? filledIn(match.details, details) : details;
        if (merged.numbers.length > limits.contactNumbers)
          leftOut.push({ row, reason: `${merged.name}: ${tooManyNumbers}` });
        if (match && isDeepStrictEqual(match.details, withinLimit(merged))) {
          plan.unchanged++;
          continue;
        }
        if (!target.changed) plan.targets.push(target);
        matcher.remember(Object.assign(target, { details: withinLimit(merged), changed: true }), marks);
      }
    });
    return plan;
  }

  /** Reads the contacts again under the lock, since a colleague or another server may have been at them. */
  private async save(tx: Transaction, orgId: string, targets: Target[]): Promise<PutOutcome> {
    await lockSource(tx, orgId, '');
    const current = new Map<string | null, ContactRow>();
    for (const row of await findRows(
      tx,
      orgId,
      targets.flatMap(({ id }) => id ?? []),
    ))
      current.set(row.id, row);
    const fingerprints = targets.flatMap(({ id, externalId }) => (id ? [] : (externalId ?? [])));
    for (const row of await findByExternalId(tx, orgId, '', fingerprints)) current.set(row.externalId, row);
    const entries = targets.map(({ id, externalId, details }) => {
      const row = current.get(id ?? externalId);
      return row ? { ...filledIn(detailsOf(row), details), id: row.id, url: row.url } : { externalId, ...details };
    });
    return this.directory.put(tx, orgId, null, entries);
  }

  private report(
    { format, columns, doubt, skipped, leftOut }: ContactFile,
    { targets, unchanged }: Plan,
  ): ContactImport {
    const added = targets.filter(({ id }) => !id);
    return {
      added: added.length,
      updated: targets.length - added.length,
      skipped: skipped.slice(0, limits.reportedRows),
      leftOut: leftOut.slice(0, limits.reportedRows),
      skippedCount: skipped.length,
      leftOutCount: leftOut.length,
      unchanged,
      format,
      columns,
      doubt,
      examples: added.slice(0, exampleCount).map(({ details: { name, company, numbers } }) => ({
        name,
        company,
        numbers: numbers.map(({ number, extension }) => formatNumber(number) + (extension ? ` ext. ${extension}` : '')),
      })),
    };
  }
}
