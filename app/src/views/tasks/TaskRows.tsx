import type { TaskList } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { SideList } from '@/components/conversations/SideList';
import { TaskRow } from '@/components/tasks/TaskRow';
import { useMarkListSeen } from '@/hooks/tasks/useMarkSeen';
import { useTaskPages } from '@/hooks/tasks/useTaskPages';
import { useLoadMore } from '@/hooks/shell/useLoadMore';
import { ListPlaceholder } from '../conversations/ListPlaceholder';

interface TaskRowsProps {
  list: TaskList;
  selectedId?: string;
}

/** One list's tasks. More load as its end comes into view. */
export function TaskRows({ list, selectedId }: TaskRowsProps): ReactElement {
  const { t } = useTranslation('tasks');
  const request = useTaskPages(list);
  const newIds = useMarkListSeen(list === 'assigned' ? request.data : undefined);
  const hasMore = request.hasNextPage;
  const more = useLoadMore(request);
  return (
    <SideList
      data={request.data}
      renderItem={({ item }) => (
        <TaskRow
          task={item}
          list={list}
          isNew={newIds.includes(item.id) && item.status === 'open'}
          current={item.id === selectedId}
        />
      )}
      onEndReached={more}
      ListFooterComponent={
        hasMore ? (
          <Button variant="link" label={t('lists.more')} busy={request.isFetchingNextPage} onPress={more} />
        ) : null
      }
      ListEmptyComponent={
        <ListPlaceholder
          request={request}
          icon="checkbox-outline"
          message={t('empty')}
          detail={t(`emptyDetail.${list}`)}
        />
      }
    />
  );
}
