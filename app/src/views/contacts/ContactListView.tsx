import type { Contact, ContactQuery } from '@bpc/protocol';
import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import type { EmptyState } from '@/components/common/EmptyState';
import { SearchField } from '@/components/common/SearchField';
import { Text } from '@/components/common/Text';
import { ContactRow } from '@/components/contacts/ContactRow';
import { SideList } from '@/components/conversations/SideList';
import { useContactPages } from '@/hooks/contacts/useContactPages';
import { useLoadMore } from '@/hooks/shell/useLoadMore';
import { makeStyles } from '@/theme';
import { ListPlaceholder } from '../conversations/ListPlaceholder';

interface ContactListViewProps {
  onPick: (contact: Contact) => void;
  source?: ContactQuery['source'];
  /** Offered while there are no contacts at all. */
  emptyAction?: ComponentProps<typeof EmptyState>['action'];
  /** Stands above the search field. */
  children?: ReactNode;
}

/** The organisation's contacts by name, under a search. More load as the end comes into view. */
export function ContactListView({ onPick, source, emptyAction, children }: ContactListViewProps): ReactElement {
  const { t } = useTranslation('contacts', { keyPrefix: 'list' });
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const request = useContactPages(query, { source });
  const { data, hasNextPage, isFetchingNextPage, isFetchNextPageError } = request;
  const loadMore = useLoadMore(request);
  const empty = query.trim()
    ? ({ icon: 'search-outline', message: t('none'), detail: t('noneDetail') } as const)
    : ({ icon: 'people-outline', message: t('empty'), detail: t('emptyDetail'), action: emptyAction } as const);
  const moreLabel = t(isFetchNextPageError ? 'moreFailed' : 'more');
  return (
    <View style={styles.column}>
      <View style={styles.top}>
        {children}
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
        {data?.partial && (
          <Text variant="small" tone="secondary">
            {t('partial')}
          </Text>
        )}
      </View>
      <SideList
        data={data?.contacts}
        renderItem={({ item }) => <ContactRow contact={item} onPress={() => onPick(item)} />}
        onEndReached={loadMore}
        ListFooterComponent={
          hasNextPage ? <Button variant="link" label={moreLabel} busy={isFetchingNextPage} onPress={loadMore} /> : null
        }
        ListEmptyComponent={<ListPlaceholder request={request} {...empty} />}
      />
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
}));
