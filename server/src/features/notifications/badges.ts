import type { Handle } from '../../platform/database/database';
import type { Hours } from '../hours';

type Count = (userIds: string[]) => Promise<Map<string, number>>;

/** The number on the app's icon: the sum of what waits in each feature. Someone who is off duty gets none. */
export class Badges {
  private readonly counts: Count[] = [];

  constructor(
    private readonly db: Handle,
    private readonly hours: Hours,
  ) {}

  add(count: Count): void {
    this.counts.push(count);
  }

  async of(userIds: string[]): Promise<Map<string, number>> {
    const offDuty = await this.hours.rota.offAmong(this.db, userIds);
    const sums = new Map(userIds.flatMap((userId) => (offDuty.has(userId) ? [] : [[userId, 0] as [string, number]])));
    if (sums.size === 0) return sums;
    for (const count of this.counts) {
      for (const [userId, waiting] of await count([...sums.keys()]))
        sums.set(userId, (sums.get(userId) ?? 0) + waiting);
    }
    return sums;
  }

  async ofOne(userId: string): Promise<number | undefined> {
    return (await this.of([userId])).get(userId);
  }
}
