import type { Message, Person } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useShortName } from '@/hooks/people/useShortName';
import { useSeenBy } from '@/hooks/presence/useSeenBy';
import { usePeople } from '@/hooks/session/usePeople';
import { showProfile } from '@/stores/profileStore';
import { makeStyles } from '@/theme';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { MemberList } from '../rooms/MemberList';

interface SeenLineProps {
  message: Pick<Message, 'id' | 'conversationId'>;
}

/** "Seen" in a chat with one person. Elsewhere it names the readers, and opens the list of them. */
export function SeenLine({ message }: SeenLineProps): ReactElement | null {
  const { t } = useTranslation('people', { keyPrefix: 'seen' });
  const styles = useStyles();
  const [listing, setListing] = useState(false);
  const conversation = useConversation(message.conversationId);
  const people = usePeople();
  const readerIds = useSeenBy(message);
  const [first, second = ''] = readerIds.slice(0, 2).map(useShortName());
  if (!first) return null;
  const direct = conversation?.kind === 'direct' && conversation.memberCount === 2;
  const few = second ? 'two' : 'one';
  const words = (
    <Text variant="caption" tone="faint" numberOfLines={1}>
      {direct
        ? t('direct')
        : t(readerIds.length > 2 ? 'several' : few, { first, second, others: readerIds.length - 1 })}
    </Text>
  );
  if (direct) return words;
  const openProfile = ({ id }: Person): void => {
    setListing(false);
    showProfile(id);
  };
  return (
    <>
      <Touchable feedback="fade" onPress={() => setListing(true)} style={styles.target}>
        {words}
      </Touchable>
      {listing && (
        <Sheet visible title={t('title')} onClose={() => setListing(false)}>
          <View>
            <MemberList members={readerIds.flatMap((id) => people.get(id) ?? [])} onPress={openProfile} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = makeStyles(({ size, radius, typography }) => ({
  // A full touch target that takes only the height of its text.
  target: {
    minHeight: size.touch,
    marginVertical: (typography.caption.lineHeight - size.touch) / 2,
    flexShrink: 1,
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
}));
