import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import type { ScreenProps } from '@/config/screens';
import { useCallRecord } from '@/hooks/callList/useCallRecord';
import { CallDetailView } from '@/views/callList/CallDetailView';
import { ListPlaceholder } from '@/views/shell/ListPlaceholder';
import { ScreenTop } from '@/views/shell/ScreenTop';

/** One call of mine, at an address of its own. */
export function CallDetailScreen({ route }: ScreenProps<'CallDetail'>): ReactElement {
  const { t } = useTranslation('calls', { keyPrefix: 'detail' });
  const { record, gone, request } = useCallRecord(route.params.callId);
  const Missing = gone ? EmptyState : ListPlaceholder;
  return (
    <Page>
      <ScreenTop title={t('title')} />
      {record ? (
        <CallDetailView key={record.id} record={record} />
      ) : (
        <Missing request={request} icon="call-outline" message={t('gone')} />
      )}
    </Page>
  );
}
