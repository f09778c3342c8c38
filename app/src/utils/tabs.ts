/** The other copies of the app that share this device's storage: a browser's tabs. */
export interface Tabs {
  exclusively<Result>(lock: string, work: () => Promise<Result>): Promise<Result>;
  /** Reaches every tab but this one. */
  announce(topic: string, news: unknown): void;
  listen<News>(topic: string, listener: (news: News) => void): () => void;
}

export const onlyTab: Tabs = { exclusively: (_, work) => work(), announce: () => {}, listen: () => () => {} };
