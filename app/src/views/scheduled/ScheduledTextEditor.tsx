import { bodyLength, type Conversation } from '@bpc/protocol';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { Button } from '@/components/common/Button';
import { EditorPill } from '@/components/composer/EditorPill';
import { LengthCounter } from '@/components/composer/LengthCounter';
import { editorKeys } from '@/hooks/composer/editorKeys';
import { settledBody } from '@/hooks/composer/text/shownText';
import { isSendable } from '@/hooks/composer/useComposer';
import { useEditor } from '@/hooks/composer/useEditor';
import { usePicker } from '@/hooks/composer/usePicker';
import { useReferenceLabel } from '@/hooks/messaging/useReferenceLabel';
import { useDiscardGuard } from '@/hooks/rooms/useDiscardGuard';
import { makeStyles } from '@/theme';

interface ScheduledTextEditorProps {
  original: string;
  conversation?: Conversation;
  busy: boolean;
  onSave: (body: string) => void;
  onClose: () => void;
}

/** Rewords a scheduled message, with the composer's pickers and keys. */
export function ScheduledTextEditor(props: ScheduledTextEditorProps): ReactElement {
  const { original, conversation, busy, onSave, onClose } = props;
  const { t } = useTranslation('composer');
  const styles = useStyles();
  const label = useReferenceLabel();
  const input = useRef<TextInput>(null);
  const [store] = useState(() => createStore(() => original));
  const body = useStore(store);
  const editor = useEditor({ body, read: store.getState, write: store.setState }, input);
  const picker = usePicker(editor, conversation);
  const focus = useEffectEvent(editor.focusAtEnd);
  useEffect(() => focus(), []);
  useDiscardGuard(body !== original);

  function save(): void {
    const settled = settledBody(store.getState(), label);
    if (isSendable(settled) && !busy) onSave(settled);
  }

  const onKeys = editorKeys(editor, save, { Escape: onClose, ...picker?.keys });
  return (
    <>
      <EditorPill pickerBelow label={t('scheduled.text')} {...{ editor, picker, onKeys }} inputRef={input} />
      <LengthCounter length={bodyLength(body.trim())} />
      <View style={styles.actions}>
        <Button compact label={t('scheduled.save')} busy={busy} disabled={!isSendable(body.trim())} onPress={save} />
        <Button compact variant="secondary" label={t('scheduled.keep')} onPress={onClose} />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ actions: { flexDirection: 'row', gap: space.sm } }));
