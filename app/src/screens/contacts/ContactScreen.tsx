import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import type { ScreenProps } from '@/config/screens';
import { useContact } from '@/hooks/contacts/useContact';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { ContactView } from '@/views/contacts/ContactView';
import { ListPlaceholder } from '@/views/shell/ListPlaceholder';
import { ScreenTop } from '@/views/shell/ScreenTop';

/** One work contact or CRM record, at an address of its own. */
export function ContactScreen({ route: { params } }: ScreenProps<'Contact'>): ReactElement {
  const { t } = useTranslation(['contacts', 'shell']);
  const goTo = useGoTo();
  const { contact, request, gone } = useContact(params.contactId);
  const Missing = gone ? EmptyState : ListPlaceholder;
  const edit = contact?.sourceId === null && (
    <Button compact variant="secondary" label={t('contact.edit')} onPress={() => goTo('EditContact', params)} />
  );
  return (
    <Page>
      <ScreenTop title={t('shell:titles.Contact')} actions={edit} />
      {contact ? (
        <ContactView key={contact.id} contact={contact} />
      ) : (
        <Missing request={request} icon="person-outline" message={t('contact.gone')} />
      )}
    </Page>
  );
}
