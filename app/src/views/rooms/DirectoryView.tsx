import { limits } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { SearchField } from '@/components/common/SearchField';
import { DirectoryRow } from '@/components/rooms/DirectoryRow';
import { useReplaceWithConversation } from '@/hooks/conversations/useReplaceWithConversation';
import { useDirectory, useJoinRoom } from '@/hooks/rooms/useDirectory';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useLayout } from '@/hooks/shell/useLayout';
import { makeStyles } from '@/theme';
import { Unanswered } from '../shell/Unanswered';

/** The organisation's open rooms, to browse, search and join. */
export function DirectoryView(): ReactElement {
  const { t } = useTranslation('rooms', { keyPrefix: 'directory' });
  const styles = useStyles();
  const goTo = useGoTo();
  const { wide } = useLayout();
  const [query, setQuery] = useState('');
  const { rooms, request } = useDirectory(query);
  const join = useJoinRoom();
  useReplaceWithConversation(join.data);

  if (!rooms) return <Unanswered request={request} />;
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('search')}
          value={query}
          maxLength={limits.nameLength}
          autoFocus={wide}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        data={rooms}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="globe-outline"
            message={query.trim() ? t('noMatch', { query }) : t('empty')}
            detail={t('emptyDetail')}
            action={{ label: t('create'), onPress: () => goTo('NewRoom') }}
          />
        }
        renderItem={({ item }) => (
          <DirectoryRow
            room={item}
            joining={join.isPending && join.variables === item.id}
            // A refusal means that the list is out of date: the room was archived or made private.
            onJoin={() => join.mutate(item.id, { onError: () => void request.refetch() })}
            onOpen={() => goTo('Conversation', { conversationId: item.id })}
          />
        )}
      />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ search: { paddingHorizontal: space.lg, paddingVertical: space.md } }));
