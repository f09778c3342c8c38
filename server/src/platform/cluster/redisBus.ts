import { randomUUID } from 'node:crypto';
import { Redis } from 'ioredis';
import { type Clock, second } from '../clock';
import type { Log } from '../log';
import type { Bus } from './bus';

/** While Redis is away, apps are made to catch up this often, which bounds both delay and stale access. */
const outageCheckMs = 15 * second;
const doubtTopic = 'doubt';

/** The bus on Redis's publish and subscribe. One channel carries all topics, so a removal stays ahead of the next message. */
export class RedisBus implements Bus {
  readonly serverId = randomUUID();
  readonly commands: Redis;
  private readonly subscriber: Redis;
  private readonly listeners = new Map<string, (news: never, serverId: string) => void>();
  private readonly doubters: (() => void)[] = [];
  private cancelOutageCheck?: () => void;
  private closed = false;

  private constructor(
    url: string,
    /** Names the installation, since channels are shared by all of a Redis server's databases. */
    private readonly channel: string,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {
    // Nothing is queued or waited for while Redis is away: catching up repairs what is missed.
    const options = {
      lazyConnect: true,
      enableOfflineQueue: false,
      maxRetriesPerRequest: 0,
      commandTimeout: 2 * second,
    };
    this.commands = new Redis(url, options).on('error', () => {});
    this.subscriber = new Redis(url, { ...options, autoResubscribe: false }).on('error', () => {});
    this.subscriber.on('message', (_, text) => {
      const [serverId, topic, news] = JSON.parse(text) as [string, string, never];
      if (serverId !== this.serverId) this.listeners.get(topic)?.(news, serverId);
    });
    this.subscribe(doubtTopic, () => this.doubt());
  }

  static async connect(url: string, channel: string, clock: Clock, log: Log): Promise<RedisBus> {
    const bus = new RedisBus(url, channel, clock, log);
    const clients = [bus.commands, bus.subscriber];
    try {
      await Promise.all(clients.map((client) => client.connect()));
      await bus.subscriber.subscribe(channel);
    } catch (cause) {
      bus.close();
      throw new Error('Redis could not be reached: check REDIS_URL.', { cause });
    }
    for (const client of clients) client.on('close', () => bus.lose()).on('ready', () => void bus.regain());
    return bus;
  }

  publish(topic: string, news: unknown): void {
    this.commands.publish(this.channel, JSON.stringify([this.serverId, topic, news])).catch(() => {
      // A connection that has gone quiet looks open. Closing it starts the recovery.
      if (this.commands.status === 'ready')
        for (const client of [this.commands, this.subscriber]) client.disconnect(true);
    });
  }

  subscribe<News>(topic: string, listener: (news: News, serverId: string) => void): void {
    this.listeners.set(topic, listener);
  }

  onDoubt(listener: () => void): void {
    this.doubters.push(listener);
  }

  close(): void {
    this.closed = true;
    this.cancelOutageCheck?.();
    this.commands.disconnect();
    this.subscriber.disconnect();
  }

  private lose(): void {
    if (this.closed || this.cancelOutageCheck) return;
    this.log.warn('Redis is away, so messages from other servers will be late');
    const check = (): void => {
      this.cancelOutageCheck = this.clock.after(outageCheckMs, check);
      this.doubt();
    };
    this.cancelOutageCheck = this.clock.after(outageCheckMs, check);
  }

  private async regain(): Promise<void> {
    if (this.commands.status !== 'ready' || this.subscriber.status !== 'ready') return;
    try {
      await this.subscriber.subscribe(this.channel);
    } catch {
      return this.subscriber.disconnect(true);
    }
    this.cancelOutageCheck?.();
    this.cancelOutageCheck = undefined;
    // The others missed what this server could not publish, even if they never lost Redis themselves.
    this.publish(doubtTopic, null);
    this.doubt();
  }

  private doubt(): void {
    for (const listener of this.doubters) listener();
  }
}
