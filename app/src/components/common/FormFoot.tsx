import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme';

interface FormFootProps {
  children: ReactNode;
}

/** Keeps a long form's main action in view, under its `FormScroll`. */
export function FormFoot({ children }: FormFootProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.foot, { marginBottom: bottom }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, line }) => ({
  foot: {
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: line.thin,
    borderColor: colors.border,
  },
  column: { width: '100%', maxWidth: size.column, gap: space.sm },
}));
