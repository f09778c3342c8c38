import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import type { Player, Playhead } from '@/device/Player';
import { useFileSource } from '@/hooks/files/useFileSource';
import { useCallStore } from '@/stores/callStore';
import { useMeetingRoomStore } from '@/stores/meetingRoomStore';
import { makeStyles, useTheme } from '@/theme';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

/** The one player that may sound. */
const useTurn = create<{ holder?: string }>(() => ({}));

interface PlaybackProps {
  id: string;
  /** Called each time that its sound starts. */
  onPlay?: () => void;
  style: StyleProp<ViewStyle>;
}

/** Loads the player and plays a file. When its address expires, it carries on from the same point with a new one. */
export function Playback({ id, onPlay, style }: PlaybackProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const me = useId();
  const inFront = useIsFocused();
  const inMeetingRoom = useMeetingRoomStore(({ meetingId, minimised }) => meetingId !== undefined && !minimised);
  const inCall = useCallStore(({ call }) => call !== undefined) || inMeetingRoom;
  const myTurn = useTurn(({ holder }) => holder === me);
  const { uri, failure, renew, retry } = useFileSource(id, 'path');
  const [code, setCode] = useState<{ Player: typeof Player } | 'failed'>();
  const [from, setFrom] = useState<Playhead>({ seconds: 0, playing: true });
  useEffect(() => useTurn.setState({ holder: me }), [me]);
  useEffect(() => {
    if (uri) import('@/device/Player').then(setCode, () => setCode('failed'));
  }, [uri]);

  const problem = failure ?? (uri && code === 'failed' ? 'offline' : undefined);
  if (problem) {
    return (
      <View style={[style, styles.problem]}>
        <Text role="alert" variant="caption" tone="secondary" style={styles.reason}>
          {t(`failure.${problem}`)}
        </Text>
        <Button compact variant="link" label={t('common:tryAgain')} onPress={retry} />
      </View>
    );
  }
  return (
    <View style={[style, styles.centred]}>
      {uri && typeof code === 'object' ? (
        <code.Player
          key={uri}
          uri={uri}
          from={from}
          audible={inFront && myTurn && !inCall}
          onPlay={() => {
            useTurn.setState({ holder: me });
            onPlay?.();
          }}
          onBreak={(at) => {
            setFrom(at);
            renew(at.seconds);
          }}
          style={styles.player}
        />
      ) : (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.fieldBorder} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  centred: { justifyContent: 'center' },
  player: { width: '100%', height: '100%' },
  problem: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.md, backgroundColor: colors.raised },
  reason: { flex: 1 },
}));
