import { type ClientEvent, clientEvents, type EventAnswer, parseInput, type Problem, Refusal } from '@bpc/protocol';
import type { Server, Socket } from 'socket.io';
import type * as z from 'zod';
import type { Authenticate, Caller } from '../caller';
import type { Platform } from '../platform';
import type { RateLimit } from '../rateLimits';
import { asRefusal } from '../refusals';
import { Connection } from './connection';
import { channels } from './realtime';

type Payload<Event extends ClientEvent> = z.output<(typeof clientEvents)[Event]>;

interface EventHandler {
  handle(payload: never, connection: Connection): Promise<unknown> | void;
  /** Tells the client of a refusal, for events whose answer is an event of its own. */
  refused?(input: unknown, error: Problem, connection: Connection): void;
}

interface Admission {
  caller: Caller;
  subscriptions: string[];
}

/** Signs sockets in, subscribes them, and validates and routes their events. */
export class Sockets {
  private readonly handlers = new Map<string, EventHandler>();
  private readonly subscribers: ((caller: Caller) => Promise<string[]>)[] = [];
  private readonly greeters: ((connection: Connection) => void)[] = [];
  private readonly eventLimit: RateLimit;

  constructor(
    io: Server,
    private readonly platform: Platform,
    private readonly authenticate: Authenticate,
  ) {
    this.eventLimit = platform.rateLimit({ name: 'events', uses: 1000, seconds: 10 });
    io.use((socket, next) => {
      this.admit(socket).then(
        (admission) => {
          socket.data = admission;
          next();
        },
        (error: unknown) => {
          const refusal = asRefusal(error, platform.log);
          next(Object.assign(new Error(refusal.message), { data: refusal.toProblem() }));
        },
      );
    });
    io.on('connection', (socket) => this.welcome(socket));
    this.on('auth:renew', async ({ token }, connection) => connection.renew(await authenticate(token)));
  }

  on<Event extends ClientEvent>(
    event: Event,
    handle: (payload: Payload<Event>, connection: Connection) => Promise<unknown> | void,
    refused?: EventHandler['refused'],
  ): void {
    this.handlers.set(event, { handle, refused });
  }

  /** Names the channels that a caller's socket joins on connecting. */
  subscribeTo(list: (caller: Caller) => Promise<string[]>): void {
    this.subscribers.push(list);
  }

  onConnection(greet: (connection: Connection) => void): void {
    this.greeters.push(greet);
  }

  private async admit(socket: Socket): Promise<Admission> {
    const { token } = socket.handshake.auth as { token?: unknown };
    const caller = await this.authenticate(typeof token === 'string' ? token : undefined);
    const subscriptions = await Promise.all(this.subscribers.map((list) => list(caller)));
    return { caller, subscriptions: subscriptions.flat() };
  }

  private welcome(socket: Socket): void {
    const { caller, subscriptions } = socket.data as Admission;
    socket.data = undefined;
    const connection = new Connection(socket, caller, this.platform.clock);
    const own = [channels.organisation(caller.orgId), channels.user(caller.userId), channels.device(caller.deviceId)];
    connection.join([...own, ...subscriptions]);
    socket.onAny((event: string, ...args: unknown[]) => void this.receive(connection, event, args));
    for (const greet of this.greeters) greet(connection);
    // Until this moment the socket could not hear of a removal or a sign-out, so look once more.
    this.admit(socket).then(
      (current) => {
        const kept = new Set(current.subscriptions);
        connection.leave(subscriptions.filter((channel) => !kept.has(channel)));
        connection.join(current.subscriptions);
        connection.emit('ready', { epoch: this.platform.identity.epoch });
      },
      () => socket.disconnect(true),
    );
  }

  private async receive(connection: Connection, event: string, args: unknown[]): Promise<void> {
    const answer = typeof args.at(-1) === 'function' ? (args.pop() as (answer: EventAnswer) => void) : undefined;
    const handler = this.handlers.get(event);
    try {
      await this.eventLimit.use(connection.caller.userId);
      if (!handler) throw new Refusal('invalid', 'There is no such event.');
      await handler.handle(parseInput(clientEvents[event as ClientEvent], args[0]) as never, connection);
      answer?.({});
    } catch (thrown) {
      const error = asRefusal(thrown, this.platform.log).toProblem();
      handler?.refused?.(args[0], error, connection);
      answer?.({ error });
    }
  }
}
