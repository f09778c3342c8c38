import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatListProps } from 'react-native';
import { Button } from '@/components/common/Button';
import type { EmptyState } from '@/components/common/EmptyState';
import { SideList } from '@/components/conversations/SideList';
import { type PagedRequest, useLoadMore } from '@/hooks/shell/useLoadMore';
import { ListPlaceholder } from './ListPlaceholder';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  request: PagedRequest<Item>;
  /** The button at the end, for whoever does not scroll. */
  moreLabel: string;
  empty: ComponentProps<typeof EmptyState> | undefined;
}

/** The rows of a request that comes a page at a time. More load as the end comes into view. */
export function PagedList<Item>({ request, moreLabel, empty, ...list }: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const loadMore = useLoadMore(request);
  const label = request.isFetchNextPageError ? t('moreFailed') : moreLabel;
  return (
    <SideList
      data={request.data}
      onEndReached={loadMore}
      ListFooterComponent={
        request.hasNextPage ? (
          <Button variant="link" label={label} busy={request.isFetchingNextPage} onPress={loadMore} />
        ) : null
      }
      ListEmptyComponent={empty && <ListPlaceholder request={request} {...empty} />}
      {...list}
    />
  );
}
