import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import type { ScreenProps } from '@/config/screens';
import { useContact } from '@/hooks/contacts/useContact';
import { ContactFormView } from '@/views/contacts/ContactFormView';
import { ListPlaceholder } from '@/views/shell/ListPlaceholder';
import { ScreenTop } from '@/views/shell/ScreenTop';

/** Edits a work contact. The form stays if somebody deletes the contact meanwhile. */
export function EditContactScreen({ route: { params } }: ScreenProps<'EditContact'>): ReactElement {
  const { t } = useTranslation(['contacts', 'shell']);
  const { request, gone } = useContact(params.contactId);
  const Missing = gone ? EmptyState : ListPlaceholder;
  return (
    <Page>
      <ScreenTop title={t('shell:titles.EditContact')} />
      {request.data ? (
        <ContactFormView key={request.data.id} contact={request.data} number={params.number} />
      ) : (
        <Missing request={request} icon="person-outline" message={t('contact.gone')} />
      )}
    </Page>
  );
}
