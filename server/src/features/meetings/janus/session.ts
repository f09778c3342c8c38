import { Refusal } from '@bpc/protocol';
import { WebSocket } from 'ws';
import { second } from '../../../platform/clock';
import type { JanusSettings } from '../../../platform/config';
import type { Platform } from '../../../platform/platform';

export interface Jsep {
  type: 'offer' | 'answer';
  sdp: string;
}

/** What the VideoRoom plugin says, as far as it is read here. */
export interface RoomNews {
  videoroom?: string;
  error_code?: number;
  error?: string;
  publishers?: { id: number; display: string; streams: { mid: string }[] }[];
  unpublished?: number | 'ok';
  leaving?: number | 'ok';
  streams?: { mid: string; mindex: number; feed_id?: number; feed_mid?: string }[];
}

interface Frame {
  janus: string;
  transaction?: string;
  sender?: number;
  data?: { id: number };
  error?: { reason: string };
  plugindata?: { data: RoomNews };
  jsep?: Jsep;
}

export interface HandleOwner {
  onNews?: (news: RoomNews) => void;
  /** Its connection has ended, or Janus is gone. The handle is of no more use. */
  onLost?: () => void;
}

export interface JanusHandle {
  /** Rejects on any error of the plugin's but the `expected` one. */
  ask(body: object, options?: { jsep?: Jsep; expected?: number }): Promise<RoomNews & { jsep?: Jsep }>;
  detach(): void;
}

const answerWithinMs = 10 * second;
/** Janus ends a session that is silent for a minute. */
const keepAliveMs = 15 * second;

const janusIsDown = (): Refusal =>
  new Refusal('unavailable', 'The media server is not answering, so there is no sound or video for now.', 3 * second);

/** One session on one WebSocket. When the socket closes, Janus ends every connection that the session holds. */
export class JanusSession {
  private readonly socket: WebSocket;
  private readonly waiting = new Map<string, { take: (frame?: Frame) => void; awaitsEvent: boolean }>();
  private readonly owners = new Map<number, HandleOwner>();
  private readonly started: Promise<void>;
  private id?: number;
  private sent = 0;
  private isStopped = false;
  private cancelKeepAlive?: () => void;

  constructor(
    private readonly settings: JanusSettings,
    private readonly platform: Pick<Platform, 'clock' | 'log'>,
  ) {
    this.socket = new WebSocket(settings.url, 'janus-protocol', { handshakeTimeout: answerWithinMs });
    this.socket.on('error', (err) => this.isStopped || platform.log.warn({ err }, 'could not reach Janus'));
    this.socket.on('message', (text: Buffer) => this.receive(text.toString()));
    this.socket.on('close', () => this.onClosed());
    this.started = this.start();
    this.started.catch(() => this.socket.terminate());
  }

  get isClosed(): boolean {
    return this.socket.readyState > WebSocket.OPEN;
  }

  async attach(owner: HandleOwner = {}): Promise<JanusHandle> {
    await this.started;
    const id = (await this.send({ janus: 'attach', plugin: 'janus.plugin.videoroom' })).data?.id ?? 0;
    this.owners.set(id, owner);
    return {
      ask: async (body, { jsep, expected } = {}) => {
        const frame = await this.send({ janus: 'message', handle_id: id, body, jsep });
        const news = frame.plugindata?.data ?? {};
        if (news.error_code && news.error_code !== expected) throw this.refusedWith(news.error);
        return { ...news, jsep: frame.jsep };
      },
      detach: () => this.detach(id),
    };
  }

  stop(): void {
    this.isStopped = true;
    this.socket.terminate();
  }

  private async start(): Promise<void> {
    await new Promise((resolve, reject) =>
      this.socket.once('open', resolve).once('close', () => reject(janusIsDown())),
    );
    this.id = (await this.send({ janus: 'create' })).data?.id;
    this.keepAlive();
  }

  private keepAlive(): void {
    this.cancelKeepAlive = this.platform.clock.after(keepAliveMs, () => {
      this.keepAlive();
      this.send({ janus: 'keepalive' }).catch(() => this.socket.terminate());
    });
  }

  private detach(id: number): void {
    if (this.owners.delete(id)) this.send({ janus: 'detach', handle_id: id }).catch(() => {});
  }

  private send(request: { janus: string; [field: string]: unknown }): Promise<Frame> {
    if (this.isClosed) return Promise.reject(janusIsDown());
    const transaction = String(++this.sent);
    return new Promise((resolve, reject) => {
      const take = (frame?: Frame): void => {
        cancelLimit();
        this.waiting.delete(transaction);
        if (!frame) reject(janusIsDown());
        else if (frame.error) reject(this.refusedWith(frame.error.reason));
        else resolve(frame);
      };
      const awaitsEvent = request.janus === 'message';
      // The plugin drops what is asked of a handle that has ended. Janus itself is silent only when it is stuck.
      const cancelLimit = this.platform.clock.after(answerWithinMs, () =>
        awaitsEvent ? take() : this.socket.terminate(),
      );
      this.waiting.set(transaction, { take, awaitsEvent });
      const { secret: apisecret } = this.settings;
      this.socket.send(JSON.stringify({ ...request, transaction, session_id: this.id, apisecret }));
    });
  }

  private refusedWith(reason: string | undefined): Refusal {
    this.platform.log.warn({ reason }, 'Janus refused a request');
    return new Refusal('unavailable', 'The media server refused the connection.', 3 * second);
  }

  private receive(text: string): void {
    let frame: Frame;
    try {
      frame = JSON.parse(text) as Frame;
    } catch {
      return this.socket.terminate();
    }
    const request = this.waiting.get(frame.transaction ?? '');
    if (request) return frame.janus === 'ack' && request.awaitsEvent ? undefined : request.take(frame);
    if (frame.janus === 'timeout') return this.socket.terminate();
    const { sender = 0, plugindata } = frame;
    const owner = this.owners.get(sender);
    if (frame.janus === 'hangup') {
      this.detach(sender);
      owner?.onLost?.();
    } else if (plugindata) owner?.onNews?.(plugindata.data);
  }

  private onClosed(): void {
    this.cancelKeepAlive?.();
    for (const { take } of this.waiting.values()) take();
    for (const [id, owner] of this.owners) {
      this.owners.delete(id);
      owner.onLost?.();
    }
  }
}
