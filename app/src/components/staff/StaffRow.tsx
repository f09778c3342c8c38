import type { Person } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../common/Avatar';
import { SettingRow } from '../common/SettingRow';
import { Text } from '../common/Text';

interface StaffRowProps {
  person: Person;
  /** In place of their email. */
  detail?: string;
  onPress: () => void;
}

/** A person, marked if they are an administrator or cannot be reached yet. */
export function StaffRow({ person, detail = person.email, onPress }: StaffRowProps): ReactElement {
  const { t } = useTranslation('staff');
  const { id, displayName, role, account, invitationFailed } = person;
  const mark = account === 'invited' || account === 'deactivated' ? account : role === 'admin' && role;
  return (
    <SettingRow
      brief
      leading={<Avatar userId={id} name={displayName} />}
      label={displayName}
      detail={detail}
      trailing={
        mark && (
          <Text variant="caption" tone={invitationFailed ? 'danger' : 'secondary'}>
            {t(`marks.${invitationFailed ? 'mailFailed' : mark}`)}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}
