import { useTranslation } from 'react-i18next';
import { usePeople } from '../session/usePeople';

/** Names a person by id, with a stand-in until the list of people has them. */
export function usePersonName(): (id: string) => string {
  const { t } = useTranslation('chat');
  const people = usePeople();
  return (id) => people.get(id)?.displayName ?? t('someone');
}
