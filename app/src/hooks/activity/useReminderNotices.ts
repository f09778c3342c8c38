import type { Message } from '@bpc/protocol';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { notify } from '@/utils/notify';
import { useMessageGist } from '../messaging/useMessageGist';
import { useSavedList } from '../saved/useSaved';
import { useEngine } from '../session/useWorkspace';
import { useActivity } from './useActivity';

const longestQuote = 80;

/** Announces each reminder as it falls due, and keeps Activity and Saved current for starting offline. */
export function useReminderNotices(): void {
  const { t } = useTranslation('inbox');
  const { link } = useEngine();
  const gistOf = useMessageGist();
  useActivity();
  useSavedList();
  const announce = useEffectEvent((message: Message) => {
    const letters = [...gistOf(message)];
    const text = letters.slice(0, longestQuote).join('') + (letters.length > longestQuote ? '…' : '');
    notify(t('activity.due', { text }));
  });
  useEffect(() => link.on('reminder:due', (message) => announce(message)), [link]);
}
