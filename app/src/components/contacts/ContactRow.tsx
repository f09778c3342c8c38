import type { Contact } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useNumberText } from '@/hooks/contacts/useNumberText';
import { joinFacts } from '@/i18n/direction';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';
import { ListRow } from '../conversations/ListRow';

interface ContactRowProps {
  contact: Contact;
  onPress: () => void;
}

/** A contact in a list, with what tells them from a namesake. */
export function ContactRow({ contact, onPress }: ContactRowProps): ReactElement {
  const numberText = useNumberText();
  const { name, company, numbers, sourceName } = contact;
  const detail = joinFacts([company !== name && company, numbers[0] && numberText(numbers[0]), sourceName]);
  return (
    <ListRow aria-label={detail ? `${name}, ${detail}` : name} leading={<Avatar name={name} />} onPress={onPress}>
      <Text numberOfLines={1}>{name}</Text>
      {detail ? (
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {detail}
        </Text>
      ) : null}
    </ListRow>
  );
}
