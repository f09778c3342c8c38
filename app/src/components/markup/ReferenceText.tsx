import type { Reference } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { type StyleProp, Text as Span, type TextStyle } from 'react-native';
import { insideLink } from '@/device/links';
import { useRowTabIndex } from '@/hooks/actions/rowFocus';
import { useConversationFact } from '@/hooks/messaging/useConversationFact';
import { useReferenceLabel } from '@/hooks/messaging/useReferenceLabel';
import { usePeople } from '@/hooks/session/usePeople';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { island, setApart } from '@/i18n/direction';
import { showProfile } from '@/stores/profileStore';

interface ReferenceTextProps {
  reference: Reference;
  /** Some of the text around it runs right to left. */
  amidMixed: boolean;
  style: StyleProp<TextStyle>;
}

/** A mention, which opens the person's card, or a room's name, which opens the room if I am in it. */
export function ReferenceText({ reference, amidMixed, style }: ReferenceTextProps): ReactElement {
  const { id = '' } = reference;
  const label = useReferenceLabel();
  const goTo = useGoTo();
  const tabIndex = useRowTabIndex();
  const isPerson = usePeople().has(id);
  const isRoom = useConversationFact(id, () => true);
  const open = (): void => (isPerson ? showProfile(id) : goTo('Conversation', { conversationId: id }));
  return (
    <Span style={style} {...((isPerson || isRoom) && { tabIndex, ...insideLink(open) })}>
      {(amidMixed ? island : setApart)(label(reference))}
    </Span>
  );
}
