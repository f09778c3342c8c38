import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { describeFailure } from '@/api/describeFailure';
import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';

interface UnansweredProps {
  request: Pick<UseQueryResult, 'error'> & { refetch: () => unknown };
}

/** Stands in for an answer that has not come: it is on its way, or has failed and can be asked for again. */
export function Unanswered({ request: { error, refetch } }: UnansweredProps): ReactElement {
  return error ? <ErrorState message={describeFailure(error)} onRetry={() => void refetch()} /> : <LoadingState />;
}
