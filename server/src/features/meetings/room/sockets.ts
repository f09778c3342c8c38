import { parseInput, Refusal, roomAuthSchema, type RoomPayload, type RoomRequest, roomRequests } from '@bpc/protocol';
import type { Namespace, Socket } from 'socket.io';
import type { Platform } from '../../../platform/platform';
import { takeAnswer } from '../../../platform/realtime/answers';
import { keepLeased } from '../../../platform/realtime/lease';
import { asConnectError, asRefusal } from '../../../platform/refusals';
import type { Attendee } from '../janus/attendee';
import type { Gateway } from '../janus/gateway';
import type { SeatRow } from '../tables';
import { roomChannel, seatChannel } from './channels';
import type { Door } from './door';
import type { Floor } from './floor';
import { findSeats, renewSeat } from './store';

type Handlers = { [Request in RoomRequest]: (payload: RoomPayload<Request>) => Promise<void> };

function handlersFor(floor: Floor, socket: Socket, seat: SeatRow, attendee: Attendee): Handlers {
  return {
    async sync() {
      const { room, lobby } = await floor.view(seat);
      socket.emit('room', room);
      if (lobby) socket.emit('lobby', lobby);
    },
    async signal(signal) {
      if (signal.peer === 'janus') return attendee.signal(signal);
      const answer = await floor.signal(seat, signal);
      if (answer) socket.emit('signal', answer);
    },
    watch: (wanted) => attendee.watch(wanted),
    leave: () => floor.leave(seat),
    switches: (switches) => floor.setSwitches(seat, switches),
    chat: (line) => floor.chat(seat, line),
    mark: (mark) => floor.mark(seat, mark),
    clear: () => floor.clearMarks(seat),
    admit: ({ seatId }) => floor.admit(seat, seatId),
    remove: ({ seatId }) => floor.remove(seat, seatId),
    record: ({ on }) => floor.record(seat, on),
    end: () => floor.end(seat),
  };
}

/** The meeting room's sockets, which a ticket opens, for colleagues and guests alike. */
export function serveRoom(
  platform: Platform,
  { door, floor, gateway }: { door: Door; floor: Floor; gateway: Gateway },
  namespace: Namespace,
): void {
  const { database, log } = platform;
  const signalLimit = platform.rateLimit({ name: 'room-signals', uses: 1000, seconds: 10 });
  const requestLimit = platform.rateLimit({ name: 'room-requests', uses: 100, seconds: 10 });

  async function enter(socket: Socket): Promise<void> {
    const { ticket, session } = parseInput(roomAuthSchema, socket.handshake.auth);
    const seatId = door.seatIdOf(ticket);
    await requestLimit.use(`entering ${seatId}`);
    socket.data = await door.enter(seatId, session, (...entered) => floor.welcome(...entered));
  }

  async function receive(handlers: Handlers, seat: SeatRow, request: string, input: unknown): Promise<void> {
    if (!Object.hasOwn(handlers, request)) throw new Refusal('invalid', 'There is no such event.');
    await (request === 'signal' || request === 'watch' ? signalLimit : requestLimit).use(seat.id);
    await handlers[request as RoomRequest](parseInput(roomRequests[request as RoomRequest], input) as never);
  }

  /** Until it had joined its channels, the socket could not hear of being admitted or removed. */
  async function greet(socket: Socket, seat: SeatRow): Promise<void> {
    void socket.join([seatChannel(seat), ...(seat.status === 'in' ? [roomChannel(seat.meetingId)] : [])]);
    socket.on(
      'disconnect',
      keepLeased(platform, (dueAt) => renewSeat(database, seat.id, seat.session, dueAt)),
    );
    const [current] = await findSeats(database, 'id', [seat.id]);
    const status = current?.session === seat.session ? current.status : 'left';
    if (status !== seat.status && socket.connected)
      void socket[status === 'in' ? 'join' : 'leave'](roomChannel(seat.meetingId));
    socket.emit('status', status);
  }

  namespace.use((socket, next) => {
    enter(socket).then(
      () => next(),
      (error: unknown) => next(asConnectError(error, log)),
    );
  });

  namespace.on('connection', (socket) => {
    const seat = socket.data as SeatRow;
    if (seat.status !== 'in' && seat.status !== 'lobby') {
      socket.emit('status', seat.status);
      return void socket.disconnect();
    }
    const { attendee, leave } = gateway.attend(seat, (signal) => void socket.emit('signal', signal));
    socket.on('disconnect', leave);
    const handlers = handlersFor(floor, socket, seat, attendee);
    socket.onAny((request: string, ...args: unknown[]) => {
      const answer = takeAnswer(args);
      receive(handlers, seat, request, args[0]).then(
        () => answer?.({}),
        (error: unknown) => answer?.({ error: asRefusal(error, log).toProblem() }),
      );
    });
    greet(socket, seat).catch(() => socket.conn.close());
  });
}
