import { formatNumber } from '@bpc/protocol/numbers';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '../common/SettingRow';
import { NumberSheet } from './NumberSheet';

interface NumberRowProps {
  label: string;
  number: string | null;
  onSave: (typed: string | null) => Promise<void>;
}

/** Shows a number, and opens its editor. */
export function NumberRow({ label, number, onSave }: NumberRowProps): ReactElement {
  const { t } = useTranslation('staff');
  const [editing, setEditing] = useState(false);
  return (
    <>
      <SettingRow
        chevron
        icon="call-outline"
        label={label}
        detail={number ? formatNumber(number) : t('numbers.none')}
        onPress={() => setEditing(true)}
      />
      {editing && <NumberSheet title={label} number={number} onSave={onSave} onClose={() => setEditing(false)} />}
    </>
  );
}
