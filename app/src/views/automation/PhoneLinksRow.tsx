import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { SettingRow } from '@/components/common/SettingRow';
import { claimPhoneLinks } from '@/device/phoneLinks';

/** The row for `tel:` links. A browser never says whether its person agreed, so neither does this. */
export function PhoneLinksRow(): ReactElement {
  const { t } = useTranslation(['automation', 'plans']);
  const [asked, setAsked] = useState(false);
  const detail = t(asked ? 'tel.asked' : 'plans:integrations.providers.tel.detail');
  function ask(): void {
    claimPhoneLinks?.();
    setAsked(true);
  }
  return (
    <SettingRow
      icon="call-outline"
      label={t('plans:integrations.providers.tel.label')}
      detail={claimPhoneLinks ? detail : t('tel.elsewhere')}
      trailing={claimPhoneLinks && <Button compact variant="secondary" label={t('tel.use')} onPress={ask} />}
    />
  );
}
