import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '@/theme';
import { Notice } from '../common/Notice';
import { SearchField } from '../common/SearchField';

interface SearchedListProps {
  label: string;
  query: string;
  onQuery: (query: string) => void;
  failure?: string;
  children: ReactNode;
}

/** The inside of a tall sheet: a search field over the rows that it narrows. */
export function SearchedList({ label, query, onQuery, failure, children }: SearchedListProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.top}>
        <SearchField label={label} value={query} onChangeText={onQuery} />
        <Notice kind="error" message={failure} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.rows}>
        {children}
      </ScrollView>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  rows: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
