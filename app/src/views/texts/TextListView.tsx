import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { SideList } from '@/components/conversations/SideList';
import { TextThreadRow } from '@/components/texts/TextThreadRow';
import { useToday } from '@/hooks/conversations/useToday';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useTextThreads } from '@/hooks/texts/useTextPages';
import { useLoadMore } from '@/hooks/shell/useLoadMore';
import { ListPlaceholder } from '../conversations/ListPlaceholder';

interface TextListViewProps {
  open?: Route<string>;
}

/** My threads, newest first. Older ones load as the end comes into view. */
export function TextListView({ open }: TextListViewProps): ReactElement {
  const { t } = useTranslation(['texts', 'lines']);
  const goTo = useGoTo();
  const today = useToday();
  const request = useTextThreads();
  const { data, hasNextPage, isFetchingNextPage } = request;
  const openWith = open?.params && 'with' in open.params ? open.params.with : undefined;
  const loadOlder = useLoadMore(request);
  return (
    <SideList
      data={data}
      keyExtractor={(thread) => thread.with}
      renderItem={({ item }) => (
        <TextThreadRow
          thread={item}
          today={today}
          current={item.with === openWith}
          onOpen={() => goTo('TextThread', { with: item.with })}
        />
      )}
      onEndReached={loadOlder}
      ListFooterComponent={
        hasNextPage ? <Button variant="link" label={t('older')} busy={isFetchingNextPage} onPress={loadOlder} /> : null
      }
      ListEmptyComponent={
        <ListPlaceholder
          request={request}
          icon="chatbox-outline"
          message={t('lines:none.sms')}
          detail={t('emptyDetail')}
        />
      }
    />
  );
}
