export const modalAnimation: 'fade' | 'none' = 'fade';

const fadeMs = 350;

/** Runs once a dialog that was just closed has gone. Until then, iOS refuses to present another. */
export function afterModalCloses(next: () => void): void {
  setTimeout(next, fadeMs);
}
