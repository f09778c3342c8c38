function onWindow(events: string[], listener: () => void): () => void {
  for (const event of events) window.addEventListener(event, listener);
  return () => events.forEach((event) => window.removeEventListener(event, listener));
}

/** True while the person is looking at the app. */
export const isInFront = (): boolean => document.visibilityState === 'visible' && document.hasFocus();

export const onFrontChange = (listener: () => void): (() => void) =>
  onWindow(['focus', 'blur', 'visibilitychange'], listener);

export const onNetworkChange = (listener: () => void): (() => void) => onWindow(['online', 'offline'], listener);
