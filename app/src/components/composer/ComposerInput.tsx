import type { ReactElement, RefObject } from 'react';
import { Text as NativeText, TextInput, type TextInputProps, View } from 'react-native';
import { inputTakesStyledText, type KeyHandler, messageInputProps, useFitToText } from '@/device/typing';
import type { Editor } from '@/hooks/composer/useEditor';
import type { Picker } from '@/hooks/composer/usePicker';
import { makeStyles, useTheme } from '@/theme';

/** As much of an editor as its field needs. */
export type Typing = Pick<Editor, 'text' | 'marks' | 'onText' | 'onSelection'>;

interface ComposerInputProps extends Pick<TextInputProps, 'placeholder' | 'onFocus' | 'onBlur'> {
  label: string;
  editor: Typing;
  picker?: Picker;
  /** Takes the pill's whole width. */
  fullWidth?: boolean;
  onKeys: KeyHandler;
  inputRef: RefObject<TextInput | null>;
}

/** The composer's text field, which marks real mentions, grows with its text and then scrolls. */
export function ComposerInput(props: ComposerInputProps): ReactElement {
  const { label, editor, picker, fullWidth, onKeys, inputRef, ...rest } = props;
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const { text, marks } = editor;
  useFitToText(inputRef, text);
  const pieces = marks.flatMap(({ start, end }, index) => [
    text.slice(marks[index - 1]?.end ?? 0, start),
    <NativeText key={start} style={styles.mark}>
      {text.slice(start, end)}
    </NativeText>,
  ]);
  pieces.push(text.slice(marks.at(-1)?.end ?? 0));
  const textStyle = [styles.text, fullWidth && styles.evenMargins];
  const pickerLinks = picker && {
    'aria-controls': picker.id,
    'aria-activedescendant': `${picker.id}-${picker.active}`,
  };
  return (
    <View style={fullWidth ? styles.fullWidth : styles.field}>
      {!inputTakesStyledText && marks.length > 0 && (
        <View aria-hidden style={styles.behind}>
          <NativeText style={[textStyle, styles.unseen]}>
            {pieces}
            {'\n'}
          </NativeText>
        </View>
      )}
      <TextInput
        ref={inputRef}
        multiline
        aria-label={label}
        aria-autocomplete="list"
        placeholderTextColor={colors.faintText}
        keyboardAppearance={scheme}
        style={[textStyle, styles.input]}
        onChangeText={editor.onText}
        onSelectionChange={({ nativeEvent }) => editor.onSelection(nativeEvent.selection)}
        {...(inputTakesStyledText ? { children: <NativeText>{pieces}</NativeText> } : { value: text })}
        {...pickerLinks}
        {...rest}
        {...messageInputProps(onKeys)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, typography, size, space, radius, line }) => ({
  field: { flex: 1, minWidth: 0 },
  fullWidth: { width: '100%', marginBottom: -space.sm },
  text: {
    ...typography.body,
    paddingTop: space.md - line.thin,
    paddingBottom: space.md - line.thin,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  evenMargins: { paddingRight: space.lg },
  input: {
    position: 'relative',
    minHeight: size.touch,
    maxHeight: size.composerInput,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  behind: { position: 'absolute', inset: 0, overflow: 'hidden' },
  unseen: { color: colors.clear },
  mark: { backgroundColor: colors.mentionTint, borderRadius: radius.xs },
}));
