import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Box } from '@/utils/pictureFit';

/** A view's size, and the `onLayout` that measures it. */
export function useBox(): [Box, (event: LayoutChangeEvent) => void] {
  const [box, setBox] = useState({ width: 0, height: 0 });
  return [box, ({ nativeEvent: { layout } }) => setBox({ width: layout.width, height: layout.height })];
}
