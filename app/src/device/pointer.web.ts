import { type RefObject, useEffect } from 'react';

export const byTouch = matchMedia('(pointer: coarse)').matches;

export function useKeyboardFocus(input: RefObject<HTMLElement | null>): void {
  useEffect(() => {
    // A frame later, since the dialog first notes where the focus came from.
    const frame = requestAnimationFrame(() => byTouch || input.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [input]);
}
