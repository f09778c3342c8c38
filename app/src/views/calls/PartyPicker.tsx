import type { CallRecord } from '@bpc/protocol';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { SearchField } from '@/components/common/SearchField';
import { Text } from '@/components/common/Text';
import { PersonRow } from '@/components/conversations/PersonRow';
import type { Joining } from '@/hooks/calls/useCallActions';
import { usePeopleSearch } from '@/hooks/conversations/usePeopleSearch';
import { usePeople } from '@/hooks/session/usePeople';
import { makeStyles } from '@/theme';

interface PartyPickerProps {
  how: Joining;
  record: CallRecord;
  onPick: (to: string) => void;
}

const shownPeople = 30;

/** Finds a colleague, or takes a number, to transfer a call to or to add to it. */
export function PartyPicker({ how, record: { userId, participants }, onPick }: PartyPickerProps): ReactElement {
  const { t } = useTranslation('liveCall');
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const people = usePeople();
  const others = useMemo(() => {
    const present = [userId, ...participants.map(({ remoteUserId }) => remoteUserId)];
    return [...people.values()].filter(({ id, account }) => account === 'active' && !present.includes(id));
  }, [people, userId, participants]);
  const found = usePeopleSearch(others, query).slice(0, shownPeople);
  const number = /^[^\p{L}]*\d/u.test(query) && query.trim();
  return (
    <>
      <SearchField
        label={t('pick.field')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => number && onPick(number)}
      />
      {number && <Button label={t(`pick.${how}`, { number })} icon="call-outline" onPress={() => onPick(number)} />}
      {!number && found.length === 0 && (
        <Text tone="secondary" centered>
          {t('pick.none')}
        </Text>
      )}
      <View style={styles.rows}>
        {found.map((person) => (
          <PersonRow key={person.id} person={person} onPress={onPick} />
        ))}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ rows: { marginHorizontal: -space.lg } }));
