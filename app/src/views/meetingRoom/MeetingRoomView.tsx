import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { RoomCover } from '@/components/meetingRoom/RoomCover';
import { useFocusReturn } from '@/device/focusReturn';
import { useLayout } from '@/hooks/shell/useLayout';
import type { RoomEngine } from '@/sync/meetings/roomEngine';
import { makeStyles } from '@/theme';
import { ChatPanel } from './ChatPanel';
import { PeoplePanel } from './PeoplePanel';
import { RoomControls } from './RoomControls';
import { RoomStage } from './RoomStage';
import { type Panel, RoomTop } from './RoomTop';
import { WaitingGuest } from './WaitingGuest';

interface MeetingRoomViewProps {
  engine: RoomEngine;
  myName: string;
  title?: string;
  joinUrl?: string;
  /** A guest has nowhere to go. */
  onMinimise?: () => void;
}

/** The room, for colleagues and guests alike. On a phone, the people or the chat take the place of the pictures. */
export function MeetingRoomView({ engine, myName, ...top }: MeetingRoomViewProps): ReactElement {
  const { t } = useTranslation(['meetingRoom', 'common']);
  const styles = useStyles();
  const { wide } = useLayout();
  const { lobby, notice, isReconnecting } = useStore(engine.store);
  const [panel, setPanel] = useState<Panel>();
  const [isLeaving, setLeaving] = useState(false);
  useFocusReturn(panel !== undefined);
  const closePanel = (): void => setPanel(undefined);
  const [first] = lobby;
  function stepBack(): void {
    if (isLeaving) setLeaving(false);
    else if (panel) closePanel();
    else top.onMinimise?.();
  }
  return (
    <RoomCover onBack={stepBack}>
      <RoomTop {...top} engine={engine} panel={panel} onPanel={setPanel} />
      <View aria-live="polite" style={styles.news}>
        {isReconnecting && <Notice kind="error" message={t('reconnecting')} />}
        {notice && (
          <View style={styles.heading}>
            <Text selectable variant="small" style={styles.rest}>
              {notice}
            </Text>
            <IconButton icon="close" size="md" label={t('dismiss')} onPress={() => engine.say(undefined)} />
          </View>
        )}
        {first && panel !== 'people' && <WaitingGuest engine={engine} guest={first} behind={lobby.length - 1} />}
      </View>
      <View style={styles.middle}>
        {(wide || !panel) && <RoomStage engine={engine} myName={myName} />}
        {panel && (
          <View style={wide ? styles.pane : styles.rest}>
            <View style={[styles.heading, styles.inset]}>
              <Text role="heading" aria-level={2} variant="strong" style={styles.rest}>
                {t(`panels.${panel}`)}
              </Text>
              <IconButton icon="close" tone="secondary" label={t('common:close')} onPress={closePanel} />
            </View>
            {panel === 'chat' ? <ChatPanel engine={engine} /> : <PeoplePanel engine={engine} />}
          </View>
        )}
      </View>
      <RoomControls {...{ engine, isLeaving, setLeaving }} />
    </RoomCover>
  );
}

const useStyles = makeStyles(({ colors, line, radius, size, space }) => ({
  news: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.lg },
  middle: { flex: 1, flexDirection: 'row', paddingTop: space.xs },
  rest: { flex: 1 },
  pane: {
    width: size.sidePane,
    marginRight: space.sm,
    borderRadius: radius.md,
    borderWidth: line.thin,
    borderColor: colors.border,
  },
  heading: { flexDirection: 'row', alignItems: 'center' },
  inset: { paddingLeft: space.lg, paddingRight: space.sm },
}));
