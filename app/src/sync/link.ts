import {
  type ClientEvent,
  type ClientPayload,
  type EventAnswer,
  type Problem,
  Refusal,
  type ServerEvent,
  type ServerEvents,
} from '@bpc/protocol';
import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '@/api/client';
import { Unreachable } from '@/api/failure';
import { backoffMs } from '@/utils/backoff';
import { Bursts } from './bursts';

/** `connecting` is the first try, or the first after a drop, which is too soon to say "Offline". */
export type LinkStatus = 'connecting' | 'online' | 'offline';

/** A dead link can look alive for 45 s, so whatever expects an answer has its own time limit. */
const answerTimeoutMs = 10_000;

/** The realtime connection. Each try gets a new socket, so nothing is ever sent late from Socket.IO's buffer. */
export class Link {
  readonly store = createStore<{ status: LinkStatus }>(() => ({ status: 'connecting' }));
  /** Why the server last turned a connection away. */
  readonly refusals = createStore<{ last?: Problem }>(() => ({}));
  private readonly listeners = new Map<string, Set<(payload: never) => void>>();
  private readonly bursts = new Bursts((messages) => this.announce('message:new', messages));
  private socket?: Socket;
  private token?: string;
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  /** Tells a try that has been overtaken from the current one. */
  private attempt = 0;
  private running = false;

  constructor(private readonly api: ApiClient) {
    this.on('session:revoked', () => api.end('revoked'));
  }

  get online(): boolean {
    return this.store.getState().status === 'online';
  }

  start(): void {
    this.running = true;
    this.reconnect();
  }

  stop(): void {
    this.running = false;
    this.hangUp();
    this.store.setState({ status: 'offline' });
  }

  /** Connects afresh without waiting, as when the network changes. */
  reconnect(): void {
    if (!this.running) return;
    this.hangUp();
    if (this.online) this.store.setState({ status: 'connecting' });
    void this.dial(this.attempt);
  }

  /** Gives the connection up as broken, and tries again after a pause. */
  drop(): void {
    if (!this.running) return;
    this.hangUp();
    this.store.setState({ status: this.online && this.failures === 0 ? 'connecting' : 'offline' });
    this.timer = setTimeout(() => this.reconnect(), backoffMs(this.failures++));
  }

  /** Called once catching up has worked too, so that a half-working server is not hammered. */
  provenHealthy(): void {
    this.failures = 0;
  }

  /** Listens across reconnections. Returns a function that stops listening. */
  on<Event extends ServerEvent>(event: Event, listener: (payload: ServerEvents[Event]) => void): () => void {
    const listeners = this.listeners.get(event) ?? new Set();
    this.listeners.set(event, listeners.add(listener));
    return () => void listeners.delete(listener);
  }

  /** Sends what is worthless later, such as typing. Offline, it is dropped. */
  tell<Event extends ClientEvent>(event: Event, payload: ClientPayload<Event>): void {
    if (this.online) this.socket?.emit(event, payload);
  }

  /** Resolves once the server has carried the event out. */
  async ask<Event extends ClientEvent>(event: Event, payload: ClientPayload<Event>): Promise<void> {
    const { socket } = this;
    if (!socket || !this.online) throw new Unreachable();
    const { error } = (await socket
      .timeout(answerTimeoutMs)
      .emitWithAck(event, payload)
      .catch((cause: unknown) => {
        if (socket === this.socket) this.drop();
        throw new Unreachable(cause);
      })) as EventAnswer;
    this.bursts.flush();
    if (error) throw new Refusal(error.code, error.message, error.retryAfterMs);
  }

  /** Hands the server a newer token, if there is one, before it closes the socket for the old one's expiry. */
  async renewToken(): Promise<void> {
    const token = await this.api.accessToken();
    if (token === this.token) return;
    await this.ask('auth:renew', { token });
    this.token = token;
  }

  private async dial(attempt: number): Promise<void> {
    const token = await this.api.accessToken().catch(() => undefined);
    if (attempt !== this.attempt) return;
    if (!token) return this.drop();
    this.token = token;
    this.timer = setTimeout(() => this.drop(), 2 * answerTimeoutMs);
    const socket = io(this.api.serverUrl, {
      auth: { token },
      forceNew: true,
      reconnection: false,
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
    });
    this.socket = socket;
    socket.onAny((event: string, payload: unknown) => {
      if (event === 'message:new') return this.bursts.add(payload as ServerEvents['message:new']);
      this.bursts.flush();
      if (event === 'ready') {
        clearTimeout(this.timer);
        this.store.setState({ status: 'online' });
      }
      this.announce(event, payload);
    });
    socket.on('connect_error', ({ data }: Error & { data?: Problem }) => {
      if (data?.code === 'unauthenticated' || data?.code === 'revoked') this.api.discard(token);
      if (data) this.refusals.setState({ last: data });
      this.drop();
    });
    socket.on('disconnect', () => this.drop());
    // A connection that closes before it has opened raises no error until the time limit.
    socket.io.engine.once('close', () => {
      // A refusal closes the connection first, and gives its reason just after.
      queueMicrotask(() => socket === this.socket && this.drop());
    });
  }

  private announce(event: string, payload: unknown): void {
    for (const listener of this.listeners.get(event) ?? []) listener(payload as never);
  }

  private hangUp(): void {
    this.bursts.flush();
    this.attempt += 1;
    clearTimeout(this.timer);
    this.socket?.offAny().off().disconnect();
    this.socket = undefined;
  }
}
