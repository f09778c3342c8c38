import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { Page } from '@/components/common/Page';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { ContactFilesMenu } from '@/views/contacts/ContactFilesMenu';
import { ContactListView } from '@/views/contacts/ContactListView';
import { ScreenTop } from '@/views/shell/ScreenTop';

/** The contacts that the organisation shares, with those of its CRMs. */
export function ContactsScreen(): ReactElement {
  const { t } = useTranslation(['contacts', 'shell']);
  const goTo = useGoTo();
  const add = { label: t('list.add'), onPress: () => goTo('NewContact') };
  return (
    <Page>
      <ScreenTop
        title={t('shell:titles.Contacts')}
        actions={
          <>
            <ContactFilesMenu />
            <IconButton icon="person-add-outline" {...add} />
          </>
        }
      />
      <ContactListView emptyAction={add} onPick={({ id }) => goTo('Contact', { contactId: id })} />
    </Page>
  );
}
