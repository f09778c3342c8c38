import type { RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';
import { create } from 'zustand';
import type { RowListeners } from '@/utils/rowInput';

/** Props that let a mouse and a keyboard work a message's row. A phone has the long press. */
export const useRowInput: (listeners: RowListeners) => object = () => ({});

/** Lets a part of a row hang over the rows beside it, while it is mounted. */
export const useOverhang: (part: RefObject<View | null>) => void = () => {};

/** Whether rows offer their actions to a screen reader's own menu. */
export const useSpokenActions = create<boolean>(() => false);

/** Starts what all rows share, and returns a function that stops it. */
export function watchRowInput(): () => void {
  const report = (on: boolean): void => useSpokenActions.setState(on);
  AccessibilityInfo.isScreenReaderEnabled().then(report, () => {});
  const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', report);
  return () => subscription.remove();
}
