import type { TextCard } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { byTouch } from '@/device/pointer';
import { useToday } from '@/hooks/conversations/useToday';
import { joinFacts } from '@/i18n/direction';
import { listTime } from '@/utils/listTime';
import { Text } from '../common/Text';
import { LinkedWords } from '../texts/LinkedWords';
import { TextButton } from '../texts/TextButton';
import { CardFrame } from './CardFrame';

interface TextCardViewProps {
  card: TextCard;
}

/** A text that a customer of the room sent to one of its members. */
export function TextCardView({ card }: TextCardViewProps): ReactElement {
  const { t } = useTranslation(['texts', 'liveCall']);
  const { name, company, number, shownNumber, at, text, simulated } = card;
  return (
    <CardFrame
      icon="chatbox-ellipses-outline"
      tone="secondary"
      title={t('card.title', { name })}
      detail={joinFacts([company, shownNumber !== name && shownNumber])}
      action={<TextButton icon="arrow-undo-outline" number={number} label={t('textName', { name })} />}
    >
      <Text variant="message" selectable={!byTouch}>
        <LinkedWords text={text} />
      </Text>
      <Text variant="caption" tone="secondary">
        {joinFacts([listTime(at, useToday()), simulated && t('liveCall:simulated')])}
      </Text>
    </CardFrame>
  );
}
