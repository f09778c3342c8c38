import type { Person } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePersonLines } from '@/hooks/conversations/usePersonLines';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { SettingRow } from '../common/SettingRow';
import { Text } from '../common/Text';

interface MemberRowProps {
  person: Person;
  owner: boolean;
  onRemove?: (person: Person) => void;
}

/** One member of a conversation. The owner cannot be removed. */
export function MemberRow({ person, owner, onRemove }: MemberRowProps): ReactElement {
  const { t } = useTranslation(['conversations', 'common']);
  const { name, detail } = usePersonLines(person);
  const trailing = owner ? (
    <Text variant="small" tone="secondary">
      {t('members.owner')}
    </Text>
  ) : (
    onRemove && (
      <IconButton
        icon="close"
        size="md"
        tone="secondary"
        label={t('common:remove', { name })}
        onPress={() => onRemove(person)}
      />
    )
  );
  return <SettingRow label={name} detail={detail} leading={<Avatar name={person.displayName} />} trailing={trailing} />;
}
