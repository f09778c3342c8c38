import type { Conversation } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type RoomKind, RoomKindFields } from '@/components/rooms/RoomKindFields';
import { useUpdateRoom } from '@/hooks/rooms/useRoomChanges';
import { useSavedChoice } from '@/hooks/settings/useSavedChoice';
import { confirm } from '@/stores/confirmStore';

interface KindSectionProps {
  room: Conversation;
}

/** The owner's switches, saved as they are pressed. Opening a room reveals its history, so that asks first. */
export function KindSection({ room }: KindSectionProps): ReactElement {
  const { t } = useTranslation('rooms', { keyPrefix: 'access' });
  const { mutateAsync } = useUpdateRoom(room.id);
  const [pending, save] = useSavedChoice<Partial<RoomKind>>(`kind/${room.id}`, {}, mutateAsync);
  const change = async (choice: Partial<RoomKind>): Promise<void> => {
    const title = t('openTitle', { name: room.name ?? '' });
    const opening = choice.open && !room.open;
    if (!opening || (await confirm({ title, message: t('openMessage'), confirmLabel: t('openConfirm') }))) save(choice);
  };
  return <RoomKindFields kind={{ ...room, ...pending }} onChange={(choice) => void change(choice)} />;
}
