import { passwordChangeSchema } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { currentPasswordInput } from '@/components/account/fieldProps';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { CredentialsForm } from '@/device/CredentialsForm';
import { useMe } from '@/hooks/session/useMe';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { blameField } from '@/hooks/security/blameField';

export interface ConfirmPasswordFormProps {
  /** A `forbidden` refusal means that the password is wrong. */
  onConfirm: (password: string) => Promise<void>;
  hint?: string;
  action?: string;
}

const resolver = zodResolver(passwordChangeSchema.pick({ currentPassword: true }));

/** Asks for my password before the ways into my account change. */
export function ConfirmPasswordForm({ onConfirm, hint, action }: ConfirmPasswordFormProps): ReactElement {
  const { t } = useTranslation('signIn', { keyPrefix: 'confirm' });
  const email = useMe()?.user.email;
  const form = useForm({ resolver, defaultValues: { currentPassword: '' } });
  const { submit, busy, failure } = useSubmit(form, ({ currentPassword }) =>
    onConfirm(currentPassword).catch(blameField(form, 'currentPassword')),
  );
  return (
    <CredentialsForm email={email}>
      <FormField
        {...currentPasswordInput}
        autoFocus
        control={form.control}
        name="currentPassword"
        label={t('password')}
        hint={hint ?? t('why')}
        onSubmitEditing={submit}
      />
      <Notice kind="error" message={failure} />
      <Button label={action ?? t('submit')} busy={busy} onPress={submit} />
    </CredentialsForm>
  );
}
