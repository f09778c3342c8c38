import { type ReactElement, useEffect } from 'react';
import { watchRowInput } from '@/device/messageRows';
import { closeMessageDialog, useMessageDialog } from '@/hooks/actions/messageDialog';
import { useRefusalNotices } from '@/hooks/actions/useRefusalNotices';
import { restoreEmojiChoices } from '@/stores/emojiStore';
import type { ForwardSheet } from './ForwardSheet';
import { MessageMenu } from './MessageMenu';
import { ReactorsSheet } from './ReactorsSheet';
import { RemindSheet } from './RemindSheet';
import { UrgentSheet } from './UrgentSheet';

interface MessageDialogHostProps {
  /** Handed in, because its code loads on demand. */
  Forward: typeof ForwardSheet;
}

/** Draws whichever dialog a message has opened. Mounted once for a signed-in person. */
export function MessageDialogHost({ Forward }: MessageDialogHostProps): ReactElement | null {
  const { open } = useMessageDialog();
  useRefusalNotices();
  useEffect(() => watchRowInput(), []);
  useEffect(() => {
    restoreEmojiChoices();
    return closeMessageDialog;
  }, []);
  if (!open) return null;
  if (open.kind === 'forward') return <Forward message={open.message} />;
  if (open.kind === 'remind') return <RemindSheet messageId={open.message.id} />;
  if (open.kind === 'urgent') return <UrgentSheet message={open.message} />;
  if (open.kind === 'reactors') return <ReactorsSheet reactions={open.message.reactions ?? []} />;
  return <MessageMenu dialog={open} />;
}
