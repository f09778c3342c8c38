import type { ReactElement } from 'react';
import { clock } from '@/utils/listTime';
import { Text } from '../common/Text';

interface SentTimeProps {
  at: string;
}

/** A message's time of day, as this device writes times. */
export function SentTime({ at }: SentTimeProps): ReactElement {
  return (
    <Text variant="caption" tone="faint">
      {clock.format(new Date(at))}
    </Text>
  );
}
