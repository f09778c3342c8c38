import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ControlRow } from '@/components/calls/ControlRow';
import { RoundControl } from '@/components/calls/RoundControl';
import { Button } from '@/components/common/Button';
import { openScreen } from '@/device/webrtc';
import { amHost } from '@/sync/meetings/roomChanges';
import type { RoomEngine } from '@/sync/meetings/roomEngine';
import { makeStyles } from '@/theme';

interface RoomControlsProps {
  engine: RoomEngine;
}

/** The switches of a meeting, and the way out. The host is asked whether it ends for everyone. */
export function RoomControls({ engine }: RoomControlsProps): ReactElement {
  const { t } = useTranslation(['meetingRoom', 'liveCall', 'common']);
  const styles = useStyles();
  const { room, switches } = useStore(engine.store);
  const [isLeaving, setLeaving] = useState(false);
  const { mic, camera, screen } = switches;
  if (isLeaving) {
    return (
      <View style={styles.foot}>
        <Button variant="inverse" label={t('leaveMeeting')} onPress={() => engine.leave()} />
        <Button variant="danger" label={t('endForAll')} onPress={() => void engine.ask('end', null)} />
        <Button variant="secondary" label={t('common:cancel')} onPress={() => setLeaving(false)} />
      </View>
    );
  }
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
          onPress={() => (amHost(room) ? setLeaving(true) : engine.leave())}
        />
      </ControlRow>
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  foot: {
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingVertical: space.md,
  },
}));
