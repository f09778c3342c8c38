import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { describeFailure } from '@/api/describeFailure';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';
import { SearchField } from '@/components/common/SearchField';
import { SettingRow } from '@/components/common/SettingRow';
import { useContactPages } from '@/hooks/contacts/useContactPages';
import { useLoadMore } from '@/hooks/shell/useLoadMore';
import { makeStyles } from '@/theme';

interface ContactOptionsProps {
  onPick: (id: string) => void;
}

/** The work contacts to pick one from, searched on the server. */
export function ContactOptions({ onPick }: ContactOptionsProps): ReactElement {
  const { t } = useTranslation(['hours', 'common']);
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const request = useContactPages(query, { source: 'work' });
  const { data, error, refetch } = request;
  const loadMore = useLoadMore(request);
  const waiting = error ? (
    <ErrorState message={describeFailure(error)} onRetry={() => void refetch()} />
  ) : (
    <LoadingState />
  );
  return (
    <View style={styles.pane}>
      <SearchField autoFocus value={query} onChangeText={setQuery} />
      <FlatList
        data={data?.contacts}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadMore}
        ListEmptyComponent={
          data ? <EmptyState message={t(query ? 'common:noMatches' : 'through.noContacts')} /> : waiting
        }
        renderItem={({ item }) => (
          <SettingRow label={item.name} detail={item.company ?? undefined} onPress={() => onPick(item.id)} />
        )}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pane: { flex: 1, gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.xs },
}));
