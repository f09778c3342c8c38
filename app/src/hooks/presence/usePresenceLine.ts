import { useTranslation } from 'react-i18next';
import { usePresence } from './usePresence';

/** A person's presence in words, such as "Busy · On site". Undefined while it is unknown. */
export function usePresenceLine(userId: string | undefined): string | undefined {
  const { t } = useTranslation('people');
  const known = usePresence(userId);
  if (!known) return undefined;
  const presence = t(`presence.${known.presence}`);
  return known.status ? t('presenceWithStatus', { presence, status: known.status.text }) : presence;
}
