import { useTranslation } from 'react-i18next';
import { messageActions } from './messageActions';

interface KeyDescription {
  keys: string[];
  label: string;
}

/** The keys that work on a focused message, for the list of shortcuts. */
export function useMessageKeys(): KeyDescription[] {
  const { t } = useTranslation('actions');
  return [
    { keys: ['↑', '↓'], label: t('keys.move') },
    { keys: ['Enter'], label: t('keys.menu') },
    ...messageActions.flatMap(({ name, keys: [key] }) =>
      key && name !== 'unsave' && name !== 'unpin' ? { keys: [key], label: t(`do.${name}`) } : [],
    ),
  ];
}
