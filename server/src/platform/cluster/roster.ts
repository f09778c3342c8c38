import { type Clock, second } from '../clock';
import type { Bus } from './bus';

/** A connected person's devices that are in use. */
type Entry = [userId: string, activeDeviceIds: string[] | null];

interface News {
  entries: Entry[];
  /** These are all of the server's people, not changes. */
  whole?: boolean;
  /** The server has just started, and asks for the others' lists. */
  isNew?: boolean;
}

const repeatMs = 10 * second;
const silenceMs = 3 * repeatMs;

/** Who is connected to the other servers. Each repeats its own list, so the picture mends itself and outlives no server. */
export class Roster {
  private readonly own = new Map<string, string[]>();
  private readonly others = new Map<string, { people: Map<string, string[]>; cancelExpiry: () => void }>();
  private cancelRepeat?: () => void;

  /** `onChange` gets each person whose entry on another server changes, and whether it is gone. */
  constructor(
    private readonly bus: Bus,
    private readonly clock: Clock,
    private readonly onChange: (userId: string, gone: boolean) => void,
  ) {
    bus.subscribe<News>('roster', (news, serverId) => this.hear(news, serverId));
  }

  start(): void {
    this.repeat(true);
  }

  stop(): void {
    this.cancelRepeat?.();
    for (const { cancelExpiry } of this.others.values()) cancelExpiry();
    this.bus.publish('roster', { entries: [], whole: true } satisfies News);
  }

  /** Says how someone stands on this server. Null means not connected. */
  share(userId: string, activeDeviceIds: string[] | null): void {
    if (this.own.get(userId)?.join() === activeDeviceIds?.join()) return;
    if (activeDeviceIds) this.own.set(userId, activeDeviceIds);
    else this.own.delete(userId);
    this.bus.publish('roster', { entries: [[userId, activeDeviceIds]] } satisfies News);
  }

  isConnected(userId: string): boolean {
    return [this.own, ...this.otherLists()].some((people) => people.has(userId));
  }

  activeDevices(userId: string): string[] {
    return [this.own, ...this.otherLists()].flatMap((people) => people.get(userId) ?? []);
  }

  private otherLists(): Map<string, string[]>[] {
    return [...this.others.values()].map(({ people }) => people);
  }

  private repeat(isNew = false): void {
    this.cancelRepeat?.();
    this.cancelRepeat = this.clock.after(repeatMs, () => this.repeat());
    this.bus.publish('roster', { entries: [...this.own], whole: true, isNew } satisfies News);
  }

  private hear({ entries, whole, isNew }: News, serverId: string): void {
    const known = this.others.get(serverId);
    known?.cancelExpiry();
    const people = known?.people ?? new Map<string, string[]>();
    const given = new Map([...(whole ? [...people.keys()].map((userId): Entry => [userId, null]) : []), ...entries]);
    const changes = [...given].filter(([userId, devices]) => people.get(userId)?.join() !== devices?.join());
    for (const [userId, devices] of changes) {
      if (devices) people.set(userId, devices);
      else people.delete(userId);
    }
    const expire = (): void => this.hear({ entries: [], whole: true }, serverId);
    if (people.size > 0) this.others.set(serverId, { people, cancelExpiry: this.clock.after(silenceMs, expire) });
    else this.others.delete(serverId);
    if (isNew) this.repeat();
    for (const [userId, devices] of changes) this.onChange(userId, !devices);
  }
}
