import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface UnderlinedTabsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between views of one list. */
export function UnderlinedTabs<Value extends string>(props: UnderlinedTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={props.label} style={styles.row}>
      {props.options.map(({ value, label }) => {
        const chosen = value === props.value;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={chosen}
            onPress={() => props.onChange(value)}
            style={[styles.tab, chosen && styles.chosen]}
          >
            <Text variant="label" tone={chosen ? 'primary' : 'secondary'} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, line }) => ({
  row: { flexDirection: 'row', paddingHorizontal: space.sm, borderBottomWidth: line.thin, borderColor: colors.border },
  tab: {
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -line.thin,
    borderBottomWidth: line.thick,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.text },
}));
