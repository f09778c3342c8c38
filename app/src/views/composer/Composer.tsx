import { bodyLength, type Conversation, findMentions, isBlank, mayPostInRoom } from '@bpc/protocol';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { AttachButtons } from '@/components/attaching/AttachButtons';
import { FileTray } from '@/components/attaching/FileTray';
import { RefusedFiles } from '@/components/attaching/RefusedFiles';
import { IconButton } from '@/components/common/IconButton';
import { Sheet } from '@/components/common/Sheet';
import { TimeChoiceSheet } from '@/components/common/TimeChoiceSheet';
import { AlsoToRoom } from '@/components/composer/AlsoToRoom';
import { EditorPill } from '@/components/composer/EditorPill';
import { FormatBar } from '@/components/composer/FormatBar';
import { LengthCounter } from '@/components/composer/LengthCounter';
import { SendButton } from '@/components/composer/SendButton';
import { EmojiPicker } from '@/components/emoji/EmojiPicker';
import { useTray } from '@/hooks/attaching/useTray';
import { editorKeys } from '@/hooks/composer/editorKeys';
import { useCommands } from '@/hooks/composer/useCommands';
import { isSendable, useComposer } from '@/hooks/composer/useComposer';
import { useComposerFocus } from '@/hooks/composer/useComposerFocus';
import { useComposerMode } from '@/hooks/composer/useComposerMode';
import { useEditor } from '@/hooks/composer/useEditor';
import { useMessageEdit } from '@/hooks/composer/useMessageEdit';
import { usePicker } from '@/hooks/composer/usePicker';
import { usePillLayout } from '@/hooks/composer/usePillLayout';
import { useOffline } from '@/hooks/session/useOffline';
import { useEngine, useMyId } from '@/hooks/session/useWorkspace';
import { changeMode } from '@/stores/composerStore';
import { type Place, placeKey } from '@/sync/drafts';
import { notify } from '@/utils/notify';
import { OffDutyNote } from '../hours/OffDutyNote';
import { EditBanner } from './EditBanner';
import { OutsidersNote } from './OutsidersNote';
import { QuoteBanner } from './QuoteBanner';
import { ScheduledLine } from './ScheduledLine';

const quiet = { size: 'md', tone: 'secondary' } as const;

interface ComposerProps {
  conversation: Conversation;
  place: Place;
  onSent: () => void;
}

