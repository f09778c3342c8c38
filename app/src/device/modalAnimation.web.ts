/** react-native-web ignores Esc, and lets the focus wander, until a dialog's animation has ended. */
export const modalAnimation = 'none';
