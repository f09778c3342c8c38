import type { Reference } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { type StyleProp, Text as Span, type TextStyle } from 'react-native';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useReferenceLabel } from '@/hooks/messaging/useReferenceLabel';
import { useGoTo } from '@/hooks/shell/useGoTo';

interface ReferenceTextProps {
  reference: Reference;
  style: StyleProp<TextStyle>;
}

/** A mention, or a room's name, which opens the room if I am in it. */
export function ReferenceText({ reference, style }: ReferenceTextProps): ReactElement {
  const label = useReferenceLabel();
  const goTo = useGoTo();
  const room = useConversation(reference.kind === 'room_link' ? reference.id : '');
  return (
    <Span
      style={style}
      role={room && 'link'}
      onPress={room && (() => goTo('Conversation', { conversationId: room.id }))}
    >
      {label(reference)}
    </Span>
  );
}
