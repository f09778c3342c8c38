import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import type { IconName } from './Icon';
import { SettingRow } from './SettingRow';

interface SwitchRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A setting that is on or off. The whole row is the switch. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return <SettingRow {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={track} />;
}

const useStyles = makeStyles(({ colors, size, space, radius }) => ({
  track: { width: size.control, padding: space.xxs, borderRadius: radius.round, backgroundColor: colors.fieldBorder },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: space.xl, height: space.xl, borderRadius: radius.round, backgroundColor: colors.paper },
}));
