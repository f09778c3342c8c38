import { isDeepStrictEqual } from 'node:util';
import { type ChatLine, isOver, type Mark, roomNamespace, type SeatStatus } from '@bpc/protocol';
import { minute } from '../../../platform/clock';
import type { Transaction } from '../../../platform/database/database';
import type { JobKind } from '../../../platform/jobs';
import type { Platform } from '../../../platform/platform';
import { channels } from '../../../platform/realtime/realtime';
import { Signal } from '../../../platform/signal';
import type { Recordings } from '../../recordings';
import { findInvites, lockMeeting, saveMeeting } from '../store';
import type { MeetingRow, SeatRow } from '../tables';
import { lobbyOf, roomChannel, seatChannel, tell, toParticipant } from './channels';
import { deleteNotes, findSeats, saveSeat } from './store';

const abandonedAfterMs = 5 * minute;

const isHeld = ({ status }: SeatRow): boolean => status === 'in' || status === 'lobby';
const later = (time: string, ms: number): string => new Date(Date.parse(time) + ms).toISOString();

/** A change to what the lists show of a meeting. */
export interface MeetingNews {
  cause: 'created' | 'edited' | 'state' | 'recording' | 'mail';
  before: MeetingRow;
  meeting: MeetingRow;
  /** With the host. */
  invitedBefore: string[];
  invited: string[];
}

/** A locked meeting with its seats, while one transaction changes it. */
export class Sitting {
  readonly chat: ChatLine[] = [];
  readonly marks: Mark[] = [];
  cleared = false;
  news?: Pick<MeetingNews, 'cause'> & { invitedBefore?: string[] };

  constructor(
    readonly meeting: MeetingRow,
    readonly seats: SeatRow[],
    readonly now: string,
  ) {}

  get present(): SeatRow[] {
    return this.seats.filter(({ status }) => status === 'in');
  }

  announce(cause: MeetingNews['cause'], invitedBefore?: string[]): void {
    this.news = { cause, invitedBefore };
  }

  vacate(seat: SeatRow, status: SeatStatus): void {
    this.cleared ||= seat.screen === 1;
    Object.assign(seat, { status, screen: 0, dueAt: isHeld(seat) ? this.now : seat.dueAt });
  }

  close(state: 'ended' | 'cancelled'): void {
    if (isOver(this.meeting)) return;
    this.meeting.state = this.meeting.state === 'live' ? 'ended' : state;
    for (const seat of this.seats.filter(isHeld)) this.vacate(seat, 'ended');
  }

  /** Draws the consequences of time and of who is there, and gives the next moment to look again. */
  settle(): string | undefined {
    const { meeting, now } = this;
    for (const seat of this.seats) if (isHeld(seat) && seat.dueAt <= now) this.vacate(seat, 'left');
    const isEmpty = this.present.length === 0;
    if (isEmpty) meeting.recordingId = null;
    if (isOver(meeting)) return undefined;
    if (!isEmpty) Object.assign(meeting, { state: 'live', emptySince: null });
    else if (meeting.state === 'live') meeting.emptySince ??= now;

    const endsAt = later(meeting.startAt, meeting.durationMin * minute);
    const abandonedAt = meeting.emptySince && later(meeting.emptySince, abandonedAfterMs);
    if (abandonedAt && abandonedAt <= now) {
      // Someone who looks in early, or before the host, must not use the meeting up.
      const wasHeld = this.seats.some(({ userId, dueAt }) => userId === meeting.hostId && dueAt >= meeting.startAt);
      if (wasHeld) this.close('ended');
      else Object.assign(meeting, { state: 'scheduled', emptySince: null });
    }
    if (meeting.state === 'scheduled' && endsAt <= now) this.close('ended');
    if (isOver(meeting)) return undefined;
    const own = meeting.state === 'scheduled' ? endsAt : abandonedAt;
    return [...this.seats.filter(isHeld).map(({ dueAt }) => dueAt), ...(own ? [own] : [])].sort()[0];
  }
}

/** The seats whose screen and cameras are on, with the host's camera first. */
function videosOf({ present, meeting }: Sitting): { screen: string | null; cameras: string[] } {
  const isHost = ({ userId }: SeatRow): number => Number(userId === meeting.hostId);
  const cameras = present.filter(({ camera }) => camera).sort((a, b) => isHost(b) - isHost(a));
  return { screen: present.find(({ screen }) => screen)?.id ?? null, cameras: cameras.map(({ id }) => id) };
}

/** The one way to change a meeting: under its lock, with the room, the lobby and the lists told of what differs. */
export class Sittings {
  readonly changed = new Signal<MeetingNews>();
  /** Emitted with the seats that are no longer in the room, or whose session has been replaced. */
  readonly vacated = new Signal<{ meeting: MeetingRow; seats: SeatRow[] }>();
  private readonly deadline: JobKind<string>;

