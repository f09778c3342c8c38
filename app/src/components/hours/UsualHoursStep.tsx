import type { Shift } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../common/Section';
import { SettingRow } from '../common/SettingRow';
import { WeekEditor } from './WeekEditor';

interface UsualHoursStepProps {
  week?: Shift[];
  onChange: (hours: { shifts: Shift[] }) => void;
}

/** Set-up's offer to record the usual hours. It stays folded, and empty, unless it is taken up. */
export function UsualHoursStep({ week = [], onChange }: UsualHoursStepProps): ReactElement {
  const { t } = useTranslation('hours', { keyPrefix: 'usual' });
  const [open, setOpen] = useState(false);
  return (
    <Section title={t('optional')}>
      {open ? (
        <WeekEditor week={week} onChange={(shifts) => onChange({ shifts })} />
      ) : (
        <SettingRow
          chevron
          icon="time-outline"
          label={t('offer')}
          detail={t('offerDetail')}
          onPress={() => setOpen(true)}
        />
      )}
    </Section>
  );
}
