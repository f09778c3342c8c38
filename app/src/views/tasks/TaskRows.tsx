import type { TaskList } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskRow } from '@/components/tasks/TaskRow';
import { useMarkListSeen } from '@/hooks/tasks/useMarkSeen';
import { useTaskPages } from '@/hooks/tasks/useTaskPages';
import { PagedList } from '../shell/PagedList';

interface TaskRowsProps {
  list: TaskList;
  selectedId?: string;
}

/** One list's tasks. More load as its end comes into view. */
export function TaskRows({ list, selectedId }: TaskRowsProps): ReactElement {
  const { t } = useTranslation('tasks');
  const request = useTaskPages(list);
  const newIds = useMarkListSeen(list === 'assigned' ? request.data : undefined);

  return (
    <PagedList
      request={request}
      renderItem={({ item }) => (
        <TaskRow
          task={item}
          list={list}
          isNew={newIds.includes(item.id) && item.status === 'open'}
          current={item.id === selectedId}
        />
      )}
      moreLabel={t('lists.more')}
      empty={{ icon: 'checkbox-outline', message: t('empty'), detail: t(`emptyDetail.${list}`) }}
    />
  );
}
