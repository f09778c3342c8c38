import { limits } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallStage } from '@/components/calls/CallStage';
import { PartyHeading } from '@/components/calls/PartyHeading';
import { Stopwatch } from '@/components/calls/Stopwatch';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { useAttempt } from '@/hooks/calls/useAttempt';
import { usePersonName } from '@/hooks/chat/usePersonName';
import type { VoicemailDraft } from '@/stores/callStore';
import type { VoicemailLeaving } from '@/sync/calls/voicemailLeaving';
import { formatDuration } from '@/utils/duration';

interface LeaveVoicemailViewProps {
  draft: VoicemailDraft;
  leaving: VoicemailLeaving;
}

/** What follows a colleague's not answering: the offer of a voicemail, and then its recording. */
export function LeaveVoicemailView({ draft, leaving }: LeaveVoicemailViewProps): ReactElement {
  const { t } = useTranslation(['liveCall', 'common']);
  const { failure, attempt } = useAttempt();
  const { record, phase, startedAt } = draft;
  const userId = record.voicemailFor ?? '';
  const name = usePersonName()(userId);
  const isOffer = phase === 'offered';
  const isOffDuty = isOffer && record.reason === 'off_duty';
  const status = phase === 'stalled' ? 'connecting' : phase === 'sending' ? 'recording' : phase;
  const foot = (
    <>
      {isOffer ? (
        <Button icon="recording-outline" label={t('voicemail.leave')} onPress={() => void attempt(leaving.start())} />
      ) : (
        <Button
          label={t('voicemail.send')}
          disabled={startedAt === undefined}
          busy={phase === 'sending'}
          onPress={() => void attempt(leaving.send())}
        />
      )}
      <Button
        variant="secondary"
        label={t(isOffer ? 'common:close' : 'voicemail.discard')}
        onPress={() => leaving.leave(false)}
      />
    </>
  );
  return (
    <CallStage foot={foot}>
      <PartyHeading party={{ title: name, name, detail: '', isSpam: false }} userId={userId}>
        <Text aria-live="polite" tone="secondary" centered>
          {t(`voicemail.${isOffDuty ? 'offDuty' : status}`, { limit: formatDuration(limits.voicemailSeconds) })}
        </Text>
        {startedAt !== undefined && <Stopwatch since={startedAt} tone="danger" />}
      </PartyHeading>
      <Notice kind="error" message={failure ?? (phase === 'stalled' ? t('voicemail.stalled') : undefined)} />
    </CallStage>
  );
}
