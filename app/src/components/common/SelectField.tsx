import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Icon } from './Icon';
import { OptionList, type Option } from './OptionList';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  options: Option[];
}

/** A form's field whose value is picked from a long list, in a sheet with a search. */
export function SelectField<Values extends FieldValues, Parsed>(props: SelectFieldProps<Values, Parsed>): ReactElement {
  const { control, name, label, options } = props;
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const shown = options.find(({ value }) => value === field.value)?.label ?? '';
  function pick(value: string): void {
    field.onChange(value);
    setOpen(false);
  }
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <Touchable aria-label={`${label}: ${shown}`} onPress={() => setOpen(true)} style={styles.box}>
        <Text style={styles.value}>{shown}</Text>
        <Icon name="chevron-down" size="sm" tone="secondary" />
      </Touchable>
      {fieldState.error && (
        <Text role="alert" variant="small" tone="danger">
          {fieldState.error.message}
        </Text>
      )}
      <Sheet tall visible={open} title={label} onClose={() => setOpen(false)}>
        <OptionList options={options} value={field.value} onPick={pick} />
      </Sheet>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius, line }) => ({
  field: { gap: space.xs },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderWidth: line.thin,
    borderColor: colors.fieldBorder,
    borderRadius: radius.sm,
  },
  value: { flex: 1 },
}));
