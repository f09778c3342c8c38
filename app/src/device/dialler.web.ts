/** A browser cannot tell whether a `tel:` link led anywhere, and an emergency is no time to guess. */
export function dialByPhone(): Promise<void> {
  return Promise.reject(new Error('A browser has no dialler.'));
}
