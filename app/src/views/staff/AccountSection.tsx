import type { Person } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { InvitationSheet } from '@/components/staff/InvitationSheet';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { NumberRow } from '@/components/staff/NumberRow';
import { useMyId } from '@/hooks/session/useWorkspace';
import { useInvite } from '@/hooks/staff/useInvite';
import { useStaff } from '@/hooks/staff/useStaff';
import { confirm } from '@/stores/confirmStore';

interface AccountSectionProps {
  person: Person;
}

/** A colleague's role, number and invitation. */
export function AccountSection({ person }: AccountSectionProps): ReactElement {
  const { t } = useTranslation(['staff', 'account']);
  const { update } = useStaff();
  const { invite, made, dismiss } = useInvite();
  const { id, role, businessNumber, account } = person;
  const isMe = id === useMyId();

  async function setAdministrator(admin: boolean): Promise<void> {
    const question = {
      title: t('person.stepDownTitle'),
      message: t('person.stepDownMessage'),
      confirmLabel: t('person.stepDown'),
      destructive: true,
    };
    if (!isMe || (await confirm(question))) await update(id, { role: admin ? 'admin' : 'member' });
  }

  return (
    <Section title={t('person.account')}>
      <NumberRow
        label={t('numbers.own')}
        number={businessNumber}
        onSave={(typed) => update(id, { businessNumber: typed })}
      />
      <SwitchRow
        label={t('account:invite.admin')}
        detail={t('account:invite.adminDetail')}
        value={role === 'admin'}
        onChange={(admin) => void setAdministrator(admin).catch(notifyFailure)}
      />
      {account === 'invited' && (
        <SettingRow
          icon="link-outline"
          label={t('person.renew')}
          detail={t('person.renewDetail')}
          onPress={() => void invite(person).catch(notifyFailure)}
        />
      )}
      {made && <InvitationSheet {...made} onClose={dismiss} />}
    </Section>
  );
}
