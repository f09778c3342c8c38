/** Durations in milliseconds. Check `useReducedMotion()` before animating. */
export const motion = { quick: 200, calm: 300, highlight: 3000, notice: 4000, patience: 6000 };
