import { type CallRecord, isBlank } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { useAttempt } from '@/hooks/calls/useAttempt';
import { useCallerCard } from '@/hooks/customers/useCallerCard';
import { useCallNote } from '@/hooks/customers/useCallNote';
import { useCustomerActions } from '@/hooks/customers/useCustomerActions';
import { takesPostsFrom, useLinkedRooms } from '@/hooks/customers/useLinkedRooms';
import { useOffline } from '@/hooks/session/useOffline';
import { makeStyles } from '@/theme';

interface CallNoteViewProps {
  record: CallRecord;
}

/** My note on a call with an outside party. It saves as I type, and a room sees it only when I say so. */
export function CallNoteView({ record }: CallNoteViewProps): ReactElement | null {
  const { t } = useTranslation('customers', { keyPrefix: 'note' });
  const styles = useStyles();
  const offline = useOffline();
  const { card } = useCallerCard(record);
  const { text, waiting, error, type } = useCallNote(record.id, card?.note ?? '');
  const { shareNote } = useCustomerActions();
  const { failure, attempt } = useAttempt();
  const rooms = useLinkedRooms(card?.links).filter(({ room }) => takesPostsFrom(room, record.userId));
  if (record.remoteUserId) return null;
  const isShared = rooms.some(({ link }) => link.sharedNote !== null);
  const atRest = !text ? 'private' : isShared ? 'saved' : 'savedPrivately';
  const hint = t(waiting ? (offline ? 'offline' : 'saving') : atRest);
  return (
    <View style={styles.note}>
      <TextField multiline label={t('field')} value={text} onChangeText={type} hint={hint} error={error} />
      {!isBlank(text) &&
        rooms.map(({ room, link: { sharedNote } }) => {
          const state = sharedNote === null ? 'share' : sharedNote === text ? 'shared' : 'update';
          return (
            <Button
              key={room.id}
              variant="secondary"
              icon={state === 'shared' ? 'checkmark' : 'people-outline'}
              label={t(state, { room: room.name })}
              disabled={state === 'shared'}
              onPress={() => void attempt(shareNote(record.id, room.id, text))}
            />
          );
        })}
      <Notice kind="error" message={failure} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ note: { gap: space.sm } }));
