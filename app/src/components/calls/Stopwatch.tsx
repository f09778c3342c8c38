import { type ReactElement, useEffect, useState } from 'react';
import type { Tone } from '@/theme';
import { formatDuration } from '@/utils/duration';
import { Text } from '../common/Text';

interface StopwatchProps {
  /** By this device's clock. */
  since: number;
  tone?: Tone;
}

/** The time since a moment, counted in seconds. */
export function Stopwatch({ since, tone }: StopwatchProps): ReactElement {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), 1000 - (Math.abs(Date.now() - since) % 1000));
    return () => clearTimeout(timer);
  }, [now, since]);
  return (
    <Text role="timer" tone={tone} style={{ fontVariant: ['tabular-nums'] }}>
      {formatDuration(Math.max(0, Math.floor((now - since) / 1000)))}
    </Text>
  );
}
