import { type ReactElement, useEffect } from 'react';
import { watchRowInput } from '@/device/messageRows';
import { closeMessageDialog, useMessageDialog } from '@/hooks/actions/messageDialog';
import { useRefusalNotices } from '@/hooks/actions/useRefusalNotices';
import { restoreEmojiChoices } from '@/stores/emojiStore';
import { ForwardSheet } from './ForwardSheet';
import { MessageMenu } from './MessageMenu';
import { ReactorsSheet } from './ReactorsSheet';
import { RemindSheet } from './RemindSheet';

/** Draws whichever dialog a message has opened. Mounted once for a signed-in person. */
export function MessageDialogHost(): ReactElement | null {
  const { open } = useMessageDialog();
  useRefusalNotices();
  useEffect(() => watchRowInput(), []);
  useEffect(() => {
    restoreEmojiChoices();
    return closeMessageDialog;
  }, []);
  if (!open) return null;
  if (open.kind === 'forward') return <ForwardSheet message={open.message} />;
  if (open.kind === 'remind') return <RemindSheet messageId={open.message.id} />;
  if (open.kind === 'reactors') return <ReactorsSheet reactions={open.message.reactions ?? []} />;
  return <MessageMenu dialog={open} />;
}
