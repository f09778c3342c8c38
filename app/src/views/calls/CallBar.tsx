import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReturnBar } from '@/components/calls/ReturnBar';
import { useOtherParty } from '@/hooks/calls/useOtherParty';
import { minimiseCall, type OwnCall } from '@/stores/callStore';
import { CallStatus } from './CallStatus';

interface CallBarProps {
  call: OwnCall;
}

/** The bar of a minimised call. */
export function CallBar({ call }: CallBarProps): ReactElement {
  const { t } = useTranslation('liveCall');
  const { title } = useOtherParty(call);
  const facts = [call.record?.recordedBy && t('recording'), call.muted && t('muted'), title];
  return (
    <ReturnBar icon="call" label={t('call')} action={t('backToCall')} facts={facts} onPress={() => minimiseCall(false)}>
      <CallStatus call={call} tone="onFill" />
    </ReturnBar>
  );
}
