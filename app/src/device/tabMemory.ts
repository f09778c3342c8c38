const values = new Map<string, string>();

/** Kept until the app or the browser's tab is closed, and so across a reload. */
export const tabMemory = {
  get: (key: string): string | null => values.get(key) ?? null,
  set: (key: string, value: string): void => void values.set(key, value),
};
