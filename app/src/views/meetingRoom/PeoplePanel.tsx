import type { Participant } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { SeatRow } from '@/components/meetingRoom/SeatRow';
import { joinFacts } from '@/i18n/direction';
import { amHost } from '@/sync/meetings/roomChanges';
import type { RoomEngine } from '@/sync/meetings/roomEngine';
import { makeStyles } from '@/theme';
import { WaitingGuest } from './WaitingGuest';

interface PeoplePanelProps {
  engine: RoomEngine;
}

/** Who is in the meeting and, for the host, who waits. Removing takes a second press, since it is for good. */
export function PeoplePanel({ engine }: PeoplePanelProps): ReactElement {
  const { t } = useTranslation(['meetingRoom', 'liveCall', 'common']);
  const styles = useStyles();
  const room = useStore(engine.store, (visit) => visit.room);
  const lobby = useStore(engine.store, (visit) => visit.lobby);
  const [removingId, setRemovingId] = useState<string>();
  const isHost = amHost(room);

  const endOf = ({ id, name, mic, host }: Participant): ReactElement =>
    id === removingId ? (
      <>
        <Button compact variant="secondary" label={t('common:cancel')} onPress={() => setRemovingId(undefined)} />
        <Button
          compact
          variant="danger"
          label={t('remove')}
          onPress={() => void engine.ask('remove', { seatId: id })}
        />
      </>
    ) : (
      <>
        {!mic && <Icon name="mic-off-outline" tone="secondary" label={t('liveCall:muted')} />}
        {isHost && !host && (
          <IconButton
            icon="person-remove-outline"
            size="md"
            tone="secondary"
            label={t('common:remove', { name })}
            onPress={() => setRemovingId(id)}
          />
        )}
      </>
    );

  return (
    <ScrollView contentContainerStyle={styles.list}>
      {lobby.map((guest) => (
        <WaitingGuest key={guest.id} engine={engine} guest={guest} />
      ))}
      {room?.participants.map((each) => {
        const facts = [each.id === room.myId && t('me'), each.host && t('host'), !each.userId && t('guest')];
        return (
          <SeatRow key={each.id} name={each.name} detail={joinFacts(facts)}>
            {endOf(each)}
          </SeatRow>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({ list: { paddingHorizontal: space.lg } }));
