import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { SearchField } from '@/components/common/SearchField';
import { UnderlinedTabs } from '@/components/common/UnderlinedTabs';
import { useCallCounts } from '@/hooks/callList/useCallCounts';
import type { CallView } from '@/hooks/callList/useCallPages';
import { useKeptContacts } from '@/hooks/contacts/useKeptContacts';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useCallStore } from '@/stores/callStore';
import { makeStyles } from '@/theme';
import { OfflineBar } from '@/views/shell/OfflineBar';
import { TabTitleBar } from '@/views/shell/TabTitleBar';
import { CallSearchResults } from './CallSearchResults';
import { HistoryView } from './HistoryView';

interface CallListViewProps {
  /** The call that is open beside the list, when wide. */
  selectedId?: string;
}

const views = ['all', 'missed', 'voicemail'] as const;

/** The Calls list: a search for someone to call, and the history. */
export function CallListView({ selectedId }: CallListViewProps): ReactElement {
  const { t } = useTranslation(['calls', 'shell']);
  const styles = useStyles();
  const goTo = useGoTo();
  const [query, setQuery] = useState('');
  const [view, setView] = useState<CallView>('all');
  // So that the search here works offline too.
  useKeptContacts();
  const counts = { all: 0, ...useCallCounts() };
  // Once a call is under way the search has done its job, and the history is what the call returns to.
  useEffect(
    () =>
      useCallStore.subscribe(({ call }, before) => {
        if (!before.call?.record && call?.record?.direction === 'outbound') setQuery('');
      }),
    [],
  );
  const searching = query.trim() !== '';
  const options = views.map((value) => ({
    value,
    label: t(`views.${value}`),
    mark: counts[value] > 0 ? t('views.waiting', { count: counts[value] }) : undefined,
  }));
  return (
    <View style={styles.pane}>
      <TabTitleBar
        title={t('shell:titles.Calls')}
        actions={
          <>
            <IconButton icon="people-outline" label={t('shell:titles.Contacts')} onPress={() => goTo('Contacts')} />
            <Button
              compact
              yields
              variant="inverse"
              icon="keypad"
              label={t('dialpad.open')}
              onPress={() => goTo('Dialpad')}
            />
          </>
        }
      />
      <View style={styles.search}>
        <SearchField label={t('search.field')} value={query} onChangeText={setQuery} />
      </View>
      {!searching && <UnderlinedTabs label={t('views.label')} options={options} value={view} onChange={setView} />}
      <OfflineBar />
      {searching ? <CallSearchResults query={query} /> : <HistoryView key={view} {...{ view, selectedId }} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pane: { flex: 1 },
  search: { paddingHorizontal: space.lg, paddingBottom: space.xs },
}));
