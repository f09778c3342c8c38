import { randomBytes } from 'node:crypto';
import {
  isOver,
  type List,
  type Meeting,
  type MeetingChanges,
  type MeetingQuery,
  type NewMeeting,
  Refusal,
} from '@bpc/protocol';
import { v7 as orderedId } from 'uuid';
import type { Caller } from '../../platform/caller';
import { requireFuture, timestamp } from '../../platform/clock';
import type { Handle, Transaction } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import { flag } from '../../platform/database/schema';
import type { Platform } from '../../platform/platform';
import { notFound, requireFeature } from '../../platform/refusals';
import type { Accounts } from '../accounts';
import { membersAmong } from '../messaging';
import type { Recordings } from '../recordings';
import { joinUrlOf } from './calendar';
import type { Sitting, Sittings } from './room/sitting';
import {
  countLive,
  deleteRecordings,
  findInvited,
  findInvites,
  findMeeting,
  findRecordings,
  insertMeeting,
  pageOfMeetings,
  setInvited,
} from './store';
import type { MeetingRow } from './tables';

const emailsOf = (emails: string[]): string => JSON.stringify([...new Set(emails)]);

/** Cancels a meeting, or ends it if it is live. */
export function callOff(sitting: Sitting): void {
  if (!isOver(sitting.meeting)) sitting.meeting.sequence += 1;
  sitting.close('cancelled');
}

/** Scheduling meetings, and who may see them. */
export class Agenda {
  constructor(
    private readonly platform: Platform,
    private readonly features: { accounts: Accounts; recordings: Recordings },
    private readonly sittings: Sittings,
  ) {}

  create(caller: Caller, given: NewMeeting): Promise<Meeting> {
    const { database, clock } = this.platform;
    const { id = orderedId(), title, startAt = timestamp(clock), durationMin, conversationId = null } = given;
    return database.write(async (tx) => {
      const isNew = await insertMeeting(tx, {
        ...{ id, orgId: caller.orgId, hostId: caller.userId, title, startAt, durationMin, conversationId },
        code: randomBytes(18).toString('base64url'),
        recordingEnabled: flag(given.recordingEnabled),
        guestEmails: emailsOf(given.guestEmails),
        failedMails: '[]',
        state: 'scheduled',
        cardMessageId: null,
        sequence: 0,
        rev: 0,
        recordingId: null,
        emptySince: null,
      });
      if (isNew) {
        await this.check(tx, caller, given);
        await setInvited(tx, id, [caller.userId, ...given.inviteeIds]);
        await this.sittings.change(tx, id, (sitting) => sitting.announce('created', []));
      }
      return this.getIn(tx, caller.userId, id);
    });
  }

  update(caller: Caller, id: string, changes: MeetingChanges): Promise<Meeting> {
    return this.changeAsHost(caller.userId, id, async (sitting, tx) => {
      const { meeting } = sitting;
      if (isOver(meeting)) throw new Refusal('conflict', 'This meeting is over.');
      const { inviteeIds, guestEmails, recordingEnabled, ...plain } = changes;
      await this.check(tx, caller, {
        ...changes,
        startAt: plain.startAt === meeting.startAt ? undefined : plain.startAt,
      });
      sitting.announce('edited', await findInvited(tx, id));
      Object.assign(meeting, plain, { sequence: meeting.sequence + 1 });
      if (guestEmails) meeting.guestEmails = emailsOf(guestEmails);
      if (recordingEnabled !== undefined) meeting.recordingEnabled = flag(recordingEnabled);
      if (inviteeIds) await setInvited(tx, id, [meeting.hostId, ...inviteeIds]);
    });
  }

  cancel(userId: string, id: string): Promise<Meeting> {
    return this.changeAsHost(userId, id, callOff);
  }

