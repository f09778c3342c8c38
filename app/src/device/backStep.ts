/** Makes Back close something that covers the screen. Returns a way to stop. On phones, a `Modal` does so itself. */
export const holdBackStep: (close: () => void) => () => void = () => () => {};
