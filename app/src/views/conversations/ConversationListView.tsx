import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ArchiveHeading } from '@/components/conversations/ArchiveHeading';
import { SideList } from '@/components/conversations/SideList';
import { type ListItem, useListItems } from '@/hooks/conversations/useListItems';
import { useToday } from '@/hooks/conversations/useToday';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useListKeys } from '@/hooks/shortcuts/useListKeys';
import { useListTab } from '@/stores/listTabStore';
import { makeStyles } from '@/theme';
import { ActivityView } from '@/views/activity/ActivityView';
import { TimeZoneBanner } from '@/views/hours/TimeZoneBanner';
import { PermissionBanner } from '@/views/notifications/PermissionBanner';
import { ResetBanners } from '@/views/security/ResetBanners';
import { SavedView } from '@/views/saved/SavedView';
import { ListSearch } from '@/views/search/ListSearch';
import { OfflineBar } from '@/views/shell/OfflineBar';
import { TabTitleBar } from '@/views/shell/TabTitleBar';
import { ConversationItem } from './ConversationItem';
import { EmptyList } from './EmptyList';
import { ListShortcuts } from './ListShortcuts';
import { ListTabs } from './ListTabs';
import { MarkAllRead } from './MarkAllRead';
import { RowMenu } from './RowMenu';

interface ConversationListViewProps {
  /** The conversation that is open beside the list, when wide. */
  selectedId?: string;
}

/** The Messages list with its search and its tabs. */
export function ConversationListView({ selectedId }: ConversationListViewProps): ReactElement {
  const { t } = useTranslation(['conversations', 'shell']);
  const styles = useStyles();
  const goTo = useGoTo();
  const today = useToday();
  const list = useRef<FlatList<ListItem>>(null);
  const [archiveOpen, setArchiveOpen] = useState(false);
  const [menuId, setMenuId] = useState('');
  const inMenu = useConversation(menuId);
  const shown = useListTab();
  const items = useListItems({ archiveOpen, unreadOnly: shown === 'unread', selectedId });

  const open = useCallback(
    (conversationId: string, thread?: string) => {
      goTo('Conversation', thread ? { conversationId, thread } : { conversationId });
    },
    [goTo],
  );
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
    }
  };

  return (
    <View style={styles.pane}>
      <TabTitleBar
        title={t('shell:titles.Messages')}
        actions={
          <Button
            compact
            yields
            variant="inverse"
            icon="add"
            label={t('list.new')}
            onPress={() => goTo('NewConversation')}
          />
        }
      />
      <ListSearch>
        <ListTabs />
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
            ListHeaderComponent={{ all: ListShortcuts, unread: MarkAllRead }[shown]}
            ListEmptyComponent={<EmptyList loaded={items !== undefined} unreadOnly={shown === 'unread'} />}
          />
        )}
      </ListSearch>
      <ResetBanners />
      <TimeZoneBanner />
      <PermissionBanner />
      {inMenu && <RowMenu conversation={inMenu} onClose={() => setMenuId('')} />}
    </View>
  );
}

const useStyles = makeStyles(() => ({ pane: { flex: 1 } }));
