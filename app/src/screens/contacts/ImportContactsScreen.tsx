import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/common/Page';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { ContactImportView } from '@/views/contacts/ContactImportView';
import { ScreenTop } from '@/views/shell/ScreenTop';

/** Where anyone brings the contacts of a CSV or vCard file into the work contacts. */
export function ImportContactsScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const goTo = useGoTo();
  return (
    <Page>
      <ScreenTop title={t('titles.ImportContacts')} />
      <ContactImportView onDone={() => goTo('Contacts')} />
    </Page>
  );
}
