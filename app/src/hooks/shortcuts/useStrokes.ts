import { useEffect, useEffectEvent } from 'react';
import { type Stroke, watchStrokes } from '@/device/keys';

/** Hears the keyboard wherever the focus is. `take` returns true for a key that it has used. */
export function useStrokes(take: (stroke: Stroke) => boolean): void {
  const takeLatest = useEffectEvent(take);
  useEffect(() => watchStrokes((stroke) => takeLatest(stroke)), []);
}

/** Down is 1, up is -1, and any other key is 0. */
export const stepOf = ({ key }: Stroke): number => Number(key === 'ArrowDown') - Number(key === 'ArrowUp');

/** The others in a list, in the order that steps from `index` meet them, going round at the end. */
export function inTurnFrom<Item>(items: Item[], index: number, step: number): Item[] {
  const others = [...items.slice(index + 1), ...items.slice(0, Math.max(index, 0))];
  return step > 0 ? others : others.reverse();
}
