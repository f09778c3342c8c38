/** Libraries make errors as they load, and for a stack trace that reaches the script's top, V8 parses it all again. */
export const launch = (start: () => void): void => queueMicrotask(start);
