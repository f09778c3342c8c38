import { isGone, type Person } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { FormScroll } from '@/components/common/FormScroll';
import { Notice } from '@/components/common/Notice';
import { SettingRow } from '@/components/common/SettingRow';
import { DevicesSection } from '../security/DevicesSection';
import { ResetLinkSection } from '../security/ResetLinkSection';
import { SsoAccountSection } from '../security/SsoAccountSection';
import { AccountSection } from './AccountSection';
import { LeavingSection } from './LeavingSection';

interface PersonViewProps {
  person: Person;
}

/** All that an administrator can see and do about one colleague. */
export function PersonView({ person }: PersonViewProps): ReactElement {
  const { t } = useTranslation('staff', { keyPrefix: 'person' });
  const { id, displayName, title, email, account } = person;
  return (
    <FormScroll>
      <SettingRow
        leading={<Avatar userId={id} name={displayName} size="xl" />}
        label={displayName}
        detail={title ? `${title}\n${email}` : email}
      />
      {person.invitationFailed ? (
        <Notice kind="error" message={t('mailFailed')} />
      ) : (
        (account === 'invited' || account === 'deactivated') && <Notice message={t(account)} />
      )}
      {!isGone(person) && <AccountSection person={person} />}
      <ResetLinkSection person={person} />
      {account === 'active' && <SsoAccountSection person={person} />}
      {account === 'active' && <DevicesSection userId={id} />}
      <LeavingSection person={person} />
    </FormScroll>
  );
}
