import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';

interface ProgressBarProps {
  /** For screen readers. */
  label: string;
  percent: number;
  style?: StyleProp<ViewStyle>;
}

/** A thin line that fills as work gets done. */
export function ProgressBar({ label, percent, style }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={[styles.track, style]}>
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, line }) => ({
  track: { height: line.thick, backgroundColor: colors.border },
  done: { height: line.thick, backgroundColor: colors.accentText },
}));
