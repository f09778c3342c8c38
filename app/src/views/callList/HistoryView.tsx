import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallHistory } from '@/hooks/callList/useCallHistory';
import type { CallView } from '@/hooks/callList/useCallPages';
import { useMarkCallsSeen } from '@/hooks/callList/useMarkCallsSeen';
import { useToday } from '@/hooks/conversations/useToday';
import { PagedList } from '../shell/PagedList';
import { HistoryItem } from './HistoryItem';

interface HistoryViewProps {
  view: CallView;
  selectedId?: string;
}

/** My past calls under All, Missed or Voicemail. Older ones load as the end comes into view. */
export function HistoryView({ view, selectedId }: HistoryViewProps): ReactElement {
  const { t } = useTranslation('calls');
  const today = useToday();
  const request = useCallHistory(view);
  useMarkCallsSeen(view === 'voicemail' ? undefined : request.data?.[0]?.position);
  return (
    <PagedList
      request={request}
      moreLabel={t('older')}
      empty={{
        icon: view === 'voicemail' ? 'recording-outline' : 'call-outline',
        message: t(`empty.${view}`),
        detail: t(`emptyDetail.${view}`),
      }}
      renderItem={({ item }) => <HistoryItem record={item} today={today} current={item.id === selectedId} />}
    />
  );
}
