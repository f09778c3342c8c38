import type { Contact, Conversation } from '@bpc/protocol';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { SettingRow } from '@/components/common/SettingRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { SearchedList } from '@/components/customers/SearchedList';
import { useAttempt } from '@/hooks/calls/useAttempt';
import { useNameSearch } from '@/hooks/conversations/useNameSearch';
import { useCustomerActions } from '@/hooks/customers/useCustomerActions';
import { takesPostsFrom } from '@/hooks/customers/useLinkedRooms';
import { useConversations } from '@/hooks/messaging/useConversations';
import { useMyId } from '@/hooks/session/useWorkspace';

interface RoomPickerProps {
  contact: Contact;
  onLinked: () => void;
}

const nameOf = ({ name }: Conversation): string => name ?? '';

/** Links a contact, or their whole company, to one of my rooms. */
export function RoomPicker({ contact: { id: contactId, company }, onLinked }: RoomPickerProps): ReactElement {
  const { t } = useTranslation('customers', { keyPrefix: 'contact' });
  const [query, setQuery] = useState('');
  const [everyone, setEveryone] = useState(false);
  const myId = useMyId();
  const { link } = useCustomerActions();
  const { failure, attempt } = useAttempt();
  const conversations = useConversations();
  const mine = useMemo(() => conversations.filter((room) => takesPostsFrom(room, myId)), [conversations, myId]);
  const rooms = useNameSearch(mine, nameOf, query);
  const pick = (roomId: string): void =>
    void attempt(link(roomId, { contactId, scope: everyone ? 'company' : 'contact' })).then(
      (done) => done && onLinked(),
    );
  return (
    <SearchedList label={t('findRoom')} query={query} onQuery={setQuery} failure={failure}>
      {company ? (
        <SwitchRow
          icon="business-outline"
          label={t('everyoneAt', { company })}
          value={everyone}
          onChange={setEveryone}
        />
      ) : null}
      {rooms.length === 0 && <EmptyState icon="people-outline" message={t('noRoom')} />}
      {rooms.map(({ id, name }) => (
        <SettingRow key={id} icon="people-outline" label={name ?? ''} onPress={() => pick(id)} />
      ))}
    </SearchedList>
  );
}
