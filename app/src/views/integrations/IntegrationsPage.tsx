import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { LoadingState } from '@/components/common/LoadingState';
import { Page } from '@/components/common/Page';
import { useMe } from '@/hooks/session/useMe';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { OfflineBar } from '../shell/OfflineBar';

interface IntegrationsPageProps {
  title: string;
  children: ReactNode;
}

/** The frame of a screen about integrations. What it holds is mounted only where the plan has them. */
export function IntegrationsPage({ title, children }: IntegrationsPageProps): ReactElement {
  const { t } = useTranslation('plans');
  const inPlan = useMe()?.features.includes('integrations');
  return (
    <Page>
      <Header title={title} onBack={useGoBack()} />
      <OfflineBar />
      {inPlan === undefined && <LoadingState />}
      {inPlan === false && <EmptyState icon="extension-puzzle-outline" message={t('integrations.outsidePlan')} />}
      {inPlan && children}
    </Page>
  );
}
