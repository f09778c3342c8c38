import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone's screen reader moves to a new screen by itself. */
export const useScreenFocus: (frame: RefObject<View | null>, screen: string | undefined) => void = () => {};
