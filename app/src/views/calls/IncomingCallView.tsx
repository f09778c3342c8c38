import type { CallRecord } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallStage } from '@/components/calls/CallStage';
import { CallTag } from '@/components/calls/CallTag';
import { ControlRow } from '@/components/calls/ControlRow';
import { PartyHeading } from '@/components/calls/PartyHeading';
import { RoundControl } from '@/components/calls/RoundControl';
import { Notice } from '@/components/common/Notice';
import { useCallerTitle } from '@/hooks/calls/useCallerTitle';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { useCallerCard } from '@/hooks/customers/useCallerCard';
import { useCoverLine } from '@/hooks/hours/useCoverLine';
import { useOffline } from '@/hooks/session/useOffline';
import type { CallEngine } from '@/sync/calls/callEngine';
import { CallerCardView } from '../customers/CallerCardView';

interface IncomingCallViewProps {
  record: CallRecord;
  engine: CallEngine;
  /** Accepting ends the call that I am in. */
  isBusy: boolean;
}

/** A call that rings, or that my other device offers. */
export function IncomingCallView({ record, engine, isBusy }: IncomingCallViewProps): ReactElement {
  const { t } = useTranslation('liveCall');
  const party = useCallerTitle()(record);
  const about = useCallerCard(record);
  const nameOf = usePersonName();
  const offline = useOffline();
  const { id, moving, via, localNumber, remoteUserId } = record;
  const line =
    localNumber && !remoteUserId ? t('incoming.to', { number: formatNumber(localNumber) }) : t('incoming.title');
  const coverLine = useCoverLine(record);
  const acceptLabel = t(isBusy ? 'incoming.endAndAccept' : moving ? 'incoming.moveHere' : 'incoming.accept');
  const foot = (
    <ControlRow>
      <RoundControl
        kind="end"
        icon={moving ? 'close' : 'call'}
        label={t(moving ? 'incoming.notNow' : 'incoming.decline')}
        onPress={() => engine.decline(id)}
      />
      <RoundControl
        kind="accept"
        icon="call"
        label={acceptLabel}
        disabled={offline}
        onPress={() => engine.accept(id)}
      />
    </ControlRow>
  );
  return (
    <CallStage top={<CallTag icon="briefcase-outline" text={moving ? t('incoming.moveTitle') : line} />} foot={foot}>
      <PartyHeading party={party} about={about} userId={remoteUserId ?? undefined}>
        {coverLine && <CallTag icon="moon-outline" text={coverLine} tone="accent" />}
        {via && via.how !== 'cover' && !moving && (
          <CallTag icon="arrow-redo-outline" text={t(`incoming.${via.how}`, { name: nameOf(via.userId) })} />
        )}
        {record.recordedBy && <CallTag icon="radio-button-on" text={t('recording')} tone="danger" />}
        {record.simulated && <CallTag icon="flask-outline" text={t('simulated')} tone="accent" />}
      </PartyHeading>
      <CallerCardView ringing record={record} />
      <Notice kind="error" message={offline ? t('noConnection') : undefined} />
    </CallStage>
  );
}
