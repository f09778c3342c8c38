import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { useTheme } from '@/theme';
import { momentName } from '@/utils/timeChoices';
import { usePickerButtonStyles } from './dateField';

export interface MomentInputProps {
  label: string;
  value: Date;
  /** Asks for a day alone, which may be past. */
  dayOnly?: boolean;
  /** Whether a browser's field takes the focus, which it does unless told. */
  autoFocus?: boolean;
  /** The date is invalid while a browser's field is incomplete. */
  onChange: (value: Date) => void;
}

/** The system's picker for a date and a time. Android asks for one and then the other. */
export function MomentInput({ label, value, dayOnly, onChange }: MomentInputProps): ReactElement {
  const { scheme } = useTheme();
  const styles = usePickerButtonStyles();
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        aria-label={label}
        mode={dayOnly ? 'date' : 'datetime'}
        display="spinner"
        themeVariant={scheme}
        value={value}
        onValueChange={(_, moment) => onChange(moment)}
      />
    );
  }
  const askTime = (day: Date): void =>
    DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: (_, moment) => onChange(moment) });
  const askDay = (): void =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate: dayOnly ? undefined : new Date(),
      onValueChange: (_, day) => (dayOnly ? onChange : askTime)(day),
    });
  const shown = dayOnly ? value.toLocaleDateString() : momentName(value);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${shown}`}
      style={({ pressed }) => [styles.field, pressed && styles.pressed]}
      onPress={askDay}
    >
      <Text style={styles.text}>{shown}</Text>
    </Pressable>
  );
}
