import { type ReactElement, type RefObject, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, type TextInput, View } from 'react-native';
import { describeFailure } from '@/api/describeFailure';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';
import { Text } from '@/components/common/Text';
import { ListHeading } from '@/components/conversations/ListHeading';
import { ListRow } from '@/components/conversations/ListRow';
import { SideList } from '@/components/conversations/SideList';
import { MessageResult } from '@/components/search/MessageResult';
import { NameResult } from '@/components/search/NameResult';
import { useOpenMessage } from '@/hooks/chat/useOpenMessage';
import { useChatWith } from '@/hooks/conversations/useChatWith';
import { elementIdOf, type ResultRow, resultRows } from '@/hooks/search/resultRows';
import { useFoundMessages } from '@/hooks/search/useFoundMessages';
import { useFoundNames } from '@/hooks/search/useFoundNames';
import { useReadSearch } from '@/hooks/search/useReadSearch';
import { useResultKeys } from '@/hooks/search/useResultKeys';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { closeSearch, useSearchStore } from '@/stores/searchStore';
import { makeStyles } from '@/theme';

interface SearchResultsProps {
  field: RefObject<TextInput | null>;
}

/** What a search finds. Opening a person or a room ends the search; opening a message keeps it, to come back to. */
export function SearchResults({ field }: SearchResultsProps): ReactElement {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const goTo = useGoTo();
  const list = useRef<FlatList<ResultRow>>(null);
  const chosenId = useSearchStore((state) => state.chosenId);
  const [unfolded, setUnfolded] = useState<('people' | 'rooms')[]>([]);
  const search = useReadSearch();
  const found = useFoundMessages(search);
  const rows = resultRows(useFoundNames(search.name), found.messages, unfolded);
  const hint = search.hint ?? (found.local ? t('hints.offline') : undefined);

  const openMessage = useOpenMessage();
  const openConversation = (conversationId: string): void => {
    closeSearch();
    goTo('Conversation', { conversationId });
  };
  const chatWith = useChatWith(openConversation);
  const activate = (row: ResultRow): void => {
    if (row.type === 'message') openMessage(row.message);
    else if (row.type === 'more') setUnfolded([...unfolded, row.section]);
    else if (row.type !== 'heading') (row.conversationId ? openConversation : chatWith)(row.conversationId ?? row.id);
  };
  useResultKeys({ field, list, rows, pending: found.pending, activate });
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search.q]);

  const renderItem = ({ item }: { item: ResultRow }): ReactElement => {
    const chosen = item.id === chosenId;
    switch (item.type) {
      case 'heading':
        return <ListHeading title={t(`sections.${item.id}`)} />;
      case 'message':
        return <MessageResult message={item.message} phrases={found.phrases} chosen={chosen} onOpen={openMessage} />;
      case 'more':
        return (
          <ListRow id={elementIdOf(item.id)} leading={null} current={chosen} onPress={() => activate(item)}>
            <Text tone="accent">{t(`more.${item.section}`, { total: item.total })}</Text>
          </ListRow>
        );
      default:
        return <NameResult found={item} typed={search.name} chosen={chosen} onPress={() => activate(item)} />;
    }
  };
  const renderFoot = (): ReactElement | null => {
    if (found.error) return <ErrorState message={describeFailure(found.error)} onRetry={found.retry} />;
    if (found.pending || found.loadingMore) return <LoadingState />;
    if (rows.length > 0) return null;
    const state = search.q ? 'nothing' : 'start';
    return <EmptyState icon="search-outline" message={t(state)} detail={t(`${state}Detail`)} />;
  };

  return (
    <>
      <View role="status">
        {hint ? (
          <Text variant="caption" tone="secondary" style={styles.hint}>
            {hint}
          </Text>
        ) : null}
      </View>
      <SideList
        ref={list}
        data={rows}
        renderItem={renderItem}
        onEndReached={found.loadMore}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
        }
        ListFooterComponent={renderFoot()}
      />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  hint: { marginHorizontal: space.sm + space.md, marginVertical: space.xs },
}));
