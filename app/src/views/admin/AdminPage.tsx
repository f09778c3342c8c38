import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { LoadingState } from '@/components/common/LoadingState';
import { Page } from '@/components/common/Page';
import { useMe } from '@/hooks/session/useMe';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { OfflineBar } from '../shell/OfflineBar';

interface AdminPageProps {
  title: string;
  /** Buttons in the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every Admin screen. What it holds is mounted only for an administrator. */
export function AdminPage({ title, actions, children }: AdminPageProps): ReactElement {
  const { t } = useTranslation('admin');
  const role = useMe()?.user.role;
  return (
    <Page>
      <Header title={title} onBack={useGoBack()} actions={role === 'admin' && actions} />
      <OfflineBar />
      {role === undefined && <LoadingState />}
      {role === 'member' && <EmptyState icon="lock-closed-outline" message={t('adminsOnly')} />}
      {role === 'admin' && children}
    </Page>
  );
}
