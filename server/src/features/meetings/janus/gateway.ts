import { isOver, Refusal } from '@bpc/protocol';
import type { Platform } from '../../../platform/platform';
import { seatChannel } from '../room/channels';
import type { Floor } from '../room/floor';
import type { Sittings } from '../room/sitting';
import type { SeatRow } from '../tables';
import { Attendee, type Emit } from './attendee';
import { JanusSession } from './session';
import { destroyRoom, keysOf, Stage } from './stage';

/** This server's part in one meeting. */
interface Gathering {
  attendees: Set<Attendee>;
  stage?: Promise<Stage>;
}

interface CutOff {
  meetingId: string;
  channels: string[];
}

const cutOffTopic = 'janus-cut-off';

/** Carries meetings through Janus. The server that holds a participant's socket holds their handles. */
export class Gateway {
  private readonly gatherings = new Map<string, Gathering>();
  private readonly key: Uint8Array;
  private session?: JanusSession;
  private isStopped = false;

  constructor(
    private readonly platform: Platform,
    private readonly floor: Floor,
    sittings: Sittings,
  ) {
    this.key = platform.identity.keyFor('janus rooms');
    if (!platform.config.janus) return;
    sittings.vacated.listen((tx, { meeting, seats }) => {
      tx.afterCommit(() => {
        this.cutOffEverywhere({ meetingId: meeting.id, channels: seats.map(seatChannel) });
        if (isOver(meeting) || meeting.emptySince) void this.destroy(meeting.id);
      });
    });
    platform.bus.subscribe<CutOff>(cutOffTopic, (order) => this.cutOff(order));
    platform.bus.onDoubt(() => this.checkSeats());
  }

  /** For a socket that has taken a seat. Janus hears nothing of it until it asks for media. */
  attend(seat: SeatRow, emit: Emit): { attendee: Attendee; leave: () => void } {
    const { meetingId } = seat;
    // One seat has one pair of links, so an earlier socket gives up its own.
    if (this.platform.config.janus) this.cutOffEverywhere({ meetingId, channels: [seatChannel(seat)] });
    const gathering = this.gatherings.get(meetingId) ?? { attendees: new Set() };
    const attendee = new Attendee(seat, emit, async () => {
      await this.floor.requireSeat(seat);
      return (gathering.stage ??= this.openStage(meetingId, gathering));
    });
    this.gatherings.set(meetingId, gathering);
    gathering.attendees.add(attendee);
    const forget = (): void => {
      gathering.attendees.delete(attendee);
      if (gathering.attendees.size > 0) return;
      this.gatherings.delete(meetingId);
      gathering.stage?.then((stage) => stage.close()).catch(() => {});
    };
    return { attendee, leave: () => void attendee.cutOff().then(forget) };
  }

  stop(): void {
    this.isStopped = true;
    this.session?.stop();
  }

  private connect(): JanusSession {
    const { janus } = this.platform.config;
    if (!janus || this.isStopped) throw new Refusal('conflict', 'This server carries no meetings through Janus.');
    if (!this.session || this.session.isClosed) this.session = new JanusSession(janus, this.platform);
    return this.session;
  }

  private openStage(meetingId: string, gathering: Gathering): Promise<Stage> {
    const onLost = (): void => {
      stage.close();
      if (gathering.stage !== opening) return;
      gathering.stage = undefined;
      for (const attendee of gathering.attendees) attendee.reset();
    };
    const onFeeds = (): void => gathering.attendees.forEach((attendee) => attendee.follow());
    const stage = new Stage(this.connect(), keysOf(this.key, meetingId), { onFeeds, onLost });
    const opening = stage.open();
    opening.catch(onLost);
    return opening;
  }

  private async destroy(meetingId: string): Promise<void> {
    try {
      await destroyRoom(this.connect(), keysOf(this.key, meetingId));
    } catch (err) {
      this.platform.log.debug({ err }, 'could not remove a room from Janus');
    }
  }

  private cutOffEverywhere(order: CutOff): void {
    this.platform.bus.publish(cutOffTopic, order);
    this.cutOff(order);
  }

  private cutOff({ meetingId, channels }: CutOff): void {
    for (const attendee of this.gatherings.get(meetingId)?.attendees ?? []) {
      if (channels.includes(seatChannel(attendee.seat))) void attendee.cutOff();
    }
  }

  /** An order to cut someone off may have been missed. */
  private checkSeats(): void {
    for (const attendee of [...this.gatherings.values()].flatMap(({ attendees }) => [...attendees])) {
      this.floor.requireSeat(attendee.seat).catch((error: unknown) => {
        if (error instanceof Refusal) void attendee.cutOff();
      });
    }
  }
}
