import { type EventAnswer, type Problem, Refusal, type ServerEvents } from '@bpc/protocol';
import { io, type Socket } from 'socket.io-client';
import { cleanUp } from './cleanUp';

type Events<Heard> = Heard & { disconnect: string };

/** The stock client, with a record of all that it hears. */
export class RecordingSocket<Heard = ServerEvents> {
  readonly events: { event: string; payload: unknown }[] = [];
  private readonly taken = new Set<object>();
  private readonly watchers = new Set<() => void>();

  constructor(readonly socket: Socket) {
    const record = (event: string, payload: unknown) => {
      this.events.push({ event, payload });
      for (const watcher of this.watchers) watcher();
    };
    socket.onAny(record);
    socket.on('disconnect', (reason) => record('disconnect', reason));
  }

  /** Resolves after `ready`, or rejects with the server's refusal. */
  static async connect(url: string, token: string | undefined) {
    const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true, reconnection: false });
    cleanUp(() => socket.close());
    const recording = new RecordingSocket(socket);
    await new Promise((resolve, reject) => {
      socket.once('ready', resolve);
      socket.once('connect_error', (error: Error & { data?: Problem }) =>
        reject(error.data ? new Refusal(error.data.code, error.data.message) : error),
      );
    });
    return recording;
  }

  /** The payloads of one event so far. */
  received<Event extends keyof Events<Heard>>(event: Event) {
    return this.events.filter((entry) => entry.event === event).map(({ payload }) => payload as Events<Heard>[Event]);
  }

  /** The first matching event that no earlier call has returned, whether it has arrived already or not. */
  next<Event extends keyof Events<Heard>>(
    event: Event,
    matches: (payload: Events<Heard>[Event]) => boolean = () => true,
  ) {
    return new Promise<Events<Heard>[Event]>((resolve) => {
      const look = () => {
        const found = this.events.find(
          (entry) => entry.event === event && !this.taken.has(entry) && matches(entry.payload as Events<Heard>[Event]),
        );
        if (!found) return;
        this.taken.add(found);
        this.watchers.delete(look);
        resolve(found.payload as Events<Heard>[Event]);
      };
      this.watchers.add(look);
      look();
    });
  }

  /** Sends an event, and resolves with the server's answer. */
  send(event: string, payload: unknown): Promise<EventAnswer> {
    return this.socket.emitWithAck(event, payload);
  }

  /** A round trip, after which all that the server had sent before it has arrived. */
  async flush() {
    await this.send('flush', null);
  }

  close() {
    this.socket.close();
  }
}
