import { isOver, limits, Refusal, type RouteAnswer, type routes } from '@bpc/protocol';
import { v7 as orderedId } from 'uuid';
import type { Caller } from '../../../platform/caller';
import { timestamp } from '../../../platform/clock';
import type { Handle, Transaction } from '../../../platform/database/database';
import type { Platform } from '../../../platform/platform';
import type { RateLimit } from '../../../platform/rateLimits';
import { leaseMs } from '../../../platform/realtime/lease';
import { notFound } from '../../../platform/refusals';
import { seal, unseal } from '../../../platform/secrets';
import type { Accounts } from '../../accounts';
import type { Agenda } from '../agenda';
import { addJoiner, findMeeting, liveMeetingsOf } from '../store';
import type { MeetingRow, SeatRow } from '../tables';
import type { Sitting, Sittings } from './sitting';
import { deleteSeats, findSeats } from './store';

const over = (): Refusal => new Refusal('conflict', 'This meeting is over.');
const unknownTicket = (): Refusal => new Refusal('unauthenticated', 'Open the meeting link again.');

/** Who gets into a meeting: tickets, the lobby and the limit on participants. */
export class Door {
  private readonly key: Uint8Array;
  private readonly guestLimit: RateLimit;

  constructor(
    private readonly platform: Platform,
    private readonly accounts: Accounts,
    private readonly agenda: Agenda,
    private readonly sittings: Sittings,
  ) {
    this.key = platform.identity.keyFor('meeting tickets');
    this.guestLimit = platform.rateLimit({ name: 'lobby', uses: 300, seconds: 600 });
    accounts.sessions.ended.listen(async (tx, deviceIds) => {
      for (const { id, meetingId } of await findSeats(tx, 'deviceId', deviceIds)) {
        await sittings.change(tx, meetingId, (sitting) => {
          for (const seat of sitting.seats) if (seat.id === id) sitting.vacate(seat, 'ended');
        });
      }
    });
    accounts.organisations.changed.listen(async (tx, { after }) => {
      for (const { id } of await liveMeetingsOf(tx, after.id)) {
        await sittings.change(tx, id, (sitting) => {
          if (after.subscriptionStatus === 'cancelled') sitting.close('ended');
          else if (!after.features.includes('recording')) sitting.meeting.recordingId = null;
        });
      }
    });
  }

  async capacity(db: Handle, orgId: string): Promise<RouteAnswer<typeof routes.getMeetingCapacity>> {
    const byPlan = (await this.accounts.organisations.entitlements(db, orgId)).limits.meetingParticipants;
    if (this.platform.config.janus) return { participants: byPlan, byPlan, media: 'janus' };
    return { participants: Math.min(byPlan, limits.peerParticipants), byPlan, media: 'peers' };
  }

  /** Each device has one seat, so joining again takes over from an earlier tab. */
  ticketFor({ userId, deviceId }: Caller, meetingId: string): Promise<string> {
    return this.issue(meetingId, async (tx, sitting) => {
      await this.agenda.requireVisible(tx, userId, meetingId);
      if (sitting.seats.some((seat) => seat.userId === userId && seat.status === 'removed')) {
        throw new Refusal('forbidden', 'The host has removed you from this meeting.');
      }
      const own = sitting.seats.find((seat) => seat.deviceId === deviceId);
      // Lost by leaving the meeting's conversation, to which they have come back.
      if (own?.status === 'ended') own.status = 'left';
      if (own?.status !== 'in') await this.requireRoom(tx, sitting, userId);
      // A member of its conversation finds it among their past meetings afterwards.
      await addJoiner(tx, meetingId, userId);
      const name = (await this.accounts.people.names(tx, [userId])).get(userId) ?? '';
      return own ?? this.addSeat(sitting, { userId, deviceId, name, admitted: 1 });
    });
  }

  async describeLink(code: string): Promise<MeetingRow> {
    const meeting = await findMeeting(this.platform.database, 'code', code);
    if (!meeting || (await this.capacity(this.platform.database, meeting.orgId)).byPlan === 0)
      throw notFound('meeting');
    return meeting;
  }

