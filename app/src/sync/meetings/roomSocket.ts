import {
  type EventAnswer,
  isTemporary,
  type Problem,
  Refusal,
  type RoomEvents,
  roomNamespace,
  type RoomPayload,
  type RoomRequest,
} from '@bpc/protocol';
import { randomUUID } from 'expo-crypto';
import { io, type Socket } from 'socket.io-client';
import { Unreachable } from '@/api/failure';
import { backoffMs } from '@/utils/backoff';

const answerTimeoutMs = 10_000;

type Listeners = { [Event in keyof RoomEvents]: (payload: RoomEvents[Event]) => void } & {
  dropped: () => void;
  /** The seat was lost while the connection was down, and is about to be taken again in a new session. */
  renewed: () => void;
  /** The ticket is no good. */
  refused: (refusal: Refusal) => void;
};

/** The connection to a meeting, which comes back by itself. Each try is a new socket, so nothing is sent late. */
export class RoomSocket {
  session = randomUUID();
  private socket?: Socket;
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;

  constructor(
    private readonly serverUrl: string,
    private readonly ticket: string,
    private readonly listeners: Listeners,
  ) {}

  /** Connects afresh without waiting. */
  connect(): void {
    this.close();
    const { listeners, ticket, session } = this;
    const socket = io(this.serverUrl + roomNamespace, {
      auth: { ticket, session },
      forceNew: true,
      reconnection: false,
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
    });
    this.socket = socket;
    this.timer = setTimeout(() => this.drop(), 2 * answerTimeoutMs);
    let isGreeted = false;
    socket.onAny((event: keyof RoomEvents, payload: unknown) => {
      if (event === 'status' && !isGreeted) {
        if (payload === 'left') return this.renew();
        isGreeted = true;
        this.failures = 0;
        clearTimeout(this.timer);
      }
      listeners[event](payload as never);
    });
    socket.on('connect_error', ({ data }: Error & { data?: Problem }) => {
      if (data && !isTemporary(data.code)) listeners.refused(new Refusal(data.code, data.message));
      else this.drop();
    });
    socket.on('disconnect', () => this.drop());
  }

  /** Sends what is worthless later. Without a connection, it is dropped. */
  tell<Request extends RoomRequest>(request: Request, payload: RoomPayload<Request>): void {
    if (this.socket?.connected) this.socket.emit(request, payload);
  }

  /** Resolves once the server has carried the request out. */
  async ask<Request extends RoomRequest>(request: Request, payload: RoomPayload<Request>): Promise<void> {
    const { socket } = this;
    if (!socket?.connected) throw new Unreachable();
    const { error } = (await socket
      .timeout(answerTimeoutMs)
      .emitWithAck(request, payload)
      .catch((cause: unknown) => {
        if (socket === this.socket) this.drop();
        throw new Unreachable(cause);
      })) as EventAnswer;
    if (error) throw new Refusal(error.code, error.message, error.retryAfterMs);
  }

  close(): void {
    clearTimeout(this.timer);
    this.socket?.offAny().off().disconnect();
    this.socket = undefined;
  }

  private drop(): void {
    this.close();
    this.timer = setTimeout(() => this.connect(), backoffMs(this.failures++));
    this.listeners.dropped();
  }

  private renew(): void {
    this.session = randomUUID();
    this.listeners.renewed();
    this.connect();
  }
}
