import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type TextInput, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { EmptyState } from '@/components/common/EmptyState';
import { SearchField } from '@/components/common/SearchField';
import { Text } from '@/components/common/Text';
import { ConversationAvatar } from '@/components/conversations/ConversationAvatar';
import { ListRow } from '@/components/conversations/ListRow';
import { useKeyboardFocus } from '@/device/pointer';
import { type ForwardTarget, useForwardTargets } from '@/hooks/actions/useForward';
import { makeStyles } from '@/theme';

interface ForwardTargetsProps {
  onPick: (target: ForwardTarget) => void;
}

/** The rooms and people that a message can go to. Enter picks the best match. */
export function ForwardTargets({ onPick }: ForwardTargetsProps): ReactElement {
  const { t } = useTranslation(['actions', 'common']);
  const styles = useStyles();
  const search = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const { shown, best } = useForwardTargets(query);
  useKeyboardFocus(search);
  return (
    <>
      <View style={styles.search}>
        <SearchField
          ref={search}
          label={t('forwarding.search')}
          value={query}
          onChangeText={setQuery}
          blurOnSubmit={false}
          onSubmitEditing={() => best().forEach(onPick)}
        />
      </View>
      <FlatList
        data={shown}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState message={t('common:noMatches')} />}
        renderItem={({ item: { title, conversation }, item }) => (
          <ListRow
            leading={
              conversation ? (
                <ConversationAvatar conversation={conversation} title={title} />
              ) : (
                <Avatar userId={item.id} name={title} />
              )
            }
            onPress={() => onPick(item)}
          >
            <Text numberOfLines={1}>{title}</Text>
          </ListRow>
        )}
      />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ search: { paddingHorizontal: space.xl, paddingVertical: space.sm } }));