  deleteRecording(userId: string, id: string, recordingId: string): Promise<Meeting> {
    return this.changeAsHost(userId, id, async (sitting, tx) => {
      const [made] = await findRecordings(tx, 'recordingId', [recordingId]);
      if (made?.meetingId !== id) throw notFound('recording');
      if (sitting.meeting.recordingId === recordingId) throw new Refusal('conflict', 'Stop the recording first.');
      await this.erase(tx, sitting, [recordingId]);
    });
  }

  async erase(tx: Transaction, sitting: Sitting, recordingIds: string[]): Promise<void> {
    await deleteRecordings(tx, recordingIds);
    await this.features.recordings.remove(tx, recordingIds);
    sitting.announce('recording');
  }

  /** How many live meetings each person is invited to. */
  badges(userIds: string[]): Promise<Map<string, number>> {
    return countLive(this.platform.database, userIds);
  }

  get(userId: string, id: string): Promise<Meeting> {
    return this.platform.database.snapshot((db) => this.getIn(db, userId, id));
  }

  list(userId: string, { view, after }: MeetingQuery): Promise<List<Meeting>> {
    return this.platform.database.snapshot(async (db) => {
      const last = after ? await this.requireVisible(db, userId, after) : undefined;
      return readPage(
        (limit) => pageOfMeetings(db, userId, view, last, limit),
        (rows) => this.describe(db, rows),
      );
    });
  }

  /** A meeting is for those who are invited, and the members of its conversation. */
  async requireVisible(db: Handle, userId: string, id: string): Promise<MeetingRow> {
    const meeting = await findMeeting(db, 'id', id);
    const isInvited = (await findInvited(db, id)).includes(userId);
    const members = meeting?.conversationId ? await membersAmong(db, meeting.conversationId, [userId]) : [];
    if (!meeting || !(isInvited || members.length > 0)) throw notFound('meeting');
    return meeting;
  }

  async describe(db: Handle, rows: MeetingRow[]): Promise<Meeting[]> {
    const ids = rows.map(({ id }) => id);
    const [invites, made] = [await findInvites(db, ids), await findRecordings(db, 'meetingId', ids)];
    const recordings = await this.features.recordings.describe(
      db,
      made.map(({ recordingId }) => recordingId),
    );
    return rows.map(({ id, hostId, title, startAt, durationMin, state, conversationId, code, ...row }) => ({
      ...{ id, hostId, title, startAt, durationMin, state, conversationId },
      roomName: code,
      joinUrl: joinUrlOf(this.platform.config.publicUrl, code),
      recordingEnabled: row.recordingEnabled === 1,
      inviteeIds: invites.flatMap(({ meetingId, userId, invited }) =>
        meetingId === id && invited && userId !== hostId ? userId : [],
      ),
      guestEmails: JSON.parse(row.guestEmails) as string[],
      failedMails: JSON.parse(row.failedMails) as string[],
      recordings: made.flatMap(({ meetingId, recordingId }) => (meetingId === id && recordings.get(recordingId)) || []),
    }));
  }

  private async getIn(db: Handle, userId: string, id: string): Promise<Meeting> {
    return (await this.describe(db, [await this.requireVisible(db, userId, id)]))[0] as Meeting;
  }

  private async check(
    tx: Transaction,
    caller: Caller,
    { startAt, inviteeIds, recordingEnabled }: MeetingChanges,
  ): Promise<void> {
    if (startAt) requireFuture(this.platform.clock, startAt);
    if (recordingEnabled) requireFeature(caller, 'recording');
    await this.features.accounts.people.requireColleagues(tx, caller.orgId, inviteeIds ?? []);
  }

  private changeAsHost(
    userId: string,
    id: string,
    edit: (sitting: Sitting, tx: Transaction) => Promise<void> | void,
  ): Promise<Meeting> {
    return this.platform.database.write(async (tx) => {
      const { hostId } = await this.requireVisible(tx, userId, id);
      if (hostId !== userId) throw new Refusal('forbidden', 'Only the host can change a meeting.');
      await this.sittings.change(tx, id, (sitting) => edit(sitting, tx));
      return this.getIn(tx, userId, id);
    });
  }
}
