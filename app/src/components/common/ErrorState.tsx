import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
}

/** Says why content could not be shown, and offers another try. */
export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-circle-outline" message={message} action={{ label: t('tryAgain'), onPress: onRetry }} />
  );
}