  constructor(
    private readonly platform: Platform,
    private readonly recordings: Recordings,
  ) {
    this.deadline = platform.jobs.define('meeting-deadline', (id: string) =>
      platform.database.write((tx) => this.change(tx, id, () => {})),
    );
  }

  async change(tx: Transaction, id: string, edit: (sitting: Sitting) => Promise<void> | void): Promise<void> {
    const before = await lockMeeting(tx, id);
    if (!before) return;
    const seats = await findSeats(tx, 'meetingId', [id]);
    const earlier = new Map(seats.map((seat) => [seat.id, { ...seat }]));
    const sitting = new Sitting({ ...before }, seats, this.platform.clock.now().toISOString());
    await edit(sitting);
    const at = sitting.settle();
    await (at ? this.deadline.schedule(tx, id, { at, key: id }) : this.deadline.cancel(tx, id));

    const { meeting } = sitting;
    const changed = seats.filter((seat) => !isDeepStrictEqual({ ...seat }, earlier.get(seat.id)));
    for (const seat of changed) await saveSeat(tx, seat);
    if (isOver(meeting) || sitting.cleared) await deleteNotes(tx, id, isOver(meeting) ? ['chat', 'mark'] : ['mark']);
    if (before.recordingId && before.recordingId !== meeting.recordingId)
      await this.recordings.finish(tx, before.recordingId);
    if (meeting.recordingId && (changed.length > 0 || meeting.recordingId !== before.recordingId))
      await this.recordings.show(tx, meeting.recordingId, videosOf(sitting));
    const vacated = changed.flatMap((seat) => {
      const was = earlier.get(seat.id);
      return was?.status === 'in' && (seat.status !== 'in' || seat.session !== was.session) ? was : [];
    });
    this.tellRoom(tx, sitting, before, changed, earlier);
    await saveMeeting(tx, meeting);
    if (vacated.length > 0) await this.vacated.emit(tx, { meeting, seats: vacated });
    if (sitting.news ?? before.state !== meeting.state) await this.tellLists(tx, sitting, before);
  }

  private tellRoom(
    tx: Transaction,
    sitting: Sitting,
    before: MeetingRow,
    changed: SeatRow[],
    earlier: Map<string, SeatRow>,
  ): void {
    const { realtime } = this.platform;
    const { meeting, seats, chat, marks, cleared } = sitting;
    const room = roomChannel(meeting.id);
    const participants = changed.filter(({ status }) => status === 'in').map((seat) => toParticipant(meeting, seat));
    const goneIds = changed
      .filter(({ id, status }) => status !== 'in' && earlier.get(id)?.status === 'in')
      .map(({ id }) => id);
    const { recordingId } = meeting;
    const hasNews = [participants, goneIds, chat, marks].some(({ length }) => length > 0);
    const rev = hasNews || cleared || recordingId !== before.recordingId ? ++meeting.rev : undefined;
    tx.afterCommit(() => {
      for (const seat of changed) {
        const was = earlier.get(seat.id);
        if (!was || (was.status === seat.status && was.session === seat.session)) continue;
        // The seat's last session is told, which after a reload or in a second tab is not its new one.
        const [to, status] = [[seatChannel(was)], was.session === seat.session ? seat.status : 'left'] as const;
        realtime.send({
          namespace: roomNamespace,
          type: status === 'in' ? 'join' : 'leave',
          to: [...to],
          channel: room,
        });
        if (isHeld(was)) tell(realtime, [...to], 'status', status);
      }
      if (rev) tell(realtime, [room], 'change', { rev, participants, goneIds, recordingId, chat, marks, cleared });
      if (!changed.some(({ id, status }) => status === 'lobby' || earlier.get(id)?.status === 'lobby')) return;
      const hosts = sitting.present.filter(({ userId }) => userId === meeting.hostId);
      tell(realtime, hosts.map(seatChannel), 'lobby', lobbyOf(seats));
    });
  }

  private async tellLists(tx: Transaction, { meeting, news }: Sitting, before: MeetingRow): Promise<void> {
    const invited = (await findInvites(tx, [meeting.id])).map(({ userId }) => userId);
    const { cause = 'state', invitedBefore = invited } = news ?? {};
    const told = [...new Set([...invited, ...invitedBefore])].map(channels.user);
    tx.afterCommit(() => this.platform.realtime.emit(told, 'meetings:changed', { id: meeting.id }));
    await this.changed.emit(tx, { cause, before, meeting, invitedBefore, invited });
  }
}
