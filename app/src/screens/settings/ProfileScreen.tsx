import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScroll } from '@/components/common/FormScroll';
import { Header } from '@/components/common/Header';
import { LoadingState } from '@/components/common/LoadingState';
import { Page } from '@/components/common/Page';
import { useMe } from '@/hooks/session/useMe';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { CallerNumberSection } from '@/views/settings/CallerNumberSection';
import { PhotoControls } from '@/views/settings/PhotoControls';
import { ProfileForm } from '@/views/settings/ProfileForm';
import { OfflineBar } from '@/views/shell/OfflineBar';

/** How colleagues and callers see me. */
export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const me = useMe();
  return (
    <Page>
      <Header title={t('titles.Profile')} onBack={useGoBack()} />
      <OfflineBar />
      {me ? (
        <FormScroll>
          <PhotoControls user={me.user} />
          <ProfileForm user={me.user} />
          <CallerNumberSection me={me} />
        </FormScroll>
      ) : (
        <LoadingState />
      )}
    </Page>
  );
}
