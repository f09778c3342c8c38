import { newPersonSchema } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { emailInput, nameInput } from '@/components/account/fieldProps';
import { InvitationSheet } from '@/components/staff/InvitationSheet';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { FormScroll } from '@/components/common/FormScroll';
import { Notice } from '@/components/common/Notice';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { useDiscardGuard } from '@/hooks/rooms/useDiscardGuard';
import { useInvite } from '@/hooks/staff/useInvite';
import { useSubmit } from '@/hooks/shell/useSubmit';

/** The form for one more colleague. */
export function InvitePeopleView(): ReactElement {
  const { t } = useTranslation('account');
  const { invite, made, dismiss } = useInvite();
  const form = useForm({
    resolver: zodResolver(newPersonSchema),
    defaultValues: { displayName: '', email: '', role: 'member' },
  });
  useDiscardGuard(form.formState.isDirty);
  const { field: role } = useController({ control: form.control, name: 'role' });
  const { submit, busy, failure } = useSubmit(form, async (person) => {
    await invite(person);
    form.reset();
  });
  // These are someone else's details, so the browser must not offer mine.
  const field = { control: form.control, onSubmitEditing: submit, autoComplete: 'off' } as const;
  return (
    <FormScroll>
      <Text tone="secondary">{t('invite.intro')}</Text>
      <FormField {...nameInput} {...field} name="displayName" label={t('invite.name')} />
      <FormField {...emailInput} {...field} name="email" label={t('fields.email')} />
      <SwitchRow
        label={t('invite.admin')}
        detail={t('invite.adminDetail')}
        value={role.value === 'admin'}
        onChange={(admin) => role.onChange(admin ? 'admin' : 'member')}
      />
      <Notice kind="error" message={failure} />
      <Button label={t('invite.submit')} busy={busy} onPress={submit} />
      {made && <InvitationSheet {...made} onClose={dismiss} />}
    </FormScroll>
  );
}
