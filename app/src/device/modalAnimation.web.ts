/** react-native-web ignores Esc, and lets the focus wander, until a dialog's animation has ended. */
export const modalAnimation = 'none';

/** A frame later, the dialog has handed the focus back, so what follows can take it. */
export function afterModalCloses(next: () => void): void {
  requestAnimationFrame(next);
}
