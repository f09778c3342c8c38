import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { useTheme } from '@/theme';
import { wallMoment, wallText } from '@/utils/dutyTime';
import { usePickerButtonStyles } from './dateField';

export interface WallInputProps {
  kind: 'date' | 'time';
  label: string;
  /** Such as 2027-12-24 or 09:00. Empty while a browser's field is incomplete. */
  value: string;
  onChange: (value: string) => void;
}

const patterns = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The system's picker for a day or a time of day, in no time zone. */
export function WallInput({ kind, label, value, onChange }: WallInputProps): ReactElement {
  const { scheme } = useTheme();
  const styles = usePickerButtonStyles();
  const picker = {
    mode: kind,
    value: wallMoment(kind, value),
    onValueChange: (_: unknown, moment: Date) => onChange(lightFormat(moment, patterns[kind])),
  };
  if (Platform.OS === 'ios') {
    return <DateTimePicker {...picker} aria-label={label} display="compact" themeVariant={scheme} />;
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${wallText(kind, value)}`}
      style={({ pressed }) => [styles.field, pressed && styles.pressed]}
      onPress={() => DateTimePickerAndroid.open(picker)}
    >
      <Text style={styles.text}>{wallText(kind, value)}</Text>
    </Pressable>
  );
}
