import type { Contact, ContactQuery } from '@bpc/protocol';
import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EmptyState } from '@/components/common/EmptyState';
import { SearchField } from '@/components/common/SearchField';
import { Text } from '@/components/common/Text';
import { ContactRow } from '@/components/contacts/ContactRow';
import { useFoundContacts } from '@/hooks/contacts/useFoundContacts';
import { keptContactCount } from '@/hooks/contacts/useKeptContacts';
import { makeStyles } from '@/theme';
import { PagedList } from '../shell/PagedList';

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
  const { request, caveat } = useFoundContacts(query, { source });
  const empty = query.trim()
    ? ({ icon: 'search-outline', message: t('none'), detail: t('noneDetail') } as const)
    : ({ icon: 'people-outline', message: t('empty'), detail: t('emptyDetail'), action: emptyAction } as const);

  return (
    <View style={styles.column}>
      <View style={styles.top}>
        {children}
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
        {caveat && (
          <Text role="status" variant="small" tone="secondary">
            {t(caveat, { most: keptContactCount })}
          </Text>
        )}
      </View>
      <PagedList
        request={request}
        empty={empty}
        moreLabel={t('more')}
        renderItem={({ item }) => <ContactRow contact={item} onPress={() => onPick(item)} />}
      />
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
}));
