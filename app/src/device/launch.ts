/** Runs the app's first step. A phone expects the root to be registered by the time the bundle has run. */
export const launch = (start: () => void): void => start();
