import { Roster } from '../../platform/cluster/roster';
import type { Platform } from '../../platform/platform';
import type { Connection } from '../../platform/realtime/connection';

interface Use {
  active: boolean;
  /** What the socket was last told of the person's other devices. */
  elsewhere: boolean;
}

/** Who is connected, and which devices they are using, on any server. Each socket hears when its person takes up or puts down another device. */
export class DeviceUse {
  private readonly byPerson = new Map<string, Map<Connection, Use>>();
  readonly roster: Roster;

  /** `onComeOrGo` is told of people who may have come online or gone offline. */
  constructor(
    { bus, clock }: Platform,
    private readonly onComeOrGo: (userId: string) => void,
  ) {
    this.roster = new Roster(bus, clock, (userId, gone) => {
      this.tell(userId);
      // A server that dies cannot announce its own people's going.
      if (gone) onComeOrGo(userId);
    });
  }

  track(connection: Connection): void {
    const { userId } = connection.caller;
    const uses = this.byPerson.get(userId) ?? new Map<Connection, Use>();
    this.byPerson.set(userId, uses.set(connection, { active: false, elsewhere: false }));
    this.share(userId);
    if (uses.size === 1) this.onComeOrGo(userId);
    connection.onClose(() => {
      uses.delete(connection);
      if (uses.size === 0) this.byPerson.delete(userId);
      this.share(userId);
      if (uses.size === 0) this.onComeOrGo(userId);
    });
  }

  set(connection: Connection, active: boolean): void {
    const { userId } = connection.caller;
    const use = this.byPerson.get(userId)?.get(connection);
    if (!use || use.active === active) return;
    use.active = active;
    this.share(userId);
  }

  private share(userId: string): void {
    const uses = this.byPerson.get(userId);
    this.roster.share(
      userId,
      uses ? [...uses].flatMap(([{ caller }, { active }]) => (active ? caller.deviceId : [])) : null,
    );
    this.tell(userId);
  }

  private tell(userId: string): void {
    const inUse = this.roster.activeDevices(userId);
    for (const [connection, use] of this.byPerson.get(userId) ?? []) {
      const elsewhere = inUse.length > 0 && !inUse.includes(connection.caller.deviceId);
      if (elsewhere === use.elsewhere) continue;
      use.elsewhere = elsewhere;
      connection.emit('presence:elsewhere', { active: elsewhere });
    }
  }
}
