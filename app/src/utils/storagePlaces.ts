/** What outlasts a wipe: the server's address, the theme, and a push subscription until it has been ended. */
export const lastingKeys = { session: 'session', theme: 'theme', webPush: 'webPushKey' } as const;

const people = 'people/';

/** The part of the device's storage that is one person's. */
export const placeOf = (userId: string): string => people + userId;

/** Every key goes in a person's wipe, but for the lasting ones and the unsent work that waits for someone else. */
export function goesWith(userId: string, key: string): boolean {
  if (key.startsWith(people)) return key.startsWith(`${placeOf(userId)}/`);
  return !Object.values<string>(lastingKeys).includes(key);
}

/** A browser's one IndexedDB database. A wipe deletes any other. */
export const databaseName = 'business-phone-chat';
