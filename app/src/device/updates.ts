/** Keeps the app's own code on the device and up to date. On a phone, its store does that. */
export const followUpdates: (onReady: (reload: () => void) => void) => () => void = () => () => {};
