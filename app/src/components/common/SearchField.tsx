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
        style={styles.input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('clearSearch')}
          tone="secondary"
          size="md"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, typography, size, space, radius, line }) => ({
  pill: {
    height: size.pill,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderWidth: line.thin,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.accentText },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    flex: 1,
    minWidth: 0,
    height: size.touch,
    color: colors.text,
    paddingHorizontal: space.sm,
    paddingVertical: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
