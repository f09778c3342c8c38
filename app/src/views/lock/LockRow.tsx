import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { SettingRow } from '@/components/common/SettingRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { deviceLock } from '@/device/deviceLock';
import { saveLockChoice, useLock } from '@/stores/lockStore';
import { notify } from '@/utils/notify';

/** My switch for the app lock. Either way, it first asks the phone who is holding it. */
export function LockRow(): ReactElement {
  const { t } = useTranslation('lock');
  const { chosen, required } = useLock();
  const row = { icon: 'lock-closed-outline', label: t('title') } as const;
  if (!deviceLock || required) return <SettingRow {...row} detail={t(deviceLock ? 'required' : 'forPhones')} />;
  async function change(wanted: boolean): Promise<void> {
    const proof = await deviceLock?.prove(t('confirm'));
    if (proof === 'noCode' && wanted) notify(t('noCode.optional'), 'error');
    else if (proof !== 'refused') await saveLockChoice({ chosen: wanted });
  }
  return (
    <SwitchRow
      {...row}
      detail={t('detail')}
      value={chosen}
      onChange={(wanted) => void change(wanted).catch(notifyFailure)}
    />
  );
}
