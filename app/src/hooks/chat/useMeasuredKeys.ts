import type { LegendListRef } from '@legendapp/list/react-native';
import { type RefObject, useRef, useState } from 'react';

/**
 * Holds the keys of the rows that a list says are on screen. It says so before it has measured new rows, when nine
 * long messages still seem to fit, so such a report counts only if measuring does not replace it.
 */
export function useMeasuredKeys(list: RefObject<LegendListRef | null>): [string[], (keys: string[]) => void] {
  const [measured, setMeasured] = useState<string[]>([]);
  const latest = useRef(measured);

  async function report(keys: string[]): Promise<void> {
    latest.current = keys;
    const guessed = (): boolean => {
      const sizes = list.current?.getState().sizes;
      return latest.current === keys && sizes !== undefined && !keys.every((key) => sizes.has(key));
    };
    if (guessed()) {
      while (guessed()) await new Promise(requestAnimationFrame);
      // The list moves its rows a frame after it has measured them.
      await new Promise(requestAnimationFrame);
    }
    if (latest.current === keys) setMeasured(keys);
  }

  return [measured, (keys) => void report(keys)];
}
