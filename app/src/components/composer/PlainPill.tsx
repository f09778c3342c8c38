import { type ReactElement, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { hasKeys } from '@/device/typing';
import { EditorPill } from './EditorPill';
import { SendButton } from './SendButton';

interface PlainPillProps {
  label: string;
  text: string;
  onText: (text: string) => void;
  ready: boolean;
  onSend: () => void;
}

/** The composer's pill for words with no formatting or mentions. With a keyboard it takes the focus, and Enter sends. */
export function PlainPill({ label, text, onText, ready, onSend }: PlainPillProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (hasKeys()) inputRef.current?.focus();
  }, []);
  function onKeys(keys: string): boolean {
    const sends = keys === 'Mod+Enter' || (keys === 'Enter' && hasKeys());
    if (sends && ready) onSend();
    return sends;
  }
  return (
    <EditorPill
      {...{ label, onKeys, inputRef }}
      placeholder={label}
      editor={{ text, marks: [], onText, onSelection: () => {} }}
    >
      <SendButton enabled={ready} saves={false} onPress={onSend} />
    </EditorPill>
  );
}
