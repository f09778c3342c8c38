import { type Conversation, findMentions } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { keepsFocus } from '@/device/typing';
import { useMemberIds } from '@/hooks/composer/useMemberIds';
import { useAbsenceWords } from '@/hooks/hours/useAbsenceWords';
import { useOffDuty } from '@/hooks/hours/useOffDuty';
import { useColleagues } from '@/hooks/session/usePeople';
import { useMyId } from '@/hooks/session/useWorkspace';
import type { Place } from '@/sync/drafts';
import { makeStyles } from '@/theme';
import { OffDutyChoices } from './OffDutyChoices';

const mostListed = 3;

interface OffDutyNoteProps {
  conversation: Conversation;
  place: Place;
  body: string;
  /** There is text or a file to send. */
  isWriting: boolean;
  onSendAt: (sendAt: string) => void;
}

/** Above the composer: who among those I write to, or mention, is off, until when, and who covers. */
export function OffDutyNote({ conversation, body, isWriting, ...choices }: OffDutyNoteProps): ReactElement | null {
  const { t } = useTranslation('hours', { keyPrefix: 'colleague' });
  const styles = useStyles();
  const myId = useMyId();
  const colleagues = useColleagues();
  const addressed = conversation.kind === 'room' ? findMentions(body).userIds : conversation.memberIds;
  const off = useOffDuty(addressed.filter((id) => id !== myId && colleagues.has(id)));
  const memberIds = useMemberIds(conversation, off.length > 0);
  const absent = off.filter(({ userId }) => memberIds?.has(userId) !== false);
  const words = absent.map(useAbsenceWords());
  const [only] = words.length === 1 ? words : [];
  if (absent.length === 0) return null;
  const lines = [
    ...words.slice(0, mostListed).map(({ state, cover = '' }) => t('line', { state, cover })),
    ...(words.length > mostListed ? [t('more', { count: words.length - mostListed })] : []),
  ];
  return (
    <View role="region" aria-label={t('region')} style={styles.card} {...keepsFocus}>
      <View style={styles.heading}>
        <Icon name="moon-outline" size="sm" />
        <Text aria-live="polite" variant="label" style={styles.title}>
          {only?.state ?? t('several', { count: absent.length })}
        </Text>
      </View>
      {!only && isWriting && (
        <Text variant="small" tone="secondary">
          {lines.join('\n')}
        </Text>
      )}
      {isWriting && <OffDutyChoices {...choices} absent={absent} cover={only?.cover} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, line }) => ({
  card: {
    gap: space.xxs,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: line.thin,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
}));
