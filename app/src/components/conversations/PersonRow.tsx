import type { Person } from '@bpc/protocol';
import { memo, type ReactElement } from 'react';
import { usePersonLines } from '@/hooks/conversations/usePersonLines';
import { usePresenceLine } from '@/hooks/presence/usePresenceLine';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { PersonAvatar } from '../people/PersonAvatar';
import { ListRow } from './ListRow';

interface PersonRowProps {
  person: Person;
  /** Makes the row a checkbox. */
  checked?: boolean;
  disabled?: boolean;
  onPress: (personId: string) => void;
}

/** A colleague to open a chat with, or to tick. */
export const PersonRow = memo(function PersonRow(props: PersonRowProps): ReactElement {
  const { person, checked, disabled, onPress } = props;
  const { name, detail } = usePersonLines(person);
  const presence = usePresenceLine(person.id);
  const tickable = checked !== undefined;
  const tick = (
    <Icon name={checked ? 'checkmark-circle' : 'ellipse-outline'} size="lg" tone={checked ? 'accent' : 'faint'} />
  );
  return (
    <ListRow
      role={tickable ? 'checkbox' : 'button'}
      aria-label={[name, detail, presence].filter(Boolean).join(', ')}
      aria-checked={checked}
      disabled={disabled}
      leading={<PersonAvatar userId={person.id} name={person.displayName} />}
      trailing={tickable && tick}
      onPress={() => onPress(person.id)}
    >
      <Text numberOfLines={1}>{name}</Text>
      <Text variant="small" tone="secondary" numberOfLines={1}>
        {detail}
      </Text>
    </ListRow>
  );
});
