import type { Presence } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { useAbsenceWords } from '@/hooks/hours/useAbsenceWords';
import { useBreakthrough } from '@/hooks/hours/useBreakthrough';
import { useShortName } from '@/hooks/people/useShortName';
import { useMyId } from '@/hooks/session/useWorkspace';
import { type OutgoingCall, requestCall, useCallStore } from '@/stores/callStore';

interface OffDutyCallSheetProps {
  callee: Presence;
  request: OutgoingCall;
}

const close = (): void => useCallStore.setState({ offDuty: undefined });

/** Before a call to someone who is off: when they are back, who would get the call, and the way to ring them anyway. */
export function OffDutyCallSheet({ callee, request }: OffDutyCallSheetProps): ReactElement {
  const { t } = useTranslation('hours', { keyPrefix: 'call' });
  const nameOf = usePersonName();
  const { userId, coverUserId } = callee;
  const name = useShortName()(userId);
  const iCover = coverUserId === useMyId();
  const cover = coverUserId && !iCover ? nameOf(coverUserId) : undefined;
  const { state } = useAbsenceWords()(callee);
  const { left, reasons } = useBreakthrough([userId]);
  function call(anyway: boolean): void {
    close();
    requestCall({ ...request, anyway });
  }
  return (
    <Sheet visible title={state} onClose={close}>
      <Text tone="secondary">{cover ? t('toCover', { name: cover }) : t(iCover ? 'youCover' : 'toVoicemail')}</Text>
      <Button
        icon={cover ? 'call-outline' : 'recording-outline'}
        label={cover ? t('cover', { name: cover }) : t('voicemail')}
        onPress={() => call(false)}
      />
      {reasons.length === 0 && <Button variant="secondary" label={t('anyway')} onPress={() => call(true)} />}
      <Text variant="small" tone="secondary" centered>
        {reasons[0] ?? [t('anywayDetail', { name }), left && t('left', { count: left })].filter(Boolean).join(' ')}
      </Text>
    </Sheet>
  );
}
