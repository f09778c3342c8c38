import { passwordChangeSchema } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isRefusedAs } from '@/api/failure';
import { currentPasswordInput } from '@/components/account/fieldProps';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { CredentialsForm } from '@/device/CredentialsForm';
import { useMe } from '@/hooks/session/useMe';
import { useSubmit } from '@/hooks/shell/useSubmit';

interface ConfirmPasswordSheetProps {
  /** A `forbidden` refusal means that the password is wrong. */
  onConfirm: (password: string) => Promise<void>;
  onClose: () => void;
}

const resolver = zodResolver(passwordChangeSchema.pick({ currentPassword: true }));

/** Asks for my password before a passkey is added. */
export function ConfirmPasswordSheet({ onConfirm, onClose }: ConfirmPasswordSheetProps): ReactElement {
  const { t } = useTranslation('signIn', { keyPrefix: 'confirm' });
  const email = useMe()?.user.email;
  const form = useForm({ resolver, defaultValues: { currentPassword: '' } });
  const { submit, busy, failure } = useSubmit(form, ({ currentPassword }) =>
    onConfirm(currentPassword).catch((error: unknown) => {
      if (!isRefusedAs(error, 'forbidden')) throw error;
      form.setError('currentPassword', { message: error.message }, { shouldFocus: true });
    }),
  );
  return (
    <Sheet visible title={t('title')} onClose={onClose}>
      <CredentialsForm email={email}>
        <FormField
          {...currentPasswordInput}
          autoFocus
          control={form.control}
          name="currentPassword"
          label={t('password')}
          hint={t('why')}
          onSubmitEditing={submit}
        />
        <Notice kind="error" message={failure} />
        <Button label={t('submit')} busy={busy} onPress={submit} />
      </CredentialsForm>
    </Sheet>
  );
}
