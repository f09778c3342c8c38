import { type ChatLine, limits, type Mark, Refusal, type Room, type RoomEvents, type RoomPayload } from '@bpc/protocol';
import { v7 as orderedId } from 'uuid';
import type { Handle, Transaction } from '../../../platform/database/database';
import { flag } from '../../../platform/database/schema';
import type { Platform } from '../../../platform/platform';
import { notFound } from '../../../platform/refusals';
import { iceServersFor } from '../../../platform/turn';
import type { Accounts } from '../../accounts';
import type { Recordings } from '../../recordings';
import { addRecording, findMeeting, findRecordings } from '../store';
import type { MeetingRow, NoteRow, SeatRow } from '../tables';
import { lobbyOf, seatChannel, tell, toParticipant } from './channels';
import type { Door } from './door';
import type { Sitting, Sittings } from './sitting';
import { addNote, findNotes, findSeats } from './store';

/** How many chat lines, and how many marks, someone who joins is given. */
const notesShown = 500;

type Edit = (sitting: Sitting, seat: SeatRow, tx: Transaction) => Promise<void> | void;

const isSame = (a: SeatRow, b: SeatRow): boolean => a.id === b.id && a.session === b.session;

function requirePresent(seats: SeatRow[], held: SeatRow): SeatRow {
  const seat = seats.find((other) => isSame(other, held));
  if (seat?.status !== 'in') throw new Refusal('forbidden', 'You are not in this meeting.');
  return seat;
}

/** What participants do in the room. `held` is the seat as its socket took it, so each request looks again. */
export class Floor {
  constructor(
    private readonly platform: Platform,
    private readonly features: { accounts: Accounts; recordings: Recordings },
    private readonly sittings: Sittings,
    private readonly door: Door,
  ) {
    features.recordings.changed.listen(async (tx, { id }) => {
      for (const { meetingId } of await findRecordings(tx, 'recordingId', [id])) {
        await sittings.change(tx, meetingId, (sitting) => {
          // One that reached its longest has stopped by itself.
          if (sitting.meeting.recordingId === id) sitting.meeting.recordingId = null;
          sitting.announce('recording');
        });
      }
    });
  }

  /** A meeting that was set to record starts doing so when its host first comes in. */
  async welcome(sitting: Sitting, seat: SeatRow, tx: Transaction): Promise<void> {
    const { meeting } = sitting;
    if (!meeting.recordingEnabled || seat.userId !== meeting.hostId || !(await this.mayRecord(tx, meeting, seat)))
      return;
    if ((await findRecordings(tx, 'meetingId', [meeting.id])).length > 0) return;
    // With no room for it, the meeting goes on unrecorded.
    if (this.platform.space.hasRoom()) await this.startRecording(tx, meeting);
  }

  view(held: SeatRow): Promise<{ room: Room; lobby?: RoomEvents['lobby'] }> {
    return this.platform.database.snapshot(async (db) => {
      const seats = await findSeats(db, 'meetingId', [held.meetingId]);
      const seat = requirePresent(seats, held);
      const meeting = (await findMeeting(db, 'id', held.meetingId)) as MeetingRow;
      const { id, rev, title, recordingId } = meeting;
      const room = {
        ...{ rev, title, recordingId, myId: seat.id },
        participants: seats.filter(({ status }) => status === 'in').map((each) => toParticipant(meeting, each)),
        chat: await findNotes<ChatLine>(db, id, 'chat', notesShown),
        marks: await findNotes<Mark>(db, id, 'mark', notesShown),
        mayRecord: await this.mayRecord(db, meeting, seat),
        media: (await this.door.capacity(db, meeting.orgId)).media,
        iceServers: iceServersFor(this.platform, seat.id),
      };
      return { room, lobby: seat.userId === meeting.hostId ? lobbyOf(seats) : undefined };
    });
  }

  async requireSeat(held: SeatRow): Promise<void> {
    requirePresent(await findSeats(this.platform.database, 'id', [held.id]), held);
  }

  leave(held: SeatRow): Promise<void> {
    return this.platform.database.write((tx) =>
      this.sittings.change(tx, held.meetingId, (sitting) => {
        const seat = sitting.seats.find((other) => isSame(other, held));
        if (seat?.status === 'in' || seat?.status === 'lobby') sitting.vacate(seat, 'left');
      }),
    );
  }

  /** One screen is shared at a time: the latest. */
  setSwitches(held: SeatRow, { mic, camera, screen }: RoomPayload<'switches'>): Promise<void> {
    return this.change(held, (sitting, seat) => {
      if (mic !== undefined) seat.mic = flag(mic);
      if (camera !== undefined) seat.camera = flag(camera);
      if (screen === undefined || flag(screen) === seat.screen) return;
      for (const other of sitting.seats) other.screen = flag(screen && other === seat);
      sitting.cleared = true;
    });
  }

