/** How the servers of one installation talk to each other. It delivers at most once, and in each sender's order. */
export interface Bus {
  /** This server, among the others. */
  readonly serverId: string;
  /** Reaches every server but this one. */
  publish(topic: string, news: unknown): void;
  subscribe<News>(topic: string, listener: (news: News, serverId: string) => void): void;
  /** Called when news may have been missed: now and then while the bus is down, and once when it is back. */
  onDoubt(listener: () => void): void;
}

export const onlyServer: Bus = { serverId: 'only', publish: () => {}, subscribe: () => {}, onDoubt: () => {} };
