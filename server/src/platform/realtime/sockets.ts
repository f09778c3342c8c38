import { type ClientEvent, clientEvents, parseInput, type Problem, Refusal } from '@bpc/protocol';
import type { Server, Socket } from 'socket.io';
import type * as z from 'zod';
import type { Authenticate, Caller } from '../caller';
import type { Platform } from '../platform';
import type { RateLimit } from '../rateLimits';
import { asConnectError, asRefusal } from '../refusals';
import { takeAnswer } from './answers';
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

const stopping = (): Refusal => new Refusal('unavailable', 'The server is restarting.', 1000);

/** Signs sockets in, subscribes them, and validates and routes their events. */
export class Sockets {
  private readonly handlers = new Map<string, EventHandler>();
  private readonly subscribers: ((caller: Caller) => Promise<string[]>)[] = [];
  private readonly prefixes: string[] = [];
  private readonly greeters: ((connection: Connection) => void)[] = [];
  private readonly eventLimit: RateLimit;
  private readonly underWay = new Set<Promise<void>>();
  private draining = false;

  constructor(
    /** For a namespace that signs its sockets in by itself. */
    readonly io: Server,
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
        (error: unknown) => next(asConnectError(error, platform.log)),
      );
    });
    io.on('connection', (socket) => this.welcome(socket));
    this.on('auth:renew', async ({ token }, connection) => {
      connection.renew(await authenticate(token));
      // If word of a removal was lost between servers, the socket hears no more after this.
      await this.resubscribe(connection, () => this.subscriptionsOf(connection.caller));
    });
  }

  on<Event extends ClientEvent>(
    event: Event,
    handle: (payload: Payload<Event>, connection: Connection) => Promise<unknown> | void,
    refused?: EventHandler['refused'],
  ): void {
    this.handlers.set(event, { handle, refused });
  }

  /** Names the channels that a caller's socket joins on connecting. They all start with `prefix`. */
  subscribeTo(prefix: string, list: (caller: Caller) => Promise<string[]>): void {
    this.prefixes.push(prefix);
    this.subscribers.push(list);
  }

  onConnection(greet: (connection: Connection) => void): void {
    this.greeters.push(greet);
  }

  /** Turns new events away as a passing fault, and resolves once those already taken are answered. */
  async drain(): Promise<void> {
    this.draining = true;
    await Promise.all(this.underWay);
  }

  private async subscriptionsOf(caller: Caller): Promise<string[]> {
    return (await Promise.all(this.subscribers.map((list) => list(caller)))).flat();
  }

  /** Brings a socket's channels into line with what `look` finds. */
  private async resubscribe(connection: Connection, look: () => Promise<string[]>): Promise<void> {
    const isSubscription = (channel: string): boolean => this.prefixes.some((prefix) => channel.startsWith(prefix));
    const before = new Set(connection.channels().filter(isSubscription));
    const current = new Set(await look());
    connection.leave([...before].filter((channel) => !current.has(channel)));
    // Only what is new: joining the rest again would undo a removal that came during the look.
    connection.join([...current].filter((channel) => !before.has(channel)));
  }

  private async admit(socket: Socket): Promise<Admission> {
    if (this.draining) throw stopping();
    const { token } = socket.handshake.auth as { token?: unknown };
    const caller = await this.authenticate(typeof token === 'string' ? token : undefined);
    await this.eventLimit.use(caller.userId);
    return { caller, subscriptions: await this.subscriptionsOf(caller) };
  }

  private welcome(socket: Socket): void {
    const { caller, subscriptions } = socket.data as Admission;
    socket.data = undefined;
    const connection = new Connection(socket, caller, this.platform.clock);
    const own = [channels.organisation(caller.orgId), channels.user(caller.userId), channels.device(caller.deviceId)];
    connection.join([...own, ...subscriptions]);
    socket.onAny((event: string, ...args: unknown[]) => {
      const work: Promise<void> = this.receive(connection, event, args).then(() => void this.underWay.delete(work));
      this.underWay.add(work);
    });
    for (const greet of this.greeters) greet(connection);
    // Until this moment the socket could not hear of a removal or a sign-out, so look once more.
    this.resubscribe(connection, async () => (await this.admit(socket)).subscriptions).then(
      () => connection.emit('ready', { epoch: this.platform.identity.epoch }),
      // It comes back, and hears the reason then.
      () => socket.conn.close(),
    );
  }

  private async receive(connection: Connection, event: string, args: unknown[]): Promise<void> {
    const answer = takeAnswer(args);
    const handler = this.handlers.get(event);
    try {
      if (this.draining) throw stopping();
      await this.eventLimit.use(connection.caller.userId);
      if (!handler) throw new Refusal('invalid', 'There is no such event.');
      await handler.handle(parseInput(clientEvents[event as ClientEvent], args[0]) as never, connection);
      answer?.({});
    } catch (thrown) {
      const error = asRefusal(thrown, this.platform.log).toProblem();
      const { userId } = connection.caller;
      this.platform.securityLog.refused({ asked: handler ? event : 'unknown event', code: error.code, userId });
      handler?.refused?.(args[0], error, connection);
      answer?.({ error });
    }
  }
}
