import type { ReactElement } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme';

export { KeyboardProvider as KeyboardRoot } from 'react-native-keyboard-controller';

/**
 * Shrinks as the keyboard rises. It must start at the top of the window and hold the bottom safe-area padding,
 * which slides under the keyboard.
 */
export function AboveKeyboard(props: ViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} {...props} />;
}

/** Scrolls the focused field, and the error under it, clear of the keyboard. */
export function KeyboardScroll(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={useTheme().space.huge} {...props} />;
}
