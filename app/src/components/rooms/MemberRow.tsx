import type { Person } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePersonLines } from '@/hooks/conversations/usePersonLines';
import { IconButton } from '../common/IconButton';
import { SettingRow } from '../common/SettingRow';
import { Text } from '../common/Text';
import { PersonAvatar } from '../people/PersonAvatar';

interface MemberRowProps {
  person: Person;
  owner: boolean;
  onPress: (person: Person) => void;
  onRemove?: (person: Person) => void;
}

/** One member of a conversation. The owner cannot be removed. */
export function MemberRow({ person, owner, onPress, onRemove }: MemberRowProps): ReactElement {
  const { t } = useTranslation(['conversations', 'common']);
  const { name, detail } = usePersonLines(person);
  const ownerMark = (
    <Text variant="small" tone="secondary">
      {t('members.owner')}
    </Text>
  );
  const removeButton = onRemove && (
    <IconButton
      icon="close"
      size="md"
      tone="secondary"
      label={t('common:remove', { name })}
      onPress={() => onRemove(person)}
    />
  );
  return (
    <SettingRow
      label={name}
      detail={detail}
      leading={<PersonAvatar userId={person.id} name={person.displayName} />}
      trailing={owner && ownerMark}
      beside={!owner && removeButton}
      onPress={() => onPress(person)}
    />
  );
}
