import { toPhrase } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { elementIdOf } from '@/hooks/search/resultRows';
import type { FoundName } from '@/hooks/search/useFoundNames';
import { joinFacts } from '@/i18n/direction';
import { Text } from '../common/Text';
import { ConversationAvatar } from '../conversations/ConversationAvatar';
import { ListRow } from '../conversations/ListRow';
import { PersonAvatar } from '../people/PersonAvatar';
import { Highlighted } from './Highlighted';

interface NameResultProps {
  found: FoundName;
  typed: string;
  chosen: boolean;
  onPress: () => void;
}

/** A found person or room. In a name, even one letter marks the word that it starts. */
export function NameResult({ found, typed, chosen, onPress }: NameResultProps): ReactElement {
  const { t } = useTranslation('search');
  const { id, title } = found;
  const words = typed.split(/\s+/).flatMap((word) => toPhrase(word, false) ?? []);
  const facts =
    found.type === 'person'
      ? [found.person.email]
      : [
          found.room.archived && t('archived'),
          !found.joined && t('joinable'),
          t('members', { count: found.room.memberCount }),
        ];
  const detail = joinFacts(facts);
  const avatar =
    found.type === 'person' ? (
      <PersonAvatar userId={id} name={title} size="md" />
    ) : (
      <ConversationAvatar conversation={found.room} title={title} size="md" />
    );
  return (
    <ListRow
      id={elementIdOf(id)}
      aria-label={`${title}, ${detail}`}
      current={chosen}
      leading={avatar}
      onPress={onPress}
    >
      <Text numberOfLines={1}>
        <Highlighted text={title} phrases={words.map((word) => ({ ...word, prefix: true }))} />
      </Text>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {detail}
      </Text>
    </ListRow>
  );
}
