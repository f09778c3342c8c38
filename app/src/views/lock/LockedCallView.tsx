import type { CallRecord } from '@bpc/protocol';
import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CallStage } from '@/components/calls/CallStage';
import { CallTag } from '@/components/calls/CallTag';
import { ControlRow } from '@/components/calls/ControlRow';
import { PartyHeading } from '@/components/calls/PartyHeading';
import { RoundControl } from '@/components/calls/RoundControl';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { LockCover } from '@/components/lock/LockCover';
import { useCallerTitle } from '@/hooks/calls/useCallerTitle';
import { useUnlock } from '@/hooks/lock/useUnlock';
import { type OwnCall, useCallStore } from '@/stores/callStore';
import { useLock } from '@/stores/lockStore';
import type { CallEngine } from '@/sync/calls/callEngine';
import { CallStatus } from '../calls/CallStatus';

interface LockedCallViewProps {
  offer: CallRecord | undefined;
  call: OwnCall | undefined;
  engine: CallEngine;
}

/** A call while the app is locked: who it is with, as its notification says, and the means to answer and end it. */
export function LockedCallView({ offer, call, engine }: LockedCallViewProps): ReactElement {
  const { t } = useTranslation(['liveCall', 'lock']);
  const { unlock, lacksCode } = useUnlock();
  const hasNoMicrophone = useCallStore(({ microphoneProblem }) => microphoneProblem !== undefined);
  const titleOf = useCallerTitle();
  const record = offer ?? call?.record;
  useLayoutEffect(() => {
    useLock.setState({ showsCall: true });
    return () => useLock.setState({ showsCall: false });
  }, []);
  const foot = (
    <>
      <ControlRow>
        <RoundControl
          kind="end"
          icon="call"
          label={t(offer ? 'incoming.decline' : 'end')}
          onPress={() => (offer ? engine.decline(offer.id) : engine.end())}
        />
        {offer && (
          <RoundControl
            kind="accept"
            icon="call"
            label={t(call ? 'incoming.endAndAccept' : 'incoming.accept')}
            onPress={() => engine.accept(offer.id)}
          />
        )}
      </ControlRow>
      <Button variant="secondary" icon="lock-closed-outline" label={t('lock:unlockForMore')} onPress={unlock} />
    </>
  );
  return (
    <LockCover>
      <CallStage top={<CallTag icon="briefcase-outline" text={t('lock:workCall')} />} foot={foot}>
        {record && (
          <PartyHeading party={titleOf(record)} compact>
            {!offer && call && <CallStatus call={call} tone="secondary" />}
            {record.recordedBy && <CallTag icon="radio-button-on" text={t('recording')} tone="danger" />}
            {record.simulated && <CallTag icon="flask-outline" text={t('simulated')} tone="accent" />}
          </PartyHeading>
        )}
        <Notice kind="error" message={hasNoMicrophone ? t('lock:noMicrophone') : undefined} />
        <Notice kind="warning" message={lacksCode ? t('lock:noCode.required') : undefined} />
      </CallStage>
    </LockCover>
  );
}
