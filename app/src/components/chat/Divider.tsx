import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from '../common/Text';

interface DividerProps {
  label: string;
  accent?: boolean;
}

/** A labelled line across the timeline. */
export function Divider({ label, accent }: DividerProps): ReactElement {
  const styles = useStyles();
  const rule = <View style={[styles.rule, accent && styles.accent]} />;
  return (
    <View style={styles.row}>
      {rule}
      <Text variant="caption" tone={accent ? 'accent' : 'secondary'} centered style={styles.label}>
        {label}
      </Text>
      {rule}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, line }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingTop: space.lg },
  label: { flexShrink: 1 },
  rule: { flex: 1, height: line.thin, backgroundColor: colors.border },
  accent: { backgroundColor: colors.accent },
}));
