import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/config/screens';
import { usePeople } from '@/hooks/session/usePeople';
import { AdminPage } from '@/views/admin/AdminPage';
import { PeoplePlaceholder } from '@/views/staff/PeoplePlaceholder';
import { PersonView } from '@/views/staff/PersonView';

/** One colleague's account. */
export function PersonScreen({ route }: ScreenProps<'Person'>): ReactElement {
  const { t } = useTranslation(['staff', 'shell']);
  const person = usePeople().get(route.params.userId);
  return (
    <AdminPage title={person?.displayName ?? t('shell:titles.Person')}>
      {person && person.account !== 'deleted' ? (
        <PersonView key={person.id} person={person} />
      ) : (
        <PeoplePlaceholder message={t('person.missing')} />
      )}
    </AdminPage>
  );
}
