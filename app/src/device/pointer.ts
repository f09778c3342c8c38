import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** Whether fingers do the pointing, so that targets must be large and a long press opens menus. */
export const byTouch: boolean = true;

/** Focuses an input as its dialog opens, unless that would raise a keyboard over the dialog. */
export const useKeyboardFocus: (input: RefObject<TextInput | null>) => void = () => {};
