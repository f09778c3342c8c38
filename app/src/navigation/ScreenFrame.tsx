import { type Route, useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { isFirstScreen } from '@/config/screens';
import { useScreenFocus } from '@/device/screenFocus';
import { useEscape } from '@/hooks/shell/useEscape';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { useLayout } from '@/hooks/shell/useLayout';

interface ScreenFrameProps {
  route: Route<string>;
  children: ReactNode;
}

/** Holds each screen of the tabs, and gives it the focus on arrival and Esc for Back. */
export function ScreenFrame({ route, children }: ScreenFrameProps): ReactElement {
  const frame = useRef<View>(null);
  const goBack = useGoBack();
  const { wide } = useLayout();
  const isConversation = route.name === 'Conversation';
  // New parameters show another meeting or call in the same route. In a conversation they only point within it.
  const screen = isConversation ? route.key : route.key + JSON.stringify(route.params);
  useScreenFocus(frame, useIsFocused() ? screen : undefined);
  // Beside its list, a conversation has no Back.
  useEscape(isFirstScreen(route.name) || (isConversation && wide) ? undefined : goBack);
  return (
    <View ref={frame} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
