import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { SideList } from '@/components/conversations/SideList';
import { useCallHistory } from '@/hooks/callList/useCallHistory';
import type { CallView } from '@/hooks/callList/useCallPages';
import { useMarkCallsSeen } from '@/hooks/callList/useMarkCallsSeen';
import { useToday } from '@/hooks/conversations/useToday';
import { useLoadMore } from '@/hooks/shell/useLoadMore';
import { ListPlaceholder } from '../conversations/ListPlaceholder';
import { HistoryItem } from './HistoryItem';

interface HistoryViewProps {
  view: CallView;
  selectedId?: string;
}

/** My past calls under All, Missed or Voicemail. Older ones load as the end comes into view. */
export function HistoryView({ view, selectedId }: HistoryViewProps): ReactElement {
  const { t } = useTranslation('calls');
  const today = useToday();
  const { records, request } = useCallHistory(view);
  const { hasNextPage, isFetchingNextPage, error, refetch } = request;
  useMarkCallsSeen(view === 'voicemail' ? undefined : records?.[0]?.position);
  const loadOlder = useLoadMore(request);
  return (
    <SideList
      data={records}
      renderItem={({ item }) => <HistoryItem record={item} today={today} current={item.id === selectedId} />}
      onEndReached={loadOlder}
      ListFooterComponent={
        hasNextPage ? <Button variant="link" label={t('older')} busy={isFetchingNextPage} onPress={loadOlder} /> : null
      }
      ListEmptyComponent={
        <ListPlaceholder
          request={{ data: records, error, refetch }}
          icon={view === 'voicemail' ? 'recording-outline' : 'call-outline'}
          message={t(`empty.${view}`)}
          detail={t(`emptyDetail.${view}`)}
        />
      }
    />
  );
}
