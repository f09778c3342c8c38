import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import type { ScreenProps } from '@/config/screens';
import { useFax } from '@/hooks/fax/useFax';
import { ListPlaceholder } from '@/views/shell/ListPlaceholder';
import { ScreenTop } from '@/views/shell/ScreenTop';
import { FaxDetailView } from '@/views/fax/FaxDetailView';

/** One fax of mine, at an address of its own. */
export function FaxScreen({ route }: ScreenProps<'Fax'>): ReactElement {
  const { t } = useTranslation(['fax', 'shell']);
  const { fax, gone, request } = useFax(route.params.faxId);
  const Missing = gone ? EmptyState : ListPlaceholder;
  return (
    <Page>
      <ScreenTop title={t('shell:titles.Fax')} />
      {fax ? (
        <FaxDetailView key={fax.id} fax={fax} />
      ) : (
        <Missing request={request} icon="print-outline" message={t('detail.gone')} />
      )}
    </Page>
  );
}
