import { type DaysOff, limits } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '@/i18n/direction';
import { wallText } from '@/utils/dutyTime';
import { IconButton } from '../common/IconButton';
import { SettingRow } from '../common/SettingRow';
import { DaysOffSheet } from './DaysOffSheet';

interface DaysOffEditorProps {
  spells: DaysOff[];
  /** The organisation's, which are listed too and cannot be changed here. */
  holidays?: DaysOff[];
  addLabel: string;
  onChange: (spells: DaysOff[]) => void;
}

/** Days off or holidays, by date. */
export function DaysOffEditor({ spells, holidays = [], addLabel, onChange }: DaysOffEditorProps): ReactElement {
  const { t } = useTranslation(['hours', 'common']);
  const [adding, setAdding] = useState(false);
  const byDate = [...holidays, ...spells].sort((a, b) => a.from.localeCompare(b.from));
  return (
    <>
      {byDate.map((spell, index) => {
        const [from, to] = [wallText('date', spell.from), wallText('date', spell.to)];
        const days = from === to ? from : t('daysOff.span', { from, to });
        const isFixed = holidays.includes(spell);
        return (
          <SettingRow
            key={index}
            icon={isFixed ? 'business-outline' : 'calendar-outline'}
            label={days}
            detail={joinFacts([spell.name, isFixed && t('daysOff.holiday')])}
            beside={
              !isFixed && (
                <IconButton
                  icon="close"
                  size="md"
                  tone="secondary"
                  label={t('common:remove', { name: days })}
                  onPress={() => onChange(spells.filter((other) => other !== spell))}
                />
              )
            }
          />
        );
      })}
      <SettingRow
        icon="add"
        label={addLabel}
        disabled={spells.length >= limits.daysOff}
        onPress={() => setAdding(true)}
      />
      <DaysOffSheet
        visible={adding}
        title={addLabel}
        onAdd={(spell) => onChange([...spells, spell])}
        onClose={() => setAdding(false)}
      />
    </>
  );
}
