/** Hears that the page is going away. Returns a way to stop. A phone ends an app without a word. */
export const onPageClose: (listener: () => void) => () => void = () => () => {};
