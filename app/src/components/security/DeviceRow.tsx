import type { Device } from '@bpc/protocol';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/stores/confirmStore';
import { Button } from '../common/Button';
import { SettingRow } from '../common/SettingRow';
import { Text } from '../common/Text';

const icons = {
  ios: 'phone-portrait-outline',
  android: 'phone-portrait-outline',
  web: 'globe-outline',
  api: 'terminal-outline',
} as const;

/** The server notes a device's use only this often. */
const recentMinutes = 10;

interface DeviceRowProps {
  device: Device;
  onSignOut: (device: Device) => Promise<void>;
}

/** A signed-in device, and unless it is this one, a button that signs it out. */
export function DeviceRow({ device, onSignOut }: DeviceRowProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'devices' });
  const [busy, setBusy] = useState(false);
  const { platform, lastSeenAt, current } = device;
  const kind = t(`platforms.${platform}`);
  const name = device.name || kind;
  const seen =
    differenceInMinutes(new Date(), lastSeenAt) < recentMinutes
      ? t('seenRecently')
      : t('seen', { ago: formatDistanceToNowStrict(lastSeenAt, { addSuffix: true }) });
  async function ask(): Promise<void> {
    const question = { title: t('question', { name }), message: t('warning'), confirmLabel: t('signOut') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    setBusy(true);
    await onSignOut(device);
    setBusy(false);
  }
  return (
    <SettingRow
      icon={icons[platform]}
      label={name}
      detail={current ? kind : seen}
      trailing={
        current ? (
          <Text variant="label" tone="accent">
            {t('current')}
          </Text>
        ) : (
          <Button
            compact
            variant="secondary"
            label={t('signOut')}
            spokenLabel={t('signOutNamed', { name })}
            busy={busy}
            onPress={() => void ask()}
          />
        )
      }
    />
  );
}
