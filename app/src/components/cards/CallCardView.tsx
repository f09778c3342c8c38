import type { CallCard, Message } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { byTouch } from '@/device/pointer';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { useToday } from '@/hooks/conversations/useToday';
import { useCardCallBack } from '@/hooks/customers/useCardCallBack';
import { useMyId } from '@/hooks/session/useWorkspace';
import { joinFacts } from '@/i18n/direction';
import { keepingShare, makeStyles, wrappingRow } from '@/theme';
import { listTime } from '@/utils/listTime';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { CardFrame } from './CardFrame';

interface CallCardViewProps {
  card: CallCard;
  message: Pick<Message, 'id'>;
}

/** A customer's missed call, or a shared note on a call with them. */
export function CallCardView({ card, message }: CallCardViewProps): ReactElement {
  const { t } = useTranslation(['customers', 'liveCall', 'chat']);
  const styles = useStyles();
  const callBack = useCardCallBack(message.id, card);
  const nameOf = usePersonName();
  const myId = useMyId();
  const today = useToday();
  const { name, company, shownNumber, at, note, simulated, calledBack } = card;
  const isWaiting = note === null && !calledBack;
  return (
    <CardFrame
      icon={note === null ? 'call-outline' : 'document-text-outline'}
      tone={isWaiting ? 'danger' : 'secondary'}
      title={t(note === null ? 'card.missed' : 'card.note', { name })}
      detail={joinFacts([shownNumber !== name && shownNumber, company])}
    >
      {note !== null && (
        <Text variant="message" selectable={!byTouch}>
          {note}
        </Text>
      )}
      <View style={styles.foot}>
        <View style={styles.facts}>
          {calledBack && (
            <Text variant="small" tone="good">
              {t('card.calledBack', {
                name: calledBack.userId === myId ? t('chat:you') : nameOf(calledBack.userId),
                time: listTime(calledBack.at, today),
              })}
            </Text>
          )}
          <Text variant="caption" tone="secondary">
            {joinFacts([listTime(at, today), simulated && t('liveCall:simulated')])}
          </Text>
        </View>
        <Button
          compact
          variant={isWaiting ? 'primary' : 'secondary'}
          icon="call-outline"
          label={t(calledBack ? 'card.callAgain' : 'card.callBack')}
          onPress={callBack}
        />
      </View>
    </CardFrame>
  );
}

const useStyles = makeStyles(({ space }) => ({
  foot: { ...wrappingRow, flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.xs },
  facts: keepingShare('50%'),
}));
