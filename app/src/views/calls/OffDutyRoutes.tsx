import type { Presence } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import type { Joining } from '@/hooks/calls/useCallActions';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { useBreakthrough } from '@/hooks/hours/useBreakthrough';
import { useShortName } from '@/hooks/people/useShortName';
import { useMyId } from '@/hooks/session/useWorkspace';

interface OffDutyRoutesProps {
  how: Joining | 'call';
  callee: Presence;
  /** Colleagues who are in the call already, and so cannot take it as cover. */
  presentIds?: (string | null)[];
  onChoose: (anyway: boolean) => void;
}

/** Who would be rung in place of a colleague who is off, and the way to ring them anyway. */
export function OffDutyRoutes({ how, callee, presentIds = [], onChoose }: OffDutyRoutesProps): ReactElement {
  const { t } = useTranslation('offDuty');
  const nameOf = usePersonName();
  const { userId, coverUserId } = callee;
  const name = useShortName()(userId);
  const iCover = coverUserId === useMyId();
  const cover = coverUserId && !iCover && !presentIds.includes(coverUserId) ? nameOf(coverUserId) : undefined;
  const { left, reasons } = useBreakthrough([userId]);
  const outcome = cover ? 'toCover' : iCover ? 'youCover' : 'uncovered';
  return (
    <>
      <Text tone="secondary" centered={how !== 'call'}>
        {t(`${how}.${outcome}`, { name: cover ?? '' })}
      </Text>
      {cover && (
        <Button icon="call-outline" label={t(`${how}.cover`, { name: cover })} onPress={() => onChoose(false)} />
      )}
      {!cover && how !== 'add' && (
        <Button icon="recording-outline" label={t(`${how}.voicemail`)} onPress={() => onChoose(false)} />
      )}
      {reasons.length === 0 && <Button variant="secondary" label={t(`${how}.anyway`)} onPress={() => onChoose(true)} />}
      <Text variant="small" tone="secondary" centered>
        {reasons[0] ?? [t('anywayDetail', { name }), left && t('left', { count: left })].filter(Boolean).join(' ')}
      </Text>
    </>
  );
}
