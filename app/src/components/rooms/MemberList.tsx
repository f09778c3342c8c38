import { limits, type Person } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePeopleSearch } from '@/hooks/conversations/usePeopleSearch';
import { showProfile } from '@/stores/profileStore';
import { makeStyles } from '@/theme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { SearchField } from '../common/SearchField';
import { MemberRow } from './MemberRow';

const pageSize = 12;
const openProfile = ({ id }: Person): void => showProfile(id);

interface MemberListProps {
  members: Person[];
  ownerId?: string | null;
  /** Opens the person's profile card unless given. */
  onPress?: (person: Person) => void;
  onRemove?: (person: Person) => void;
}

/** Members a page at a time, so that what follows them stays in reach. A long list gets a search. */
export function MemberList({ members, ownerId, onPress = openProfile, onRemove }: MemberListProps): ReactElement {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [shown, setShown] = useState(pageSize);
  const matches = usePeopleSearch(members, query);
  return (
    <>
      {(members.length > pageSize || query !== '') && (
        <View style={styles.search}>
          <SearchField
            label={t('members.search')}
            value={query}
            maxLength={limits.nameLength}
            onChangeText={setQuery}
          />
        </View>
      )}
      {matches.slice(0, shown).map((person) => (
        <MemberRow
          key={person.id}
          person={person}
          owner={person.id === ownerId}
          onPress={onPress}
          onRemove={onRemove}
        />
      ))}
      {matches.length === 0 && query !== '' && <EmptyState message={t('picker.noMatch', { query })} />}
      {matches.length > shown && (
        <Button variant="link" label={t('members.more')} onPress={() => setShown(shown + limits.pageSize)} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ search: { marginVertical: space.md } }));
