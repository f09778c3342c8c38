import type { LegendListRef } from '@legendapp/list/react-native';
import type { RefObject } from 'react';
import { useTheme } from '@/theme';

/** Gives a function that puts a row near the top of a list, with a glimpse of the one before it. */
export function useScrollToRow(list: RefObject<LegendListRef | null>): (key: string) => void {
  const { size } = useTheme();
  // Without a position, the list would put its last row at the bottom, and the offset would then hide it.
  const nearTop = { viewPosition: 0, viewOffset: size.usualMessage };
  return (key) => void list.current?.scrollToKey({ key, ...nearTop, animated: false });
}
