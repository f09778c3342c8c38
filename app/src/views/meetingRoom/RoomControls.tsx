import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ControlRow } from '@/components/calls/ControlRow';
import { RoundControl } from '@/components/calls/RoundControl';
import { Button } from '@/components/common/Button';
import { useFocusReturn } from '@/device/focusReturn';
import { openScreen } from '@/device/webrtc';
import { amHost } from '@/sync/meetings/roomChanges';
import type { RoomEngine } from '@/sync/meetings/roomEngine';
import { makeStyles } from '@/theme';

interface RoomControlsProps {
  engine: RoomEngine;
  /** Whether the host is being asked how to leave. */
  isLeaving: boolean;
  setLeaving: (isLeaving: boolean) => void;
}

/** The switches of a meeting, and the way out. The host is asked whether it ends for everyone. */
export function RoomControls({ engine, isLeaving, setLeaving }: RoomControlsProps): ReactElement {
  const { t } = useTranslation(['meetingRoom', 'liveCall', 'common']);
  const styles = useStyles();
  const { room, switches } = useStore(engine.store);
  useFocusReturn(isLeaving);
  const { mic, camera, screen } = switches;

  return (
    <View style={styles.foot}>
      <ControlRow>
        <RoundControl
          icon={mic ? 'mic-outline' : 'mic-off-outline'}
          label={t('liveCall:mute')}
          on={!mic}
          onPress={() => engine.turn('mic', !mic)}
        />
        <RoundControl
          icon={camera ? 'videocam-outline' : 'videocam-off-outline'}
          label={t('camera')}
          on={camera}
          onPress={() => engine.turn('camera', !camera)}
        />
        {room && openScreen && (
          <RoundControl
            icon="desktop-outline"
            label={t('share')}
            on={screen}
            onPress={() => engine.turn('screen', !screen)}
          />
        )}
        {room?.mayRecord && (
          <RoundControl
            icon="radio-button-on"
            label={t('liveCall:record')}
            on={room.recordingId !== null}
            onPress={() => void engine.ask('record', { on: !room.recordingId })}
          />
        )}
        <RoundControl
          kind="leave"
          icon="exit-outline"
          label={t('leave')}
          onPress={() => (amHost(room) ? setLeaving(!isLeaving) : engine.leave())}
        />
      </ControlRow>
      {isLeaving && (
        <View style={styles.choices}>
          <Button compact variant="inverse" label={t('leaveMeeting')} onPress={() => engine.leave()} />
          <Button compact variant="danger" label={t('endForAll')} onPress={() => void engine.ask('end', null)} />
          <Button compact variant="secondary" label={t('common:cancel')} onPress={() => setLeaving(false)} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
  // The choices show above Leave, and come after it for the keyboard.
  foot: {
    flexDirection: 'column-reverse',
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingVertical: space.md,
  },
}));
