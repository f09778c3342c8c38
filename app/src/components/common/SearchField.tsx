import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Its name, and its placeholder unless one is given. */
  label?: string;
  ref?: Ref<TextInput>;
}

/** A pill for filtering a list. */
export function SearchField({ label, ...input }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.pill, focused && styles.focused]}>
      <Icon name="search-outline" tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label ?? t('search')}
        placeholder={label ?? t('search')}
        placeholderTextColor={colors.faintText}
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.target, styles.input]}
      />
      {input.value !== '' && (
        <View style={styles.target}>
          <IconButton
            icon="close-circle"
            label={t('clearSearch')}
            tone="secondary"
            size="md"
            onPress={() => input.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, typography, size, space, radius, line }) => ({
  pill: {
    minHeight: size.pill,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderWidth: line.thin,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  // A touch target is taller than the pill looks.
  target: { marginVertical: (size.pill - size.touch) / 2 - line.thin },
  focused: { borderColor: colors.accentText },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    color: colors.text,
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