/** Where messages to a conversation or a thread are written, reworded and scheduled. */
export function Composer({ conversation, place, onSent }: ComposerProps): ReactElement {
  const { t } = useTranslation(['composer', 'attaching']);
  const offline = useOffline();
  const myId = useMyId();
  const { uploads } = useEngine();
  const files = useTray(place);
  const input = useRef<TextInput>(null);
  const [toolsOpen, setToolsOpen] = useState(false);
  const [sheet, setSheet] = useState<'emoji' | 'later'>();
  const [mentionedIds, setMentionedIds] = useState<string[]>([]);
  const { edit, quote, refusedFiles, alsoToRoom = false } = useComposerMode(place);
  const key = placeKey(place);

  const noteMentions = (body: string): void => setMentionedIds(findMentions(body).userIds);
  const draft = useComposer(place, (body) => {
    noteMentions(body);
    onSent();
  });
  const editing = useMessageEdit(place, noteMentions);
  const source = editing.source ?? draft;
  const editor = useEditor(source, input);
  useComposerFocus(place, editor.focusAtEnd);

  function whenSchedulable(proceed: () => void): void {
    const body = draft.read().trim();
    if (isBlank(body) && files.length === 0) notify(t('later.needsText'));
    else if (offline) notify(t('later.offline'), 'error');
    else if (files.some(({ id }) => !uploads.finished.get(id))) notify(t('attaching:laterNeedsUploads'));
    else if (isSendable(body, files.length)) proceed();
  }
  const sendLater = (): void => whenSchedulable(() => setSheet('later'));

  const commands = useCommands({
    conversationId: conversation.id,
    sendLater,
    editLast: editing.editLast,
    startCodeBlock: () => editor.format('codeBlock'),
  });
  const picker = usePicker(editor, conversation, edit ? [] : commands);
  const submit = edit ? editing.save : draft.send;
  const dropQuote = (): void => changeMode(key, { quote: undefined });
  const onKeys = editorKeys(editor, submit, {
    Escape: edit ? editing.cancel : quote && dropQuote,
    ArrowUp: edit || draft.body || files.length > 0 ? undefined : editing.editLast,
    ...picker?.keys,
  });
  const thenFocus = (action: () => void): void => {
    action();
    input.current?.focus();
  };

  const body = source.body.trim();
  const { emojiInPill, folded, fullWidth } = usePillLayout(editor.text, Boolean(place.threadId));
  const emojiButton = (
    <IconButton {...quiet} icon="happy-outline" label={t('emoji')} onPress={() => setSheet('emoji')} />
  );
  return (
    <View>
      <ScheduledLine place={place} />
      {mentionedIds.length > 0 && (
        <OutsidersNote conversation={conversation} mentionedIds={mentionedIds} onClose={() => setMentionedIds([])} />
      )}
      {!edit && (
        <OffDutyNote
          {...{ conversation, place, body }}
          isWriting={body !== '' || files.length > 0}
          onSendAt={(sendAt) => whenSchedulable(() => draft.schedule(sendAt))}
        />
      )}
      {edit && <EditBanner place={place} messageId={edit.messageId} onCancel={editing.cancel} />}
      {!edit && quote && <QuoteBanner place={place} quote={quote} onCancel={dropQuote} />}
      {!edit && place.threadId && mayPostInRoom(conversation, myId) ? (
        <AlsoToRoom
          label={t(conversation.kind === 'room' ? 'alsoToRoom' : 'alsoToChat')}
          checked={alsoToRoom}
          onChange={(checked) => changeMode(key, { alsoToRoom: checked })}
        />
      ) : null}
      {refusedFiles && (
        <RefusedFiles files={refusedFiles} onClose={() => changeMode(key, { refusedFiles: undefined })} />
      )}
      {!edit && files.length > 0 && <FileTray files={files} />}
      {toolsOpen && (
        <FormatBar onFormat={(format) => thenFocus(() => editor.format(format))}>
          {!emojiInPill && emojiButton}
          <IconButton {...quiet} icon="time-outline" label={t('later.title')} disabled={!!edit} onPress={sendLater} />
        </FormatBar>
      )}
      <LengthCounter length={bodyLength(body)} />
      <EditorPill
        label={t('label')}
        placeholder={t(place.threadId ? 'replyLabel' : 'label')}
        {...{ editor, picker, fullWidth, onKeys }}
        inputRef={input}
      >
        {!edit && <AttachButtons place={place} folded={folded} />}
        {emojiInPill && emojiButton}
        <IconButton
          {...quiet}
          icon={toolsOpen ? 'chevron-down' : 'text-outline'}
          label={t(toolsOpen ? 'hideTools' : 'tools')}
          onPress={() => setToolsOpen(!toolsOpen)}
        />
        <SendButton
          enabled={isSendable(body, files.length) || (!!edit && isBlank(body))}
          saves={!!edit}
          onPress={() => thenFocus(submit)}
          onLongPress={edit ? undefined : sendLater}
        />
      </EditorPill>
      <Sheet tall visible={sheet === 'emoji'} title={t('emoji')} onClose={() => setSheet(undefined)}>
        <EmojiPicker
          onPick={(emoji) => {
            setSheet(undefined);
            editor.insert(emoji);
          }}
        />
      </Sheet>
      <TimeChoiceSheet
        visible={sheet === 'later'}
        title={t('later.title')}
        onClose={() => setSheet(undefined)}
        onPick={draft.schedule}
      />
    </View>
  );
}
