import type { Conversation, RoomCustomer } from '@bpc/protocol';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, notifyFailure } from '@/api/describeFailure';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { Sheet } from '@/components/common/Sheet';
import { useCustomerActions } from '@/hooks/customers/useCustomerActions';
import { takesPostsFrom } from '@/hooks/customers/useLinkedRooms';
import { useRoomCustomers } from '@/hooks/customers/useRoomCustomers';
import { useMyId } from '@/hooks/session/useWorkspace';
import { confirm } from '@/stores/confirmStore';
import { CustomerPicker } from './CustomerPicker';
import { SharingSwitch } from './SharingSwitch';

interface CustomersSectionProps {
  room: Conversation;
}

/** In Room settings: the linked customers, and my choice to share my calls with each. */
export function CustomersSection({ room }: CustomersSectionProps): ReactElement | null {
  const { t } = useTranslation('customers');
  const [picking, setPicking] = useState(false);
  const { data, error } = useRoomCustomers(room);
  const actions = useCustomerActions();
  const mayLink = takesPostsFrom(room, useMyId());
  const customers = data?.items ?? [];
  if (!mayLink && customers.length === 0) return null;

  async function unlink({ id, name }: RoomCustomer): Promise<void> {
    const question = { title: t('room.unlinkQuestion', { name }), message: t('room.unlinkDetail') };
    if (await confirm({ ...question, confirmLabel: t('room.unlinkAction'), destructive: true }))
      await actions.unlink(id);
  }
  return (
    <Section title={t('room.title')}>
      <Notice kind="error" message={error && !data ? describeFailure(error) : undefined} />
      {customers.map((customer) => {
        const { id, name, contactId, gone, numbers } = customer;
        const remove = (): void => void unlink(customer).catch(notifyFailure);
        return (
          <Fragment key={id}>
            <SettingRow
              icon={contactId ? 'person-outline' : 'business-outline'}
              label={name}
              detail={gone ? t('room.gone') : contactId ? numbers[0]?.shown : t('room.company')}
              beside={mayLink && <IconButton icon="close" label={t('room.unlink', { name })} onPress={remove} />}
            />
            {(customer.sharing || (mayLink && !gone)) && (
              <SharingSwitch link={customer} label={t('sharing.label', { name })} />
            )}
          </Fragment>
        );
      })}
      {mayLink && (
        <SettingRow
          chevron
          icon="link-outline"
          label={t('room.link')}
          detail={customers.length === 0 ? t('room.explanation') : undefined}
          onPress={() => setPicking(true)}
        />
      )}
      <Sheet tall visible={picking} title={t('room.link')} onClose={() => setPicking(false)}>
        <CustomerPicker conversationId={room.id} onLinked={() => setPicking(false)} />
      </Sheet>
    </Section>
  );
}
