import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { SideList } from '@/components/conversations/SideList';
import { useActivity } from '@/hooks/activity/useActivity';
import { useLoadMore } from '@/hooks/shell/useLoadMore';
import { ListPlaceholder } from '../shell/ListPlaceholder';
import { ActivityRow } from './ActivityRow';

/** The Activity tab. Older items load as its end comes into view. */
export function ActivityView(): ReactElement {
  const { t } = useTranslation('inbox', { keyPrefix: 'activity' });
  const request = useActivity();
  const { data, hasNextPage, isFetching } = request;
  const loadOlder = useLoadMore(request);
  return (
    <SideList
      data={data}
      renderItem={({ item }) => <ActivityRow item={item} />}
      onEndReached={loadOlder}
      ListFooterComponent={
        hasNextPage ? <Button variant="link" label={t('older')} busy={isFetching} onPress={loadOlder} /> : null
      }
      ListEmptyComponent={
        <ListPlaceholder request={request} icon="at-outline" message={t('empty')} detail={t('emptyDetail')} />
      }
    />
  );
}
