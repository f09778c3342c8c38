import type { Person } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { usePresence } from '../presence/usePresence';
import { useMyId } from '../session/useWorkspace';

/** How a list words a person. The address tells two people of one name apart. */
export function usePersonLines({ id, displayName, email, account }: Person): { name: string; detail: string } {
  const { t } = useTranslation('conversations');
  const status = usePresence(id)?.status?.text;
  const address = account === 'invited' ? t('picker.invited', { email }) : email;
  return {
    name: id === useMyId() ? t('me', { name: displayName }) : displayName,
    detail: status ? `${status} · ${address}` : address,
  };
}
