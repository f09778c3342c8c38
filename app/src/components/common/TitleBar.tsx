import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme';
import { Text } from './Text';

interface TitleBarProps {
  title: string;
  actions?: ReactNode;
}

/** A large title with its actions. It keeps clear of the status bar by itself. */
export function TitleBar({ title, actions }: TitleBarProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: top }]}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  bar: {
    minHeight: size.header + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg + space.xs,
    paddingRight: space.lg,
  },
  title: { flex: 1, outlineColor: colors.accentText },
}));
