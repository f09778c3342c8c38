import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CallTag } from '@/components/calls/CallTag';
import { Badge } from '@/components/common/Badge';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { copyText } from '@/device/clipboard';
import type { RoomEngine } from '@/sync/meetings/roomEngine';
import { makeStyles } from '@/theme';

export type Panel = 'people' | 'chat';

interface RoomTopProps {
  engine: RoomEngine;
  title?: string;
  joinUrl?: string;
  panel?: Panel;
  onPanel: (panel: Panel | undefined) => void;
  onMinimise?: () => void;
}

/** A meeting's title, whether it is being recorded, and the ways to its link, people and chat. */
export function RoomTop({ engine, title, joinUrl, panel, onPanel, onMinimise }: RoomTopProps): ReactElement {
  const { t } = useTranslation(['meetingRoom', 'liveCall', 'common']);
  const styles = useStyles();
  const { room, readLineId } = useStore(engine.store);
  const chat = room?.chat ?? [];
  const sinceRead = chat.slice(chat.findIndex(({ id }) => id === readLineId) + 1);
  const unread = panel === 'chat' ? 0 : sinceRead.filter(({ seatId }) => seatId !== room?.myId).length;
  const toggle = (which: Panel) => (): void => onPanel(panel === which ? undefined : which);
  const copy = async (url: string): Promise<void> => engine.say((await copyText(url)) ? t('linkCopied') : url);
  return (
    <View style={styles.top}>
      {onMinimise && <IconButton icon="chevron-down" label={t('minimise')} onPress={onMinimise} />}
      <View style={styles.words}>
        <Text role="heading" variant="strong" numberOfLines={1} style={styles.title}>
          {room?.title ?? title ?? t('meeting')}
        </Text>
        {room?.recordingId && <CallTag icon="radio-button-on" tone="danger" text={t('liveCall:recording')} />}
      </View>
      {room && joinUrl && <IconButton icon="link-outline" label={t('copyLink')} onPress={() => void copy(joinUrl)} />}
      {room && (
        <>
          <IconButton
            icon={panel === 'people' ? 'people' : 'people-outline'}
            label={t('people', { count: room.participants.length })}
            onPress={toggle('people')}
          />
          <View>
            <IconButton
              icon={panel === 'chat' ? 'chatbubble' : 'chatbubble-outline'}
              label={unread > 0 ? t('unreadChat', { count: unread }) : t('chat')}
              onPress={toggle('chat')}
            />
            <View style={styles.badge}>
              <Badge count={unread} />
            </View>
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  top: { minHeight: size.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  words: { flex: 1, alignItems: 'flex-start', paddingHorizontal: space.sm },
  title: { maxWidth: '100%' },
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
}));
