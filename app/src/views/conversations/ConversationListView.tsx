import { limits } from '@bpc/protocol';
import { type ReactElement, useCallback, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { SearchField } from '@/components/common/SearchField';
import { ArchiveHeading } from '@/components/conversations/ArchiveHeading';
import { ListHeading } from '@/components/conversations/ListHeading';
import { PersonRow } from '@/components/conversations/PersonRow';
import { SideList } from '@/components/conversations/SideList';
import { useChatWith } from '@/hooks/conversations/useChatWith';
import { type ListItem, useListItems } from '@/hooks/conversations/useListItems';
import { useToday } from '@/hooks/conversations/useToday';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useListKeys } from '@/hooks/shortcuts/useListKeys';
import { useListTab } from '@/stores/listTabStore';
import { makeStyles } from '@/theme';
import { ActivityView } from '@/views/activity/ActivityView';
import { SavedView } from '@/views/saved/SavedView';
import { OfflineBar } from '@/views/shell/OfflineBar';
import { TabTitleBar } from '@/views/shell/TabTitleBar';
import { ConversationItem } from './ConversationItem';
import { EmptyList } from './EmptyList';
import { ListTabs } from './ListTabs';
import { MarkAllRead } from './MarkAllRead';
import { RowMenu } from './RowMenu';
import { ScheduledLink } from './ScheduledLink';

interface ConversationListViewProps {
  /** The conversation that is open beside the list, when wide. */
  selectedId?: string;
}

/** The Messages list with its tabs. A search covers every conversation, and people that I have no chat with. */
export function ConversationListView({ selectedId }: ConversationListViewProps): ReactElement {
  const { t } = useTranslation(['conversations', 'shell']);
  const styles = useStyles();
  const goTo = useGoTo();
  const today = useToday();
  const list = useRef<FlatList<ListItem>>(null);
  const [query, setQuery] = useState('');
  const [archiveOpen, setArchiveOpen] = useState(false);
  const [menuId, setMenuId] = useState('');
  const inMenu = useConversation(menuId);
  const tab = useListTab();
  const shown = query.trim() ? 'search' : tab;
  const items = useListItems({ query, archiveOpen, unreadOnly: shown === 'unread', selectedId });
  const matchesAreCurrent = useDeferredValue(query) === query;

  const open = useCallback(
    (conversationId: string, thread?: string) => {
      setQuery('');
      goTo('Conversation', thread ? { conversationId, thread } : { conversationId });
    },
    [goTo],
  );
  const chatWith = useChatWith(open);
  const openBestMatch = (): void => {
    const best = query.trim() ? items?.find(({ type }) => type === 'conversation' || type === 'person') : undefined;
    if (best && matchesAreCurrent) (best.type === 'person' ? chatWith : open)(best.id);
  };
  useListKeys(items ?? [], (item) => {
    goTo('Conversation', { conversationId: item.id });
    list.current?.scrollToItem({ item, viewPosition: 0.5, animated: false });
  });

  const renderItem = ({ item }: { item: ListItem }): ReactElement => {
    switch (item.type) {
      case 'conversation':
        return (
          <ConversationItem
            id={item.id}
            current={item.id === selectedId}
            today={today}
            onOpen={open}
            onMenu={setMenuId}
          />
        );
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
      {shown !== 'search' && <ListTabs />}
      <OfflineBar />
      {shown === 'activity' && <ActivityView />}
      {shown === 'saved' && <SavedView />}
      {shown !== 'activity' && shown !== 'saved' && (
        <SideList
          key={shown}
          ref={list}
          data={items}
          renderItem={renderItem}
          onScrollToIndexFailed={({ index, averageItemLength }) =>
            list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
          }
          ListHeaderComponent={{ all: ScheduledLink, unread: MarkAllRead, search: null }[shown]}
          ListEmptyComponent={
            <EmptyList loaded={items !== undefined} query={query.trim()} unreadOnly={shown === 'unread'} />
          }
        />
      )}
      {inMenu && <RowMenu conversation={inMenu} onClose={() => setMenuId('')} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pane: { flex: 1 },
  search: { paddingHorizontal: space.lg, paddingBottom: space.xs },
}));
