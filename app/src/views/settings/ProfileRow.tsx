import type { User } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { SettingRow } from '@/components/common/SettingRow';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { useGoTo } from '@/hooks/shell/useGoTo';

interface ProfileRowProps {
  user: User;
}

/** Who I am, which leads to my profile. */
export function ProfileRow({ user: { id, displayName, email } }: ProfileRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const goTo = useGoTo();
  return (
    <SettingRow
      leading={<PersonAvatar userId={id} name={displayName} size="xl" />}
      label={displayName}
      detail={email}
      trailing={<Icon name="create-outline" tone="secondary" label={t('profile.edit')} />}
      onPress={() => goTo('Profile')}
    />
  );
}
