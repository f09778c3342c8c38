import type { ReactElement, RefObject } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { messageInputProps, useFitToText } from '@/device/typing';
import { makeStyles, useTheme } from '@/theme';

interface ComposerInputProps extends Pick<TextInputProps, 'onChangeText' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onSend: () => void;
  inputRef: RefObject<TextInput | null>;
}

/** The composer's text field, which grows with its text and then scrolls. */
export function ComposerInput({ label, value, onSend, inputRef, ...events }: ComposerInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  useFitToText(inputRef, value);
  return (
    <TextInput
      ref={inputRef}
      multiline
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.faintText}
      keyboardAppearance={scheme}
      value={value}
      style={useStyles().input}
      {...events}
      {...messageInputProps(onSend)}
    />
  );
}

const useStyles = makeStyles(({ colors, typography, size, space }) => {
  const padding = (size.touch - typography.body.lineHeight) / 2;
  return {
    input: {
      ...typography.body,
      flex: 1,
      minWidth: 0,
      minHeight: size.touch,
      maxHeight: size.composerInput,
      paddingTop: padding,
      paddingBottom: padding,
      paddingLeft: space.lg,
      paddingRight: space.xs,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  };
});
