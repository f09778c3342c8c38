import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '@/components/common/LoadingState';
import { useMe } from '@/hooks/session/useMe';
import { PhotoControls } from '@/views/settings/PhotoControls';
import { ProfileForm } from '@/views/settings/ProfileForm';
import { SettingsPage } from '@/views/settings/SettingsPage';

/** How colleagues see me. */
export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const me = useMe();
  return (
    <SettingsPage title={t('titles.Profile')}>
      {me ? (
        <>
          <PhotoControls user={me.user} />
          <ProfileForm user={me.user} />
        </>
      ) : (
        <LoadingState />
      )}
    </SettingsPage>
  );
}
