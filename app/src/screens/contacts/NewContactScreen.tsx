import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/common/Page';
import type { ScreenProps } from '@/config/screens';
import { ContactFormView } from '@/views/contacts/ContactFormView';
import { ScreenTop } from '@/views/shell/ScreenTop';

/** Adds a work contact. */
export function NewContactScreen({ route: { params } }: ScreenProps<'NewContact'>): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <Page>
      <ScreenTop title={t('titles.NewContact')} />
      <ContactFormView number={params?.number} />
    </Page>
  );
}
