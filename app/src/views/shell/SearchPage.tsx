import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '@/device/keyboard';
import { makeStyles } from '@/theme';
import { ScreenTop } from './ScreenTop';

interface SearchPageProps {
  title: string;
  children: ReactNode;
}

/** The frame of a screen that holds a searchable list: a centred column that ends above the keyboard. */
export function SearchPage({ title, children }: SearchPageProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard style={styles.page}>
      <ScreenTop title={title} />
      <View style={[styles.column, { paddingBottom: bottom }]}>{children}</View>
    </AboveKeyboard>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
}));
