import { type DaysOff, daysOffSchema } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Sheet } from '../common/Sheet';
import { DayField } from './DayField';

interface DaysOffSheetProps {
  visible: boolean;
  title: string;
  onAdd: (spell: DaysOff) => void;
  onClose: () => void;
}

const resolver = zodResolver(daysOffSchema);

function justToday(): DaysOff {
  const today = lightFormat(new Date(), 'yyyy-MM-dd');
  return { from: today, to: today, name: '' };
}

/** Asks for a spell of days. What was entered is still there when it is opened again. */
export function DaysOffSheet({ onAdd, ...sheet }: DaysOffSheetProps): ReactElement {
  const { t } = useTranslation('hours', { keyPrefix: 'daysOff' });
  const form = useForm({ resolver, defaultValues: justToday() });
  const { control } = form;
  const first = useController({ control, name: 'from' });
  const last = useController({ control, name: 'to' });
  const { submit } = useSubmit(form, async ({ name, ...days }) => {
    onAdd({ ...days, ...(name && { name }) });
    form.reset(justToday());
    sheet.onClose();
  });
  function moveFirst(day: string): void {
    // One day stays one day, until a last day is chosen.
    if (last.field.value === first.field.value || last.field.value < day) last.field.onChange(day);
    first.field.onChange(day);
  }
  return (
    <Sheet {...sheet}>
      <DayField
        label={t('first')}
        value={first.field.value}
        error={first.fieldState.error?.message}
        onChange={moveFirst}
      />
      <DayField
        label={t('last')}
        value={last.field.value}
        error={last.fieldState.error?.message}
        onChange={last.field.onChange}
      />
      <FormField control={control} name="name" label={t('name')} onSubmitEditing={submit} />
      <Button label={t('confirm')} onPress={submit} />
    </Sheet>
  );
}
