import { isOver, type MeetingCard } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/conversations/useToday';
import { useJoinMeeting } from '@/hooks/meetingRoom/useJoinMeeting';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { meetingTime } from '@/utils/meetingTime';
import { Button } from '../common/Button';
import { MeetingStateLabel } from '../meetings/MeetingStateLabel';
import { CardFoot } from './CardFoot';
import { CardFrame } from './CardFrame';

interface MeetingCardViewProps {
  card: MeetingCard;
}

/** A meeting in its conversation, at the reader's own local time. */
export function MeetingCardView({ card }: MeetingCardViewProps): ReactElement {
  const { t } = useTranslation('meetings');

  const goTo = useGoTo();
  const join = useJoinMeeting();
  const { meetingId, title, state } = card;
  return (
    <CardFrame
      icon="videocam-outline"
      tone={isOver(card) ? 'secondary' : 'accent'}
      title={title}
      detail={meetingTime(card, useToday())}
    >
      <CardFoot state={<MeetingStateLabel state={state} />}>
        <Button compact variant="secondary" label={t('card.details')} onPress={() => goTo('Meeting', { meetingId })} />
        {!isOver(card) && <Button compact label={t('join')} onPress={() => join(meetingId)} />}
      </CardFoot>
    </CardFrame>
  );
}
