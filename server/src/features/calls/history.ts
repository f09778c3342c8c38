import { type Absence, type CallQuery, type CallRecord, type CallSummary, limits, type List } from '@bpc/protocol';
import type { Handle } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { notFound } from '../../platform/refusals';
import type { Records } from './records';
import {
  findLeg,
  lastContacts,
  lastLegWith,
  legsMissedOffDuty,
  liveLegs,
  markSeen,
  ownersOfLegs,
  pageOfLegs,
} from './store';

const unseen = { seen: 0 } as const;
const unheard = { voicemail: 'new' } as const;

/** A person's own calls, past and live. */
export class History {
  constructor(
    private readonly platform: Platform,
    private readonly records: Records,
  ) {}

  list(userId: string, query: CallQuery): Promise<List<CallRecord>> {
    return this.platform.database.snapshot((db) =>
      readPage(
        (limit) => pageOfLegs(db, userId, query, limit),
        (legs) => this.records.load(db, legs),
      ),
    );
  }

  get(userId: string, recordId: string): Promise<CallRecord> {
    return this.platform.database.snapshot(async (db) => {
      const record = await this.find(db, userId, recordId);
      if (!record) throw notFound('call');
      return record;
    });
  }

  async find(db: Handle, userId: string, recordId: string): Promise<CallRecord | undefined> {
    const leg = await findLeg(db, { userId, recordId });
    return (await this.records.load(db, leg ? [leg] : []))[0];
  }

  /** The same person's last call with any of these numbers, before this one. */
  lastBefore(
    db: Handle,
    { userId, position }: CallRecord,
    numbers: string[],
  ): Promise<Pick<CallRecord, 'direction' | 'state' | 'startedAt'> | undefined> {
    return lastLegWith(db, userId, numbers, position);
  }

  /** An absence's missed calls, newest first, without those whose caller has since been rung or answered. */
  async unreturned(db: Handle, userId: string, { since, until }: Absence): Promise<CallRecord[]> {
    const missed = await legsMissedOffDuty(db, userId, until, limits.maxPageSize);
    const legs = missed.filter(({ startedAt }) => startedAt >= since);
    const oldest = legs.at(-1);
    if (!oldest) return [];
    const contacts = await lastContacts(db, userId, oldest.id);
    return this.records.load(
      db,
      legs.filter(({ id, remoteUserId, remoteNumber }) => {
        const caller = remoteUserId ?? remoteNumber;
        return caller === null || (contacts.get(caller) ?? '') < id;
      }),
    );
  }

  summary(userId: string): Promise<CallSummary> {
    return this.platform.database.snapshot(async (db) => ({
      live: await this.records.load(db, await liveLegs(db, [userId])),
      unseenMissed: (await ownersOfLegs(db, [userId], unseen)).length,
      unheardVoicemail: (await ownersOfLegs(db, [userId], unheard)).length,
    }));
  }

  /** What the Calls tab counts for each person. */
  async badges(userIds: string[]): Promise<Map<string, number>> {
    const badges = new Map<string, number>();
    for (const match of [unseen, unheard]) {
      for (const userId of await ownersOfLegs(this.platform.database, userIds, match))
        badges.set(userId, (badges.get(userId) ?? 0) + 1);
    }
    return badges;
  }

  async markSeen(userId: string, upTo: string): Promise<void> {
    await markSeen(this.platform.database, userId, upTo);
    this.platform.realtime.emit(channels.user(userId), 'calls:changed', null);
  }
}
