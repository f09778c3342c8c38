import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/common/Header';
import { Page } from '@/components/common/Page';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { ContactImportView } from '@/views/contacts/ContactImportView';
import { OfflineBar } from '@/views/shell/OfflineBar';

/** Where anyone brings the contacts of a CSV or vCard file into the work contacts. */
export function ImportContactsScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const goTo = useGoTo();
  return (
    <Page>
      <Header title={t('titles.ImportContacts')} onBack={useGoBack()} />
      <OfflineBar />
      <ContactImportView onDone={() => goTo('Contacts')} />
    </Page>
  );
}
