import { type ReactElement, type ReactNode, type RefObject, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { keepsFocus, type KeyHandler } from '@/device/typing';
import type { Picker } from '@/hooks/composer/usePicker';
import { makeStyles } from '@/theme';
import { ComposerInput, type Typing } from './ComposerInput';
import { SuggestionList } from './SuggestionList';

interface EditorPillProps {
  label: string;
  placeholder?: string;
  editor: Typing;
  picker?: Picker;
  /** Puts the picker under the pill, where there may be no room above. */
  pickerBelow?: boolean;
  /** Gives the text the whole width, with the buttons under it. */
  fullWidth?: boolean;
  onKeys: KeyHandler;
  inputRef: RefObject<TextInput | null>;
  /** The buttons at its end. */
  children?: ReactNode;
}

/** The pill that holds an editor's text, with its picker. */
export function EditorPill({ picker, pickerBelow, children, ...input }: EditorPillProps): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const open = focused ? picker : undefined;
  return (
    <View>
      <View style={[styles.pill, focused && styles.focused]}>
        <ComposerInput {...input} picker={open} onFocus={() => setFocused(true)} onBlur={() => setFocused(false)} />
        <View style={styles.buttons} {...keepsFocus}>
          {children}
        </View>
      </View>
      {open && (
        <View style={pickerBelow ? styles.below : styles.above}>
          <SuggestionList picker={open} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, line, space }) => ({
  pill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    borderRadius: radius.lg,
    borderWidth: line.thick,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.accent },
  buttons: { flexDirection: 'row' },
  above: { position: 'absolute', bottom: '100%', left: 0, right: 0 },
  below: { marginTop: space.xs },
}));
