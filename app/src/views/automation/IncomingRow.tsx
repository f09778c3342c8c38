import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { appIcon } from '@/components/chat/AppSender';
import { SettingRow } from '@/components/common/SettingRow';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useEngine, useMyId } from '@/hooks/session/useWorkspace';
import { useGoTo } from '@/hooks/shell/useGoTo';

/** The row for incoming webhooks. Each belongs to a room, so it leads to the settings of one that I own. */
export function IncomingRow(): ReactElement {
  const { t } = useTranslation(['automation', 'plans']);
  const goTo = useGoTo();
  const myId = useMyId();
  const [picking, setPicking] = useState(false);
  const byId = useStore(useEngine().conversations.store, (state) => state.byId);
  const rooms = [...byId.values()].filter(
    ({ kind, ownerId, archived }) => kind === 'room' && ownerId === myId && !archived,
  );
  const label = t('plans:integrations.providers.webhook_in.label');
  function open(conversationId: string): void {
    setPicking(false);
    goTo('RoomSettings', { conversationId });
  }
  return (
    <>
      <SettingRow
        chevron
        icon={appIcon}
        label={label}
        detail={t('plans:integrations.providers.webhook_in.detail')}
        onPress={() => setPicking(true)}
      />
      <Sheet visible={picking} title={label} onClose={() => setPicking(false)}>
        <Text tone="secondary">{t(rooms.length > 0 ? 'incoming.pick' : 'incoming.noRooms')}</Text>
        <View>
          {rooms.map(({ id, name }) => (
            <SettingRow key={id} chevron icon="people-outline" label={name ?? ''} onPress={() => open(id)} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
