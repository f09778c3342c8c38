import type { AwayItemOf } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryRow } from '@/components/away/SummaryRow';
import { Button } from '@/components/common/Button';
import { useCallBack } from '@/hooks/callList/useCallBack';
import { useCallerTitle } from '@/hooks/calls/useCallerTitle';
import { usePlaceCall } from '@/hooks/calls/usePlaceCall';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { useToday } from '@/hooks/conversations/useToday';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { joinFacts } from '@/i18n/direction';
import { callTime } from '@/utils/callTime';
import { formatDuration } from '@/utils/duration';

interface AwayCallRowProps {
  item: AwayItemOf<'call'>;
}

/** A voicemail, a caller's missed calls, or a call that my cover answered. */
export function AwayCallRow({ item: { call, count } }: AwayCallRowProps): ReactElement {
  const { t } = useTranslation(['away', 'liveCall']);
  const { id: callId, cover, voicemail, startedAt, simulated } = call;
  const goTo = useGoTo();
  const placeCall = usePlaceCall();
  const nameOf = usePersonName();
  const to = useCallBack(call);
  const { title: name, detail } = useCallerTitle()(call);
  const today = useToday();

  const isCovered = cover?.answered === true;
  const facts = [
    isCovered && t('call.answered', { name: nameOf(cover.userId) }),
    !isCovered && !call.remoteUserId && detail,
    callTime(startedAt, today),
    voicemail && formatDuration(voicemail.durationSec),

    simulated && t('liveCall:simulated'),
  ];
  return (
    <SummaryRow
      icon={voicemail ? 'recording-outline' : 'call-outline'}
      title={isCovered ? name : voicemail ? t('call.voicemail', { name }) : t('call.missed', { name, count })}
      detail={joinFacts(facts)}
      onPress={() => goTo('CallDetail', { callId })}
      action={
        to && !isCovered ? (
          <Button
            compact
            variant="link"
            label={t('call.back')}
            spokenLabel={t('call.backSpoken', { name })}
            onPress={() => placeCall(to, name)}
          />
        ) : null
      }
    />
  );
}
