import type { ReactElement } from 'react';
import { describeFailure } from '@/api/describeFailure';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';
import { usePeopleRequest } from '@/hooks/session/usePeople';

interface PeoplePlaceholderProps {
  /** For when the people have loaded, and there is still nobody to show. */
  message: string;
}

/** Stands where people would be. */
export function PeoplePlaceholder({ message }: PeoplePlaceholderProps): ReactElement {
  const { data, error, refetch } = usePeopleRequest();
  if (data) return <EmptyState message={message} />;
  return error ? <ErrorState message={describeFailure(error)} onRetry={() => void refetch()} /> : <LoadingState />;
}
