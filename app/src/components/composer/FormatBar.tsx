import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { keepsFocus } from '@/device/typing';
import type { Format } from '@/hooks/composer/text/formatting';
import { fixedShapeTextScale, makeStyles } from '@/theme';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** The icon set has nothing for these, so each is a letter in its own style. */
const lettered = ['bold', 'italic', 'strike'] as const;
const pictured: [Format, IconName][] = [
  ['list', 'list-outline'],
  ['link', 'link-outline'],
  ['code', 'code-outline'],
  ['codeBlock', 'terminal-outline'],
  ['quote', 'chatbox-outline'],
];

interface FormatBarProps {
  onFormat: (format: Format) => void;
  /** Buttons that come before the formats. */
  children: ReactNode;
}

/** The row of tools that opens above the pill. */
export function FormatBar({ onFormat, children }: FormatBarProps): ReactElement {
  const { t } = useTranslation('composer');
  const styles = useStyles();
  return (
    <View role="group" aria-label={t('tools')} {...keepsFocus}>
      <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
        {children}
        <View style={styles.rule} />
        {lettered.map((format) => (
          <Touchable
            key={format}
            aria-label={t(`format.${format}`)}
            onPress={() => onFormat(format)}
            style={styles.key}
          >
            <Text tone="secondary" maxFontSizeMultiplier={fixedShapeTextScale} style={styles[format]}>
              {t(`format.${format}`).charAt(0)}
            </Text>
          </Touchable>
        ))}
        {pictured.map(([format, icon]) => (
          <IconButton
            key={format}
            icon={icon}
            size="md"
            tone="secondary"
            label={t(`format.${format}`)}
            onPress={() => onFormat(format)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, fonts, size, space, radius, line }) => ({
  rule: { width: line.thin, margin: space.md, backgroundColor: colors.border },
  key: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  bold: { fontFamily: fonts.bold },
  italic: { fontStyle: 'italic' },
  strike: { textDecorationLine: 'line-through' },
}));
