import { formatNumber } from '@bpc/protocol/numbers';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

interface NumberSheetProps {
  title: string;
  number: string | null;
  /** Null takes the number away. */
  onSave: (typed: string | null) => Promise<void>;
  onClose: () => void;
}

/** Sets or removes one number. The server reads it, since only it knows which are taken. */
export function NumberSheet({ title, number, onSave, onClose }: NumberSheetProps): ReactElement {
  const { t } = useTranslation('staff', { keyPrefix: 'numbers' });
  const form = useForm({ defaultValues: { typed: number ? formatNumber(number) : '' } });
  const { field } = useController({ control: form.control, name: 'typed' });
  const saving = useSubmit(form, ({ typed }) => onSave(typed.trim() || null).then(onClose));
  const removing = useSubmit(form, () => onSave(null).then(onClose));
  return (
    <Sheet visible title={title} onClose={onClose}>
      <TextField
        autoFocus
        inputMode="tel"
        autoComplete="off"
        label={t('field')}
        hint={t('hint')}
        error={saving.failure ?? removing.failure}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={saving.submit}
      />
      <Button label={t('save')} busy={saving.busy} onPress={saving.submit} />
      {number && <Button variant="secondary" label={t('remove')} busy={removing.busy} onPress={removing.submit} />}
    </Sheet>
  );
}
