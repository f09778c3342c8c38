import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { SettingRow } from './SettingRow';

interface RadioChoicesProps<Value> {
  /** The group's name for screen readers. A `Section` around it shows one. */
  label: string;
  options: readonly { value: Value; label: string; detail?: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A few rows, of which exactly one is chosen. */
export function RadioChoices<Value extends string>(props: RadioChoicesProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label}>
      {props.options.map(({ value, ...row }) => {
        const chosen = value === props.value;
        return (
          <SettingRow
            key={value}
            {...row}
            role="radio"
            aria-checked={chosen}
            onPress={() => props.onChange(value)}
            trailing={
              <Icon
                name={chosen ? 'radio-button-on' : 'radio-button-off'}
                size="lg"
                tone={chosen ? 'accent' : 'faint'}
              />
            }
          />
        );
      })}
    </View>
  );
}