  /** Gives the answer when the other end is the recorder. */
  async signal(held: SeatRow, { peer, ...signal }: RoomPayload<'signal'>): Promise<RoomEvents['signal'] | undefined> {
    const { database, realtime } = this.platform;
    const seats = await findSeats(database, 'id', [held.id, peer]);
    requirePresent(seats, held);
    if (peer !== 'recorder') {
      const other = seats.find(
        ({ id, meetingId, status }) => id === peer && meetingId === held.meetingId && status === 'in',
      );
      if (!other) throw notFound('participant');
      return void tell(realtime, [seatChannel(other)], 'signal', { ...signal, peer: held.id });
    }
    const recordingId = (await findMeeting(database, 'id', held.meetingId))?.recordingId;
    if (!recordingId) throw new Refusal('conflict', 'This meeting is not being recorded.');
    if (signal.description?.type !== 'offer') return undefined;
    const sdp = await this.features.recordings.answer(recordingId, held.id, signal.description.sdp);
    // Whoever was removed meanwhile gets no answer, without which the link cannot connect.
    requirePresent(await findSeats(database, 'id', [held.id]), held);
    return { peer, linkId: signal.linkId, description: { type: 'answer', sdp } };
  }

  chat(held: SeatRow, { id, body }: RoomPayload<'chat'>): Promise<void> {
    return this.change(held, async (sitting, seat, tx) => {
      const line = { id, seatId: seat.id, name: seat.name, body, createdAt: sitting.now };
      if (await this.keep(tx, sitting, 'chat', line)) sitting.chat.push(line);
    });
  }

  mark(held: SeatRow, drawn: RoomPayload<'mark'>): Promise<void> {
    return this.change(held, async (sitting, seat, tx) => {
      if (!sitting.present.some(({ screen }) => screen)) throw new Refusal('conflict', 'No screen is being shared.');
      const mark = { ...drawn, seatId: seat.id };
      if (await this.keep(tx, sitting, 'mark', mark)) sitting.marks.push(mark);
    });
  }

  clearMarks(held: SeatRow): Promise<void> {
    return this.change(held, (sitting) => void (sitting.cleared = true));
  }

  admit(held: SeatRow, seatId: string): Promise<void> {
    return this.asHost(held, (sitting, _, tx) => this.door.admit(tx, sitting, this.otherSeat(sitting, seatId)));
  }

  remove(held: SeatRow, seatId: string): Promise<void> {
    return this.asHost(held, (sitting) => {
      const { userId, admitted } = this.otherSeat(sitting, seatId);
      const theirs = sitting.seats.filter((seat) => seat.id === seatId || (userId && seat.userId === userId));
      for (const seat of theirs) sitting.vacate(seat, admitted ? 'removed' : 'refused');
    });
  }

  record(held: SeatRow, on: boolean): Promise<void> {
    return this.asHost(held, async ({ meeting }, seat, tx) => {
      if (!on) meeting.recordingId = null;
      else if (!(await this.mayRecord(tx, meeting, seat)))
        throw new Refusal('not_in_plan', 'Your plan has no recording.');
      else if (!meeting.recordingId) await this.startRecording(tx, meeting);
    });
  }

  end(held: SeatRow): Promise<void> {
    return this.asHost(held, (sitting) => sitting.close('ended'));
  }

  private otherSeat({ seats, meeting }: Sitting, seatId: string): SeatRow {
    const seat = seats.find(({ id, userId }) => id === seatId && userId !== meeting.hostId);
    if (!seat) throw notFound('participant');
    return seat;
  }

  private keep(tx: Transaction, { meeting }: Sitting, kind: NoteRow['kind'], note: ChatLine | Mark): Promise<boolean> {
    return addNote(tx, { id: note.id, meetingId: meeting.id, kind, rev: meeting.rev, content: JSON.stringify(note) });
  }

  private async mayRecord(db: Handle, { orgId, hostId }: MeetingRow, { userId }: SeatRow): Promise<boolean> {
    return (
      userId === hostId &&
      (await this.features.accounts.organisations.entitlements(db, orgId)).features.includes('recording')
    );
  }

  private async startRecording(tx: Transaction, meeting: MeetingRow): Promise<void> {
    const id = orderedId();
    const details = {
      orgId: meeting.orgId,
      ownerId: meeting.hostId,
      transcribe: false,
      maxSeconds: limits.recordingSeconds,
    };
    await this.features.recordings.begin(tx, { id, ...details });
    await addRecording(tx, id, meeting.id);
    meeting.recordingId = id;
  }

  private change(held: SeatRow, edit: Edit): Promise<void> {
    return this.platform.database.write((tx) =>
      this.sittings.change(tx, held.meetingId, (sitting) => edit(sitting, requirePresent(sitting.seats, held), tx)),
    );
  }

  private asHost(held: SeatRow, edit: Edit): Promise<void> {
    return this.change(held, (sitting, seat, tx) => {
      if (seat.userId !== sitting.meeting.hostId) throw new Refusal('forbidden', 'Only the host can do this.');
      return edit(sitting, seat, tx);
    });
  }
}
