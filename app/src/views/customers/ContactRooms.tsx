import { type Contact, routes } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { Sheet } from '@/components/common/Sheet';
import { useLinkedRooms } from '@/hooks/customers/useLinkedRooms';
import { useRequest } from '@/hooks/session/useRequest';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { RoomPicker } from './RoomPicker';

interface ContactRoomsProps {
  contact: Contact;
}

/** On a contact's screen: those of my rooms that are linked to them, and the way to link another. */
export function ContactRooms({ contact }: ContactRoomsProps): ReactElement {
  const { t } = useTranslation('customers', { keyPrefix: 'contact' });
  const goTo = useGoTo();
  const [picking, setPicking] = useState(false);
  const request = useRequest(routes.listContactRooms, { params: { id: contact.id } });
  const rooms = useLinkedRooms(request.data?.items);
  return (
    <Section title={t('title')}>
      {!request.data && request.isError && (
        <SettingRow icon="refresh" label={t('failed')} detail={t('retry')} onPress={() => void request.refetch()} />
      )}
      {rooms.map(({ room: { id, name }, link }) => (
        <SettingRow
          key={id}
          chevron
          icon="people-outline"
          label={name ?? ''}
          detail={link.contactId ? undefined : t('everyoneAt', { company: link.name })}
          onPress={() => goTo('Conversation', { conversationId: id })}
        />
      ))}
      <SettingRow chevron icon="link-outline" label={t('link')} onPress={() => setPicking(true)} />
      <Sheet tall visible={picking} title={t('link')} onClose={() => setPicking(false)}>
        <RoomPicker contact={contact} onLinked={() => setPicking(false)} />
      </Sheet>
    </Section>
  );
}
