import { useId, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, textScale, useTheme } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
  ref?: Ref<TextInput>;
}

/** A labelled input with its hint or error under it. A password gets a button that reveals it. */
export function TextField({ label, hint, error, secureTextEntry, ...input }: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View style={[styles.box, Boolean(error) && styles.invalid, focused && styles.focused]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          placeholderTextColor={colors.faintText}
          keyboardAppearance={scheme}
          secureTextEntry={secureTextEntry && !revealed}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            tone="secondary"
            size="md"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {note ? (
        <Text id={noteId} variant="small" tone={error ? 'danger' : 'secondary'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, typography, size, space, radius, line }) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    borderWidth: line.thin,
    borderColor: colors.fieldBorder,
    borderRadius: radius.sm,
  },
  invalid: { borderColor: colors.dangerText },
  focused: {
    outlineStyle: 'solid',
    outlineWidth: line.thick,
    outlineOffset: -line.thin,
    outlineColor: colors.accentText,
  },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    color: colors.text,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: size.control * 2 * Math.max(1, textScale), textAlignVertical: 'top' },
}));
