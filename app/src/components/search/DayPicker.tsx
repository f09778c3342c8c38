import { lightFormat } from 'date-fns/lightFormat';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentInput } from '@/device/MomentInput';
import { Button } from '../common/Button';

interface DayPickerProps {
  /** Gets the day as 2027-03-10. */
  onPick: (day: string) => void;
}

/** Asks for a day, with the system's own picker. */
export function DayPicker({ onPick }: DayPickerProps): ReactElement {
  const { t } = useTranslation('search');
  const [day, setDay] = useState(() => new Date());
  const complete = /^\d{4}$/.test(String(day.getFullYear()));
  return (
    <>
      <MomentInput dayOnly label={t('day')} value={day} onChange={setDay} />
      <Button label={t('apply')} disabled={!complete} onPress={() => onPick(lightFormat(day, 'yyyy-MM-dd'))} />
    </>
  );
}
