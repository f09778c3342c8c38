type Count = (userIds: string[]) => Promise<Map<string, number>>;

/** The number on the app's icon: the sum of what waits in each feature. */
export class Badges {
  private readonly counts: Count[] = [];

  add(count: Count): void {
    this.counts.push(count);
  }

  async of(userIds: string[]): Promise<Map<string, number>> {
    const sums = new Map<string, number>();
    for (const count of this.counts) {
      for (const [userId, waiting] of await count(userIds)) sums.set(userId, (sums.get(userId) ?? 0) + waiting);
    }
    return sums;
  }

  async ofOne(userId: string): Promise<number> {
    return (await this.of([userId])).get(userId) ?? 0;
  }
}
