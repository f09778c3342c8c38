import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { Unanswered } from './Unanswered';

interface ListPlaceholderProps extends ComponentProps<typeof EmptyState> {
  request: Pick<UseQueryResult, 'data' | 'error'> & { refetch: () => unknown };
}

/** Stands in for a fetched list that has no rows: it is loading, has failed, or is empty. */
export function ListPlaceholder({ request, ...empty }: ListPlaceholderProps): ReactElement {
  return request.data ? <EmptyState {...empty} /> : <Unanswered request={request} />;
}
