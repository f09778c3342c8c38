import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallStage } from '@/components/calls/CallStage';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { openMediaSettings } from '@/device/webrtc';
import type { MicrophoneProblem } from '@/stores/callStore';

interface MicrophoneProblemViewProps {
  problem: MicrophoneProblem;
  onClose: () => void;
}

/** Why a call could not have the microphone, and what to do about it. */
export function MicrophoneProblemView({ problem, onClose }: MicrophoneProblemViewProps): ReactElement {
  const { t } = useTranslation(['liveCall', 'common']);
  const isDenied = problem === 'denied';
  const help = isDenied && !openMediaSettings ? 'deniedInBrowser' : (`${problem}Help` as const);
  const foot = (
    <>
      {isDenied && openMediaSettings && <Button label={t('microphone.openSettings')} onPress={openMediaSettings} />}
      <Button variant="secondary" label={t('common:close')} onPress={onClose} />
    </>
  );
  return (
    <CallStage foot={foot}>
      <EmptyState icon="mic-off-outline" message={t(`microphone.${problem}`)} detail={t(`microphone.${help}`)} />
    </CallStage>
  );
}
