import { namedSchema } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCloseGuard } from '@/hooks/automation/useCloseGuard';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Notice } from '../common/Notice';

interface NameFormProps {
  hint: string;
  action: string;
  saved?: string;
  onSave: (name: string) => Promise<void>;
}

const resolver = zodResolver(namedSchema);

/** For what needs only a name: a token, or an incoming webhook. */
export function NameForm({ hint, action, saved = '', onSave }: NameFormProps): ReactElement {
  const { t } = useTranslation('automation');
  const form = useForm({ resolver, defaultValues: { name: saved } });
  useCloseGuard(form.formState.isDirty ? 'form' : undefined);
  const { submit, busy, failure } = useSubmit(form, ({ name }) => onSave(name));
  return (
    <>
      <FormField autoFocus control={form.control} name="name" label={t('name')} hint={hint} onSubmitEditing={submit} />
      <Notice kind="error" message={failure} />
      <Button label={action} busy={busy} onPress={submit} />
    </>
  );
}
