import { notANumber, spamFormSchema } from '@bpc/protocol';
import { parseParty } from '@bpc/protocol/numbers';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { useSpamActions } from '@/hooks/contacts/useSpamActions';
import { useDiscardGuard } from '@/hooks/rooms/useDiscardGuard';
import { useMe } from '@/hooks/session/useMe';
import { useSubmit } from '@/hooks/shell/useSubmit';

/** Adds a number to the spam list. */
export function SpamForm(): ReactElement {
  const { t } = useTranslation('contacts', { keyPrefix: 'spam' });
  const { add } = useSpamActions();
  const country = useMe()?.organisation.country;
  const schema = spamFormSchema.refine(({ number }) => parseParty(number, country), {
    path: ['number'],
    message: notANumber,
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { number: '', note: '' } });
  useDiscardGuard(form.formState.isDirty);
  const { submit, busy, failure } = useSubmit(form, async ({ number, note }) => {
    await add(number, note);
    form.reset();
  });
  const field = { control: form.control, autoComplete: 'off', onSubmitEditing: submit } as const;
  return (
    <>
      <FormField {...field} name="number" label={t('number')} inputMode="tel" />
      <FormField {...field} name="note" label={t('note')} />
      <Notice kind="error" message={failure} />
      <Button label={t('add')} busy={busy} onPress={submit} />
    </>
  );
}
