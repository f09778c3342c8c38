import type { Message } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { useMyId } from '@/hooks/session/useWorkspace';
import { makeStyles } from '@/theme';
import { momentName } from '@/utils/timeChoices';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface MessageMarksProps {
  pin: Message['pin'];
  saved: boolean;
  remindAt: string | null;
}

/** Says that a message is pinned, or that I have saved it. */
export function MessageMarks({ pin, saved, remindAt }: MessageMarksProps): ReactElement {
  const { t } = useTranslation(['actions', 'chat']);
  const styles = useStyles();
  const myId = useMyId();
  const nameOf = usePersonName();
  const pinner = pin && (pin.userId === myId ? t('chat:youAsObject') : nameOf(pin.userId));
  const marks = [
    ...(pinner ? [{ icon: 'pin', text: t('marks.pinned', { name: pinner }) } as const] : []),
    ...(remindAt ? [{ icon: 'alarm', text: t('marks.reminder', { when: momentName(remindAt) }) } as const] : []),
    ...(saved && !remindAt ? [{ icon: 'bookmark', text: t('marks.saved') } as const] : []),
  ];
  return (
    <>
      {marks.map(({ icon, text }) => (
        <View key={icon} style={styles.mark}>
          <Icon name={icon} size="xs" tone="accent" />
          <Text variant="caption" tone="faint" numberOfLines={1} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  mark: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1 },
}));
