import { limits } from '@bpc/protocol';
import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { notifyFailure } from '@/api/describeFailure';
import { Button } from '@/components/common/Button';
import { SearchField } from '@/components/common/SearchField';
import { ArchiveHeading } from '@/components/conversations/ArchiveHeading';
import { ListHeading } from '@/components/conversations/ListHeading';
import { PersonRow } from '@/components/conversations/PersonRow';
import { useCreateConversation } from '@/hooks/conversations/useCreateConversation';
import { type ListItem, useListItems } from '@/hooks/conversations/useListItems';
import { useToday } from '@/hooks/conversations/useToday';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { makeStyles } from '@/theme';
import { OfflineBar } from '@/views/shell/OfflineBar';
import { TabTitleBar } from '@/views/shell/TabTitleBar';
import { ConversationItem } from './ConversationItem';
import { EmptyList } from './EmptyList';

interface ConversationListViewProps {
  /** The conversation that is open beside the list, when wide. */
  selectedId?: string;
}

/** My chats and rooms by last activity. A search also finds people that I have no chat with. */
export function ConversationListView({ selectedId }: ConversationListViewProps): ReactElement {
  const { t } = useTranslation(['conversations', 'shell']);
  const styles = useStyles();
  const goTo = useGoTo();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [archiveOpen, setArchiveOpen] = useState(false);
  const items = useListItems(query, archiveOpen);
  const matchesAreCurrent = useDeferredValue(query) === query;
  const { mutate: create } = useCreateConversation();

  const open = useCallback(
    (conversationId: string) => {
      setQuery('');
      goTo('Conversation', { conversationId });
    },
    [goTo],
  );
  const chatWith = useCallback(
    (personId: string) =>
      create({ kind: 'direct', memberIds: [personId] }, { onSuccess: open, onError: notifyFailure }),
    [create, open],
  );
  const openBestMatch = (): void => {
    const best = query.trim() ? items?.find(({ type }) => type === 'conversation' || type === 'person') : undefined;
    if (best && matchesAreCurrent) (best.type === 'person' ? chatWith : open)(best.id);
  };

  const renderItem = ({ item }: { item: ListItem }): ReactElement => {
    switch (item.type) {
      case 'conversation':
        return <ConversationItem id={item.id} current={item.id === selectedId} today={today} onOpen={open} />;
      case 'archiveHeading':
        return <ArchiveHeading {...item} open={archiveOpen} onPress={() => setArchiveOpen(!archiveOpen)} />;
      case 'heading':
        return <ListHeading title={t(`list.${item.id}`)} />;
      case 'person':
        return <PersonRow person={item.person} onPress={chatWith} />;
    }
  };

  return (
    <View style={styles.pane}>
      <TabTitleBar
        title={t('shell:titles.Messages')}
        actions={
          <Button compact variant="inverse" icon="add" label={t('list.new')} onPress={() => goTo('NewConversation')} />
        }
      />
      <View style={styles.search}>
        <SearchField
          value={query}
          maxLength={limits.nameLength}
          onChangeText={setQuery}
          onSubmitEditing={openBestMatch}
        />
      </View>
      <OfflineBar />
      <FlatList
        data={items}
        renderItem={renderItem}
        windowSize={7}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        ListEmptyComponent={<EmptyList loaded={items !== undefined} query={query.trim()} />}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pane: { flex: 1 },
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  rows: { flexGrow: 1, paddingVertical: space.xs },
}));
