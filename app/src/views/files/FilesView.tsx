import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PageEdge } from '@/components/chat/PageEdge';
import { SideList } from '@/components/conversations/SideList';
import { useFileList } from '@/hooks/files/useFileList';
import { useLoadMore } from '@/hooks/shell/useLoadMore';
import { ListPlaceholder } from '../shell/ListPlaceholder';
import { FileRow } from './FileRow';

interface FilesViewProps {
  conversationId: string;
}

/** Every file in a conversation and its threads, newest first. */
export function FilesView({ conversationId }: FilesViewProps): ReactElement {
  const { t } = useTranslation('files');
  const request = useFileList(conversationId);
  const { data, hasNextPage, isFetchNextPageError } = request;
  const loadMore = useLoadMore(request);
  return (
    <SideList
      data={data}
      keyExtractor={({ file }) => file.id}
      renderItem={({ item }) => <FileRow {...item} />}
      onEndReached={loadMore}
      ListFooterComponent={hasNextPage ? <PageEdge failed={isFetchNextPageError} onRetry={loadMore} /> : null}
      ListEmptyComponent={
        <ListPlaceholder request={request} icon="folder-open-outline" message={t('empty')} detail={t('emptyDetail')} />
      }
    />
  );
}
