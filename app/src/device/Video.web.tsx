import { type ReactElement, useEffect, useRef } from 'react';
import type { VideoProps } from './Video';

const filling = { position: 'absolute', width: '100%', height: '100%' } as const;

export function Video({ track, fit, mirrored, onSize }: VideoProps): ReactElement {
  const ref = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const player = ref.current;
    if (!player) return undefined;
    player.srcObject = new MediaStream([track]);
    return () => void (player.srcObject = null);
  }, [track]);
  return (
    <video
      ref={ref}
      aria-hidden
      autoPlay
      muted
      playsInline
      onResize={({ currentTarget }) => onSize?.({ width: currentTarget.videoWidth, height: currentTarget.videoHeight })}
      style={{ ...filling, objectFit: fit, transform: mirrored ? 'scaleX(-1)' : undefined }}
    />
  );
}
