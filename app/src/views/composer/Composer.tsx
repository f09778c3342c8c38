import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { ComposerInput } from '@/components/composer/ComposerInput';
import { LengthCounter } from '@/components/composer/LengthCounter';
import { SendButton } from '@/components/composer/SendButton';
import { useComposer } from '@/hooks/composer/useComposer';
import type { Place } from '@/sync/drafts';
import { makeStyles } from '@/theme';

interface ComposerProps {
  place: Place;
  onSent: () => void;
}

/** The pill in which messages to a conversation or a thread are written. */
export function Composer({ place, onSent }: ComposerProps): ReactElement {
  const { t } = useTranslation('composer');
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const { text, length, canSend, setText, send } = useComposer(place, onSent);
  return (
    <View>
      <LengthCounter length={length} />
      <View style={[styles.pill, focused && styles.focused]}>
        <ComposerInput
          inputRef={input}
          label={t('label')}
          value={text}
          onChangeText={setText}
          onSend={send}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
        <SendButton
          enabled={canSend}
          onPress={() => {
            send();
            input.current?.focus();
          }}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, line }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: radius.lg,
    borderWidth: line.thick,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.accent },
}));
