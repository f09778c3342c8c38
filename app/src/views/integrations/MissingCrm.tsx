import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';
import { useGoTo } from '@/hooks/shell/useGoTo';

interface MissingCrmProps {
  loading: boolean;
  failure?: string;
  retry: () => void;
}

/** Stands where a CRM would be: while it loads, if that fails, or once it is gone. */
export function MissingCrm({ loading, failure, retry }: MissingCrmProps): ReactElement {
  const { t } = useTranslation('integrations', { keyPrefix: 'missing' });
  const goTo = useGoTo();
  if (loading) return <LoadingState />;
  if (failure) return <ErrorState message={failure} onRetry={retry} />;
  const action = { label: t('action'), onPress: () => goTo('Integrations') };
  return <EmptyState icon="extension-puzzle-outline" message={t('message')} action={action} />;
}
