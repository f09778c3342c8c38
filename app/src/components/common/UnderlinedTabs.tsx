import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { largeText, makeStyles, useTheme } from '@/theme';
import { Dot } from './Dot';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Four tabs still share a phone's width at this size. */
const largestTabScale = 1.5;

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
  // At their usual size, snug labels would run together on a small phone.
  const isNarrow = useWindowDimensions().width < useTheme().size.sidePane;
  const small = props.small || (props.snug && isNarrow);
  return (
    <View role="tablist" aria-label={props.label} style={[styles.row, largeText && styles.wraps]}>
      {props.options.map(({ value, label, mark }) => {
        const chosen = value === props.value;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={mark && `${label}, ${mark}`}
            aria-selected={chosen}
            onPress={() => props.onChange(value)}
            style={[
              styles.tab,
              largeText ? styles.wrapping : props.snug ? styles.snug : styles.equal,
              chosen && styles.chosen,
            ]}
          >
            <Text
              variant={small ? 'caption' : 'label'}
              weight="medium"
              tone={chosen ? 'primary' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={largestTabScale}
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
  wraps: { flexWrap: 'wrap' },
  wrapping: { flexGrow: 1, paddingHorizontal: space.sm },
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
