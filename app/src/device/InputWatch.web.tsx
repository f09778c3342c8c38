import { type ReactNode, useEffect } from 'react';
import type { InputWatchProps } from './InputWatch';

const inputs = ['pointerdown', 'pointermove', 'keydown', 'wheel'];

/** Reports each use of the pointer or the keys on the page. */
export function InputWatch({ onInput, children }: InputWatchProps): ReactNode {
  useEffect(() => {
    const watching = new AbortController();
    const options = { capture: true, passive: true, signal: watching.signal };
    for (const input of inputs) window.addEventListener(input, onInput, options);
    return () => watching.abort();
  }, [onInput]);
  return children;
}
