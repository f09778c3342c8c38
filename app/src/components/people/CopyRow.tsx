import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { copyText } from '@/device/clipboard';
import { Icon, type IconName } from '../common/Icon';
import { SettingRow } from '../common/SettingRow';

interface CopyRowProps {
  icon: IconName;
  value: string;
  detail: string;
}

/** A detail that a press copies. It shows its own tick, because a sheet covers the usual notice. */
export function CopyRow({ value, ...row }: CopyRowProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const [copied, setCopied] = useState(false);
  const label = t(copied ? 'common:copied' : 'profile.copy');
  return (
    <SettingRow
      {...row}
      label={value}
      trailing={<Icon name={copied ? 'checkmark' : 'copy-outline'} size="sm" tone="secondary" label={label} />}
      onPress={() => void copyText(value).then(setCopied)}
    />
  );
}
