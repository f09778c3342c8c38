import { type Absence, type AwayItem, awaySections, type AwaySummary, limits } from '@bpc/protocol';
import type { Handle, Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { claimAbsence, findAbsence, saveAbsence, trimAbsence } from './store';

/** What came for a person in an absence, that they may still see and have not dealt with. Read only through `db`. */
export type AwaySource = (db: Handle, userId: string, absence: Absence) => Promise<AwayItem[]>;

const newerFirst = (a: AwayItem, b: AwayItem): number => (a.at + a.id < b.at + b.id ? 1 : -1);

/** "While you were away": each person's last absence, and what the features have for it. */
export class Away {
  private readonly sources: AwaySource[] = [];

  constructor(private readonly platform: Platform) {}

  add(source: AwaySource): void {
    this.sources.push(source);
  }

  /** Has a person's apps fetch the summary again, as when an item has been dealt with. */
  announce(tx: Transaction, userId: string): void {
    tx.afterCommit(() => this.platform.realtime.emit(channels.user(userId), 'away:changed', null));
  }

  summary(userId: string): Promise<AwaySummary> {
    return this.platform.database.snapshot(async (db) => {
      const absence = (await findAbsence(db, userId)) ?? null;
      const found = absence ? await this.gather(db, userId, absence) : [];
      const items = awaySections.flatMap((section) =>
        found.filter((item) => item.section === section).slice(0, limits.awayItems),
      );
      return { absence, items, more: items.length < found.length };
    });
  }

  /** An earlier absence merges into this one if anything is left of it. Rooms don't count: some are never read. */
  async record(tx: Transaction, userId: string, absence: Absence): Promise<void> {
    const earlier = await claimAbsence(tx, userId, absence);
    const merges =
      earlier.since < absence.since &&
      (await this.gather(tx, userId, earlier)).some(({ section }) => section !== 'rooms');
    await this.cover(tx, userId, merges ? earlier.since : absence.since, [earlier, absence]);
  }

  /** Stretches the absence over something that was meant for its end. */
  async extend(tx: Transaction, userId: string, span: Absence): Promise<void> {
    const earlier = await claimAbsence(tx, userId, span);
    await this.cover(tx, userId, earlier.since, [earlier, span]);
  }

  dismiss(userId: string, until: string): Promise<void> {
    return this.platform.database.write(async (tx) => {
      await trimAbsence(tx, userId, until);
      this.announce(tx, userId);
    });
  }

  private async cover(tx: Transaction, userId: string, since: string, [a, b]: [Absence, Absence]): Promise<void> {
    await saveAbsence(tx, userId, { since, until: a.until > b.until ? a.until : b.until });
    this.announce(tx, userId);
  }

  private async gather(db: Handle, userId: string, absence: Absence): Promise<AwayItem[]> {
    const items: AwayItem[] = [];
    for (const source of this.sources) items.push(...(await source(db, userId, absence)));
    return items.sort(newerFirst);
  }
}
