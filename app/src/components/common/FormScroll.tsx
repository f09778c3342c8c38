import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardScroll } from '@/device/keyboard';
import { makeStyles, useTheme } from '@/theme';

interface FormScrollProps {
  children: ReactNode;
  /** For a form with no header above it: centred in the window, and clear of the status bar. */
  standalone?: boolean;
  /** For a page with no control in it: it takes the focus itself, so that a keyboard can scroll it. */
  readOnly?: boolean;
  width?: 'form' | 'column';
}

/** A centred, scrolling column of fields or sections that stays usable with the keyboard open. */
export function FormScroll({ children, standalone, readOnly, width = 'form' }: FormScrollProps): ReactElement {
  const styles = useStyles();
  const { size } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardScroll
      tabIndex={readOnly ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, standalone && { marginTop: insets.top }]}
      contentContainerStyle={[styles.content, standalone && styles.standalone]}
    >
      <View style={[styles.column, { maxWidth: size[width], marginBottom: insets.bottom }]}>{children}</View>
    </KeyboardScroll>
  );
}

const useStyles = makeStyles(({ space }) => ({
  scroll: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.lg, paddingVertical: space.xl },
  standalone: { justifyContent: 'center', paddingHorizontal: space.xl },
  column: { width: '100%', gap: space.lg },
}));
