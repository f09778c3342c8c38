import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuItem } from '@/components/actions/MenuItem';
import { Popover } from '@/components/actions/Popover';
import { QuoteBlock } from '@/components/chat/QuoteBlock';
import { IconButton } from '@/components/common/IconButton';
import { EmojiButton } from '@/components/emoji/EmojiButton';
import { EmojiPicker } from '@/components/emoji/EmojiPicker';
import { menuKeyProps } from '@/device/menuKeys';
import { afterModalCloses } from '@/device/modalAnimation';
import { closeMessageDialog, type MessageDialog } from '@/hooks/actions/messageDialog';
import { forwardedPart } from '@/hooks/actions/useForward';
import { actionForKey, type MessageAction, useMessageActions } from '@/hooks/actions/useMessageActions';
import { useQuickReactions, useReactions } from '@/hooks/actions/useReactions';
import { makeStyles } from '@/theme';

interface MessageMenuProps {
  dialog: MessageDialog;
}

/** All that can be done to a message, and the emoji picker that it turns into. */
export function MessageMenu({ dialog }: MessageMenuProps): ReactElement {
  const { kind, message, anchor } = dialog;
  const { t } = useTranslation('actions');
  const styles = useStyles();
  const actions = useMessageActions(dialog);
  const reactions = useReactions(message);
  const quick = useQuickReactions(5);
  // Beside the mouse it is a plain menu. As a sheet it shows which message it is about, and reactions at one tap.
  const picker = anchor ? undefined : actions.find(({ name }) => name === 'react');

  function react(emoji: string): void {
    closeMessageDialog();
    if (kind === 'menu' || !reactions.isMine(emoji)) reactions.toggle(emoji);
  }

  function choose({ name, run }: MessageAction): void {
    if (name === 'react') return run(anchor);
    closeMessageDialog();
    afterModalCloses(() => run(anchor));
  }

  function onKey(key: string): boolean {
    const action = actionForKey(actions, key);
    if (action) choose(action);
    return action !== undefined;
  }

  if (kind === 'react') {
    return (
      <Popover tall title={t('do.react')} anchor={anchor} onClose={closeMessageDialog}>
        <EmojiPicker onPick={react} />
      </Popover>
    );
  }
  return (
    <Popover title={t('title')} anchor={anchor} onClose={closeMessageDialog}>
      {!anchor && <QuoteBlock quote={forwardedPart(message)} lines={1} />}
      {picker && (
        <View style={styles.reactions}>
          {quick.map((emoji) => (
            <EmojiButton
              key={emoji}
              emoji={emoji}
              aria-label={reactions.labelOf(emoji)}
              marked={reactions.isMine(emoji)}
              onPress={() => react(emoji)}
            />
          ))}
          <IconButton icon="add-circle-outline" tone="secondary" label={picker.label} onPress={() => choose(picker)} />
        </View>
      )}
      <View role="menu" aria-label={t('title')} {...menuKeyProps(onKey)}>
        {actions.map(
          (action) =>
            action !== picker && <MenuItem key={action.name} action={action} onPress={() => choose(action)} />,
        )}
      </View>
    </Popover>
  );
}

const useStyles = makeStyles(({ space }) => ({
  reactions: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -space.sm },
}));
