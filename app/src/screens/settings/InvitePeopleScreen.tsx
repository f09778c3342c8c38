import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Page } from '@/components/common/Page';
import { useMe } from '@/hooks/session/useMe';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { InvitePeopleView } from '@/views/settings/InvitePeopleView';
import { OfflineBar } from '@/views/shell/OfflineBar';

/** Where an administrator makes invitation links. */
export function InvitePeopleScreen(): ReactElement {
  const { t } = useTranslation(['account', 'shell']);
  const role = useMe()?.user.role;
  return (
    <Page>
      <Header title={t('shell:titles.InvitePeople')} onBack={useGoBack()} />
      <OfflineBar />
      {role === 'member' ? <EmptyState message={t('invite.adminsOnly')} /> : <InvitePeopleView />}
    </Page>
  );
}
