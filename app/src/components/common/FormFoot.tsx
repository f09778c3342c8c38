import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '@/theme';

interface FormFootProps {
  children: ReactNode;
  width?: 'form' | 'column';
}

/** Keeps a long form's main action in view, under its `FormScroll`. */
export function FormFoot({ children, width = 'column' }: FormFootProps): ReactElement {
  const styles = useStyles();
  const { size } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.foot, { marginBottom: bottom }]}>
      <View style={[styles.column, { maxWidth: size[width] }]}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, line }) => ({
  foot: {
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: line.thin,
    borderColor: colors.border,
  },
  column: { width: '100%', gap: space.sm },
}));
