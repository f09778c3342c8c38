import { type Card, type Message, plainText } from '@bpc/protocol';
import type { ComponentType, ReactElement } from 'react';
import { useReferenceLabel } from '@/hooks/messaging/useReferenceLabel';
import { CallCardView } from './CallCardView';
import { CardFrame } from './CardFrame';
import { MeetingCardView } from './MeetingCardView';
import { TextCardView } from './TextCardView';
import { TaskCardView } from './TaskCardView';

interface MessageCardProps<Kind extends Card = Card> {
  card: Kind;
  message: Omit<Message, 'state'>;
}

type Registry = { [Kind in Card as Kind['type']]?: ComponentType<MessageCardProps<Kind>> };

const registry: Registry = {
  call_card: CallCardView,
  text_card: TextCardView,
  meeting_card: MeetingCardView,
  task_card: TaskCardView,
};

/** Draws a card with the component for its type. A type that has none shows as the message's text. */
export function MessageCard({ card, message }: MessageCardProps): ReactElement {
  const label = useReferenceLabel();
  const Drawn = registry[card.type] as ComponentType<MessageCardProps> | undefined;
  if (Drawn) return <Drawn card={card} message={message} />;
  return <CardFrame icon="albums-outline" title={plainText(message.body, label)} />;
}
