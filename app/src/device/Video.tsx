import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import * as native from 'react-native-webrtc';
import type { Box } from '@/utils/pictureFit';

export interface VideoProps {
  track: MediaStreamTrack;
  fit: 'cover' | 'contain';
  mirrored?: boolean;
  /** Told the picture's size, at first and when it changes. */
  onSize?: (size: Box) => void;
}

/** Fills its parent with a live video track. */
export function Video({ track, fit, mirrored, onSize }: VideoProps): ReactElement {
  const stream = useMemo(() => new native.MediaStream([track as unknown as native.MediaStreamTrack]), [track]);
  useEffect(() => () => stream.release(false), [stream]);
  return (
    <native.RTCView
      streamURL={stream.toURL()}
      objectFit={fit}
      mirror={mirrored}
      onDimensionsChange={({ nativeEvent: { width, height } }) => onSize?.({ width, height })}
      style={StyleSheet.absoluteFill}
    />
  );
}
