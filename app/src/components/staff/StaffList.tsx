import type { Person } from '@bpc/protocol';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useStaffSearch } from '@/hooks/staff/useStaffSearch';
import { makeStyles } from '@/theme';
import { EmptyState } from '../common/EmptyState';
import { SearchField } from '../common/SearchField';

interface StaffListProps {
  people: Person[];
  renderPerson: (person: Person) => ReactElement;
  /** Stays under the search field. */
  filters?: ReactNode;
  /** Scrolls with the list, and gives way to a search. */
  header?: ReactElement;
  empty?: ReactElement;
}

/** People to search by name, email or number. It fills its place, and draws only the rows in view. */
export function StaffList({ people, renderPerson, filters, header, empty }: StaffListProps): ReactElement {
  const { t } = useTranslation('staff');
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const matches = useStaffSearch(people, query);
  const searching = query.trim() !== '';
  return (
    <>
      <View style={[styles.column, styles.top]}>
        <SearchField label={t('search')} value={query} maxLength={254} onChangeText={setQuery} />
        {filters}
      </View>
      <FlatList
        data={matches}
        windowSize={5}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.rows]}
        ListHeaderComponent={searching ? null : header}
        ListEmptyComponent={searching ? <EmptyState message={t('noMatch', { query })} /> : empty}
        renderItem={({ item }) => renderPerson(item)}
      />
    </>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.lg },
  top: { gap: space.xs, paddingTop: space.md },
  rows: { flexGrow: 1, paddingBottom: space.huge },
}));
