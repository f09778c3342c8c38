import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fixedShapeTextScale, makeStyles } from '@/theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const rows = ['123', '456', '789', '*0#'];
const letters: Record<string, string> = {
  2: 'ABC',
  3: 'DEF',
  4: 'GHI',
  5: 'JKL',
  6: 'MNO',
  7: 'PQRS',
  8: 'TUV',
  9: 'WXYZ',
};

interface KeypadProps {
  onKey: (key: string) => void;
  /** Holding 0 gives `+`. */
  withPlus?: boolean;
}

/** A telephone's twelve keys. */
export function Keypad({ onKey, withPlus }: KeypadProps): ReactElement {
  const { t } = useTranslation('liveCall');
  const styles = useStyles();
  return (
    <View role="group" aria-label={t('keypad')} style={styles.pad}>
      {rows.map((row) => (
        <View key={row} style={styles.row}>
          {[...row].map((key) => (
            <Touchable
              key={key}
              feedback="fade"
              aria-label={key}
              onPress={() => onKey(key)}
              onLongPress={withPlus && key === '0' ? () => onKey('+') : undefined}
              style={styles.key}
            >
              <Text variant="heading" weight="regular" selectable={false} maxFontSizeMultiplier={fixedShapeTextScale}>
                {key}
              </Text>
              <Text variant="tiny" tone="secondary" selectable={false} maxFontSizeMultiplier={fixedShapeTextScale}>
                {letters[key] ?? (withPlus && key === '0' ? '+' : '\u00A0')}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius }) => ({
  pad: { alignSelf: 'center', gap: space.md },
  row: { flexDirection: 'row', gap: space.xl },
  key: {
    width: size.callKey,
    height: size.callKey,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.selected,
  },
}));
