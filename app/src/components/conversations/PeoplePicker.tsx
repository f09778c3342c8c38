import { limits, type Person } from '@bpc/protocol';
import {
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useCallback,
  useDeferredValue,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { usePeopleSearch } from '@/hooks/conversations/usePeopleSearch';
import { makeStyles } from '@/theme';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { SearchField } from '../common/SearchField';
import { PersonRow } from './PersonRow';
import { PickedPeople } from './PickedPeople';

export interface PeoplePickerProps {
  people: Person[];
  pickedIds: string[];
  onChange: Dispatch<SetStateAction<string[]>>;
  /** Given once nobody more can be picked, to say why. */
  fullMessage?: string;
  /** Rows above the people, hidden during a search. */
  header?: ReactElement;
  /** Stands in for an empty list. */
  placeholder?: ReactElement;
  autoFocus?: boolean;
  /** The action under the list. */
  children: ReactNode;
}

/** A searchable list of people to tick. It fills its place, and draws only the rows in view. */
export function PeoplePicker(props: PeoplePickerProps): ReactElement {
  const { people, pickedIds, onChange, fullMessage, header, placeholder, autoFocus, children } = props;
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const matches = usePeopleSearch(people, query);
  const searching = query.trim() !== '';
  const matchesAreCurrent = useDeferredValue(query) === query;
  const picked = new Set(pickedIds);
  const toggle = useCallback(
    (id: string) => {
      onChange((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
      setQuery('');
    },
    [onChange],
  );
  const pickBestMatch = (): void => {
    const best = matches.find(({ id }) => !picked.has(id));
    if (searching && matchesAreCurrent && best && !fullMessage) toggle(best.id);
  };
  const emptyMessage = searching ? t('picker.noMatch', { query }) : t('picker.nobody');
  return (
    <View style={styles.picker}>
      <View style={styles.search}>
        <SearchField
          label={t('picker.search')}
          value={query}
          maxLength={limits.nameLength}
          autoFocus={autoFocus}
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={setQuery}
          onSubmitEditing={pickBestMatch}
        />
      </View>
      <FlatList
        data={matches}
        windowSize={5}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={searching ? null : header}
        ListEmptyComponent={placeholder ?? <EmptyState message={emptyMessage} />}
        renderItem={({ item }) => (
          <PersonRow
            person={item}
            checked={picked.has(item.id)}
            disabled={Boolean(fullMessage) && !picked.has(item.id)}
            onPress={toggle}
          />
        )}
      />
      <View style={styles.foot}>
        <PickedPeople ids={pickedIds} onRemove={toggle} />
        <Notice message={fullMessage} />
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, line }) => ({
  picker: { flex: 1 },
  search: { paddingHorizontal: space.lg, paddingVertical: space.md },
  foot: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: line.thin,
    borderColor: colors.border,
  },
}));
