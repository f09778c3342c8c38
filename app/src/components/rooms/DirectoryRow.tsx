import type { ConversationInfo } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConversation } from '@/hooks/messaging/useConversation';
import { keepingShare, makeStyles, wrappingRow } from '@/theme';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { ConversationAvatar } from '../conversations/ConversationAvatar';

interface DirectoryRowProps {
  room: ConversationInfo;
  joining: boolean;
  onJoin: () => void;
  onOpen: () => void;
}

/** An open room, to join, or to open if I am in it. */
export function DirectoryRow({ room, joining, onJoin, onOpen }: DirectoryRowProps): ReactElement {
  const { t } = useTranslation('rooms', { keyPrefix: 'directory' });
  const styles = useStyles();
  const joined = useConversation(room.id);
  const name = room.name ?? '';
  const members = t('members', { count: (joined ?? room).memberCount });
  return (
    <View style={styles.row}>
      <ConversationAvatar conversation={room} title={name} />
      <View style={styles.words}>
        <Text weight="medium" numberOfLines={2}>
          {name}
        </Text>
        {room.description ? (
          <Text variant="small" tone="secondary" numberOfLines={2}>
            {room.description}
          </Text>
        ) : null}
        <Text variant="caption" tone="faint">
          {joined ? t('joined', { members }) : members}
        </Text>
      </View>
      <Button
        compact
        variant={joined ? 'secondary' : 'inverse'}
        label={t(joined ? 'open' : 'join')}
        spokenLabel={t(joined ? 'openNamed' : 'joinNamed', { name })}
        busy={joining}
        onPress={joined ? onOpen : onJoin}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, line }) => ({
  row: {
    ...wrappingRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: line.thin,
    borderColor: colors.border,
  },
  words: keepingShare('60%'),
}));
