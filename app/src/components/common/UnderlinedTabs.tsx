import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Dot } from './Dot';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface UnderlinedTabsProps<Value> {
  label: string;
  /** A `mark` shows as a dot, and is read out after the label. */
  options: readonly { value: Value; label: string; mark?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Each tab is as wide as its label needs, for labels that equal shares would cut. */
  snug?: boolean;
  small?: boolean;
}

/** Switches between views of one list. */
export function UnderlinedTabs<Value extends string>(props: UnderlinedTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={props.label} style={styles.row}>
      {props.options.map(({ value, label, mark }) => {
        const chosen = value === props.value;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={mark && `${label}, ${mark}`}
            aria-selected={chosen}
            onPress={() => props.onChange(value)}
            style={[styles.tab, props.snug ? styles.snug : styles.equal, chosen && styles.chosen]}
          >
            <Text
              variant={props.small ? 'caption' : 'label'}
              weight="medium"
              tone={chosen ? 'primary' : 'secondary'}
              numberOfLines={1}
            >
              {label}
            </Text>
            {mark ? <Dot /> : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, line }) => ({
  row: { flexDirection: 'row', paddingHorizontal: space.sm, borderBottomWidth: line.thin, borderColor: colors.border },
  equal: { flex: 1 },
  snug: { flexGrow: 1, flexShrink: 1 },
  tab: {
    flexDirection: 'row',
    gap: space.xs,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -line.thin,
    borderBottomWidth: line.thick,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.text },
}));
