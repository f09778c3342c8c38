import type { Connection } from '../../platform/realtime/connection';

interface Use {
  active: boolean;
  /** What the socket was last told of the person's other devices. */
  elsewhere: boolean;
}

/** Which devices people are using. Each socket hears when its person takes up or puts down another device. */
export class DeviceUse {
  private readonly byPerson = new Map<string, Map<Connection, Use>>();

  track(connection: Connection): void {
    const { userId } = connection.caller;
    const uses = this.byPerson.get(userId) ?? new Map<Connection, Use>();
    this.byPerson.set(userId, uses.set(connection, { active: false, elsewhere: false }));
    this.tell(userId);
    connection.onClose(() => {
      uses.delete(connection);
      if (uses.size === 0) this.byPerson.delete(userId);
      this.tell(userId);
    });
  }

  set(connection: Connection, active: boolean): void {
    const { userId } = connection.caller;
    const use = this.byPerson.get(userId)?.get(connection);
    if (!use || use.active === active) return;
    use.active = active;
    this.tell(userId);
  }

  devicesOf(userId: string): string[] {
    return [...(this.byPerson.get(userId) ?? [])].flatMap(([{ caller }, { active }]) =>
      active ? caller.deviceId : [],
    );
  }

  private tell(userId: string): void {
    const inUse = this.devicesOf(userId);
    for (const [connection, use] of this.byPerson.get(userId) ?? []) {
      const elsewhere = inUse.length > 0 && !inUse.includes(connection.caller.deviceId);
      if (elsewhere === use.elsewhere) continue;
      use.elsewhere = elsewhere;
      connection.emit('presence:elsewhere', { active: elsewhere });
    }
  }
}
