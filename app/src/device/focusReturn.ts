/** A phone's screen reader finds its own way back. */
export const useFocusReturn: (open: boolean) => void = () => {};
