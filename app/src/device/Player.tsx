import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useRef } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Playhead {
  seconds: number;
  playing: boolean;
}

interface PlayerProps {
  uri: string;
  from: Playhead;
  /** Turning false pauses it. */
  audible: boolean;
  onPlay: () => void;
  onBreak: (at: Playhead) => void;
  style: StyleProp<ViewStyle>;
}

/** Plays one address, with the system's controls. Import it on demand: it brings expo-video along. */
export function Player({ uri, from, audible, onPlay, onBreak, style }: PlayerProps): ReactElement {
  const player = useVideoPlayer(uri);
  const started = useRef(false);
  useEventListener(player, 'statusChange', ({ status, oldStatus }) => {
    if (status === 'error') {
      // A player that waits for bytes does not count itself as playing.
      const playing = player.playing || oldStatus === 'loading';
      onBreak(started.current ? { seconds: player.currentTime, playing } : from);
    }
    if (status !== 'readyToPlay' || started.current) return;
    started.current = true;
    if (from.seconds > 0) player.seekBy(from.seconds);
    if (from.playing && audible) player.play();
  });
  useEventListener(player, 'playingChange', ({ isPlaying }) => isPlaying && onPlay());
  useEffect(() => {
    if (!audible) player.pause();
  }, [audible, player]);
  return (
    <VideoView
      nativeControls
      playsInline
      player={player}
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      style={style}
    />
  );
}
