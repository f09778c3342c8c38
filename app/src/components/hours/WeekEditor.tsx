import type { Shift } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wallText } from '@/utils/dutyTime';
import { nextShift, officeDay, officeWeek, shiftsOn, weekdays, withDays } from '@/utils/week';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { CopyDaySheet } from './CopyDaySheet';
import { DayShifts } from './DayShifts';

interface WeekEditorProps {
  week: Shift[];
  onChange: (week: Shift[]) => void;
}

/** The shifts of a week: a person's own, or an organisation's usual ones. */
export function WeekEditor({ week, onChange }: WeekEditorProps): ReactElement {
  const { t } = useTranslation('hours', { keyPrefix: 'week' });
  const [copied, setCopied] = useState<number>();
  return (
    <View>
      {week.length === 0 && (
        <>
          <Text variant="small" tone="secondary">
            {t('none')}
          </Text>
          <Button
            compact
            variant="secondary"
            label={t('office', { from: wallText('time', officeDay.from), to: wallText('time', officeDay.to) })}
            onPress={() => onChange(officeWeek)}
          />
        </>
      )}
      {weekdays.map((day) => (
        <DayShifts
          key={day}
          day={day}
          shifts={shiftsOn(week, day)}
          isScheduled={week.length > 0}
          onChange={(shifts) => onChange(withDays(week, [day], shifts))}
          onAdd={() => onChange(withDays(week, [day], [...shiftsOn(week, day), nextShift(week, day)]))}
          onCopy={() => setCopied(day)}
        />
      ))}
      {copied !== undefined && (
        <CopyDaySheet
          day={copied}
          onClose={() => setCopied(undefined)}
          onCopy={(days) => {
            onChange(withDays(week, days, shiftsOn(week, copied)));
            setCopied(undefined);
          }}
        />
      )}
    </View>
  );
}
