import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { Unanswered } from '../shell/Unanswered';

interface MissingCrmProps {
  request: UseQueryResult;
}

/** Stands where a CRM would be: while it loads, if that fails, or once it is gone. */
export function MissingCrm({ request }: MissingCrmProps): ReactElement {
  const { t } = useTranslation('integrations', { keyPrefix: 'missing' });
  const goTo = useGoTo();
  if (request.isFetching || request.error) return <Unanswered request={request} />;
  const action = { label: t('action'), onPress: () => goTo('Integrations') };
  return <EmptyState icon="extension-puzzle-outline" message={t('message')} action={action} />;
}
