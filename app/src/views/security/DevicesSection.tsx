import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceRow } from '@/components/security/DeviceRow';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { useDevices } from '@/hooks/security/useDevices';
import { Unanswered } from '../shell/Unanswered';

interface DevicesSectionProps {
  /** Mine, or for an administrator a colleague's. */
  userId: string;
}

/** Where a person is signed in, with this device first. */
export function DevicesSection({ userId }: DevicesSectionProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'devices' });
  const { request, signOut } = useDevices(userId);
  const { data } = request;
  const devices = data && [...data.items].sort((a, b) => Number(b.current) - Number(a.current));
  return (
    <Section title={t('section')}>
      {devices?.map((device) => (
        <DeviceRow key={device.id} device={device} onSignOut={signOut} />
      ))}
      {devices?.length === 0 && <SettingRow icon="phone-portrait-outline" label={t('none')} />}
      {!devices && <Unanswered request={request} />}
    </Section>
  );
}
