import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ControlGrid } from '@/components/calls/ControlGrid';
import { RoundControl } from '@/components/calls/RoundControl';
import type { CallActions, CallPanel } from '@/hooks/calls/useCallActions';
import { useSpeakerChoice } from '@/hooks/calls/useSpeakerChoice';
import { useFeature } from '@/hooks/session/useFeature';
import type { OwnCall } from '@/stores/callStore';
import type { CallEngine } from '@/sync/calls/callEngine';

interface CallControlsProps {
  call: OwnCall;
  engine: CallEngine;
  actions: CallActions;
  onAttempt: (work: Promise<unknown>) => void;
  onOpen: (panel: CallPanel) => void;
}

/** Everything that can be done in a call but ending it. Most of it waits for the answer. */
export function CallControls({ call, engine, actions, onAttempt, onOpen }: CallControlsProps): ReactElement {
  const { t } = useTranslation('liveCall');

  const { record, muted, speaker } = call;
  const hasSpeaker = useSpeakerChoice(call.seated);
  const isRecorded = Boolean(record?.recordedBy);
  const canRecord = useFeature('recording') || isRecorded;
  const disabled = call.answeredAt === undefined;
  const isHeld = record?.state === 'held';
  const isMoving = call.seated && Boolean(record?.moving);
  return (
    <ControlGrid>
      <RoundControl icon="mic-off-outline" label={t('mute')} on={muted} onPress={() => engine.mute(!muted)} />
      <RoundControl
        icon="volume-high-outline"
        label={t('speaker')}
        on={speaker}
        disabled={!hasSpeaker}
        onPress={() => onAttempt(engine.setSpeaker(!speaker))}
      />
      <RoundControl icon="keypad-outline" label={t('keypad')} disabled={disabled} onPress={() => onOpen('keypad')} />
      <RoundControl
        icon="pause-outline"
        label={t('hold')}
        on={isHeld}
        disabled={disabled}
        onPress={() => onAttempt(actions.hold(!isHeld))}
      />

      <RoundControl
        icon="arrow-redo-outline"
        label={t('transfer')}
        disabled={disabled}
        onPress={() => onOpen('transfer')}
      />
      <RoundControl icon="person-add-outline" label={t('add')} disabled={disabled} onPress={() => onOpen('add')} />
      {canRecord && (
        <RoundControl
          icon="radio-button-on-outline"
          label={t('record')}
          on={isRecorded}
          disabled={disabled}
          onPress={() => onAttempt(actions.record(!isRecorded))}
        />
      )}
      <RoundControl
        icon="swap-horizontal-outline"
        label={t('move')}
        on={isMoving}
        disabled={disabled}
        onPress={() => onAttempt(actions.offerMove(!isMoving))}
      />
    </ControlGrid>
  );
}
