import type { Message } from '@bpc/protocol';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeople } from '../session/usePeople';

/** Names a person by id, with a stand-in until the list of people has them. */
export function usePersonName(): (id: string) => string {
  const { t } = useTranslation('chat');
  const people = usePeople();
  return useCallback((id) => people.get(id)?.displayName ?? t('someone'), [people, t]);
}

/** Names a message's sender in plain text. An app is marked, so that it cannot pass for a colleague. */
export function useSenderName(): (message: Pick<Message, 'senderId' | 'appName'>) => string {
  const { t } = useTranslation('chat');
  const nameOf = usePersonName();
  return ({ senderId, appName }) => (appName ? t('app.named', { name: appName }) : nameOf(senderId));
}
