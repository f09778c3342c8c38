import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { SeatRow } from '@/components/meetingRoom/SeatRow';
import type { RoomEngine } from '@/sync/meetings/roomEngine';

interface WaitingGuestProps {
  engine: RoomEngine;
  guest: { id: string; name: string };
  /** How many wait after them, where those are not shown. */
  behind?: number;
}

/** A guest in the lobby, as the host sees them. */
export function WaitingGuest({ engine, guest: { id, name }, behind }: WaitingGuestProps): ReactElement {
  const { t } = useTranslation('meetingRoom');
  return (
    <SeatRow name={name} detail={behind ? t('inLobbyWithMore', { count: behind }) : t('inLobby')}>
      <Button
        compact
        variant="secondary"
        label={t('refuse')}
        spokenLabel={t('refuseNamed', { name })}
        onPress={() => void engine.ask('remove', { seatId: id })}
      />
      <Button
        compact
        label={t('admit')}
        spokenLabel={t('admitNamed', { name })}
        onPress={() => void engine.ask('admit', { seatId: id })}
      />
    </SeatRow>
  );
}
