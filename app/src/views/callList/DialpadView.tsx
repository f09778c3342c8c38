import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Keypad } from '@/components/calls/Keypad';
import { RoundControl } from '@/components/calls/RoundControl';
import { FormScroll } from '@/components/common/FormScroll';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useDialpad } from '@/hooks/callList/useDialpad';
import { useTypedKeys } from '@/hooks/calls/useTypedKeys';
import { fixedShapeTextScale, largeText, makeStyles, sizeHeldTo, useTheme } from '@/theme';

interface DialpadViewProps {
  /** Fills the field. Nothing is called until the person says so. */
  number?: string;
  autoFocus?: boolean;
}

/** The characters that fit a small phone at full size. */
const largeUpTo = 12;

/** Takes a number from its keys, a keyboard or the clipboard, and calls it. */
export function DialpadView({ number = '', autoFocus }: DialpadViewProps): ReactElement {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const { colors } = useTheme();
  const { text, setText, note, invalid, shown, call } = useDialpad(number);
  const append = (key: string): void => setText(text + key);
  useTypedKeys(useIsFocused() ? 'screen' : undefined, append);
  return (
    <FormScroll>
      <View>
        <View style={styles.entry}>
          <TextInput
            aria-label={t('dialpad.number')}
            aria-invalid={invalid}
            placeholder={t('dialpad.placeholder')}
            placeholderTextColor={colors.faintText}
            // The keys below are its keyboard.
            inputMode="none"
            autoCorrect={false}
            maxFontSizeMultiplier={fixedShapeTextScale}
            autoFocus={autoFocus}
            value={text}
            onChangeText={setText}
            onSubmitEditing={call}
            style={[styles.input, (text.length > largeUpTo || (largeText && !text)) && styles.long]}
          />
          <IconButton
            icon="backspace-outline"
            label={t('dialpad.erase')}
            disabled={text === ''}
            onPress={() => setText([...text].slice(0, -1).join(''))}
          />
        </View>
        <Text centered role="status" aria-live="polite" variant="small" tone={invalid ? 'danger' : 'secondary'}>
          {note ?? '\u00A0'}
        </Text>
      </View>
      <Keypad withPlus onKey={append} />
      <View style={styles.call}>
        <RoundControl kind="accept" icon="call" label={t('call')} onPress={call} />
      </View>
      <Text centered variant="small" tone="secondary">
        {shown}
      </Text>
    </FormScroll>
  );
}

const useStyles = makeStyles(({ colors, typography, size, space, radius }) => ({
  entry: { flexDirection: 'row', alignItems: 'center', paddingLeft: size.touch, marginBottom: space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control,
    fontFamily: typography.body.fontFamily,
    fontSize: sizeHeldTo('title', fixedShapeTextScale)?.fontSize ?? typography.title.fontSize,
    textAlign: 'center',
    color: colors.text,
    borderRadius: radius.sm,
    outlineColor: colors.accentText,
  },
  long: { fontSize: sizeHeldTo('heading', fixedShapeTextScale)?.fontSize ?? typography.heading.fontSize },
  call: { flexDirection: 'row', alignSelf: 'center', width: size.rail },
}));
