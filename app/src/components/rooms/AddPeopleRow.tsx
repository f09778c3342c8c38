import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../common/Avatar';
import { SettingRow } from '../common/SettingRow';

interface AddPeopleRowProps {
  onPress: () => void;
}

/** The first row of a room's members, which opens the picker. */
export function AddPeopleRow({ onPress }: AddPeopleRowProps): ReactElement {
  const { t } = useTranslation('conversations');
  const label = t('picker.title');
  return (
    <SettingRow
      label={label}
      detail={t('members.addDetail')}
      leading={<Avatar name={label} icon="person-add-outline" />}
      chevron
      onPress={onPress}
    />
  );
}