  async guestTicket(code: string, name: string, address: string): Promise<string> {
    await this.guestLimit.use(address);
    return this.issue((await this.describeLink(code)).id, async (tx, sitting) => {
      // Tickets that are not in use make way, so that knocking cannot fill the table.
      const unused = sitting.seats.filter(({ admitted, status }) => !admitted && status !== 'lobby');
      await deleteSeats(
        tx,
        unused.slice(0, -limits.lobbySize).map(({ id }) => id),
      );
      return this.addSeat(sitting, { userId: null, deviceId: null, name, admitted: 0 });
    });
  }

  /** The seat that a ticket stands for. A forged one costs no query. */
  seatIdOf(ticket: string): string {
    const seatId = unseal(this.key, ticket);
    if (!seatId) throw unknownTicket();
    return seatId;
  }

  /** Takes a seat as far as it may: into the room, the lobby, or neither. */
  enter(
    seatId: string,
    session: string,
    onEntered: (sitting: Sitting, seat: SeatRow, tx: Transaction) => Promise<void>,
  ): Promise<SeatRow> {
    const { database, clock } = this.platform;
    return database.write(async (tx) => {
      const [found] = await findSeats(tx, 'id', [seatId]);
      if (!found) throw unknownTicket();
      let outcome = found;
      await this.sittings.change(tx, found.meetingId, async (sitting) => {
        const seat = sitting.seats.find(({ id }) => id === found.id) ?? found;
        const turnAway = (status: SeatRow['status']): void => void (outcome = { ...seat, session, status });
        if (['refused', 'removed', 'ended'].includes(seat.status)) return turnAway(seat.status);
        if (isOver(sitting.meeting)) return turnAway('ended');
        if (seat.status === 'left') {
          // The others have closed their links to this session.
          if (seat.session === session) return turnAway('left');
          const waiting = sitting.seats.filter(({ status }) => status === 'lobby').length;
          const fits = seat.admitted ? await this.hasRoom(tx, sitting, seat.userId) : waiting < limits.lobbySize;
          if (!fits) return turnAway('full');
        }
        if (seat.session !== session) Object.assign(seat, { session, mic: 0, camera: 0, screen: 0 });
        outcome = Object.assign(seat, { status: seat.admitted ? 'in' : 'lobby', dueAt: timestamp(clock, leaseMs) });
        await onEntered(sitting, seat, tx);
      });
      return outcome;
    });
  }

  async admit(tx: Transaction, sitting: Sitting, seat: SeatRow): Promise<void> {
    if (seat.status !== 'lobby') throw new Refusal('conflict', 'This guest is no longer waiting.');
    await this.requireRoom(tx, sitting, null);
    Object.assign(seat, { status: 'in', admitted: 1 });
  }

  /** The host's place is kept for them. */
  private async hasRoom(db: Handle, { meeting, present }: Sitting, userId: string | null): Promise<boolean> {
    const kept = userId === meeting.hostId || present.some((seat) => seat.userId === meeting.hostId) ? 0 : 1;
    return present.length + kept < (await this.capacity(db, meeting.orgId)).participants;
  }

  private async requireRoom(db: Handle, sitting: Sitting, userId: string | null): Promise<void> {
    if (await this.hasRoom(db, sitting, userId)) return;
    const { participants } = await this.capacity(db, sitting.meeting.orgId);
    throw new Refusal('limit_reached', `This meeting is full: it holds ${participants} people.`);
  }

  private addSeat(sitting: Sitting, who: Pick<SeatRow, 'userId' | 'deviceId' | 'name' | 'admitted'>): SeatRow {
    const idle = { status: 'left', session: '', mic: 0, camera: 0, screen: 0, dueAt: '' } as const;
    const seat = { id: orderedId(), meetingId: sitting.meeting.id, ...who, ...idle };
    sitting.seats.push(seat);
    return seat;
  }

  private issue(meetingId: string, seatIn: (tx: Transaction, sitting: Sitting) => Promise<SeatRow>): Promise<string> {
    return this.platform.database.write(async (tx) => {
      let seat: SeatRow | undefined;
      await this.sittings.change(tx, meetingId, async (sitting) => {
        seat = await seatIn(tx, sitting);
        if (isOver(sitting.meeting)) throw over();
      });
      if (!seat) throw notFound('meeting');
      return seal(this.key, seat.id);
    });
  }
}
