import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { describeFailure } from '@/api/describeFailure';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';

interface ListPlaceholderProps extends ComponentProps<typeof EmptyState> {
  request: Pick<UseQueryResult, 'data' | 'error'> & { refetch: () => unknown };
}

/** Stands in for a fetched list that has no rows: it is loading, has failed, or is empty. */
export function ListPlaceholder({ request: { data, error, refetch }, ...empty }: ListPlaceholderProps): ReactElement {
  if (data) return <EmptyState {...empty} />;
  return error ? <ErrorState message={describeFailure(error)} onRetry={() => void refetch()} /> : <LoadingState />;
}
