import type { SystemEvent } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useSystemText } from '@/hooks/chat/useSystemText';
import { Text } from '../common/Text';

interface SystemLineProps {
  event: SystemEvent;
  actorId: string;
}

/** A quiet line about a change to the room. */
export function SystemLine({ event, actorId }: SystemLineProps): ReactElement {
  return (
    <Text variant="caption" tone="faint" centered>
      {useSystemText(event, actorId)}
    </Text>
  );
}
