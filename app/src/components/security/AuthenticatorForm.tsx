import { type AuthenticatorSetUp, routes } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCloseGuard } from '@/hooks/automation/useCloseGuard';
import { blameField } from '@/hooks/security/blameField';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { codeInput } from '../account/fieldProps';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { AuthenticatorKey } from './AuthenticatorKey';

interface AuthenticatorFormProps {
  setUp: AuthenticatorSetUp;
  /** A `forbidden` refusal means that the code is wrong. */
  onConfirm: (code: string) => Promise<void>;
}

const resolver = zodResolver(routes.finishSecondFactor.body.pick({ code: true }));

/** A new key for an authenticator app, to scan or copy, and the code that proves that the app has it. */
export function AuthenticatorForm({ setUp, onConfirm }: AuthenticatorFormProps): ReactElement {
  const { t } = useTranslation('signIn', { keyPrefix: 'twoStep' });
  const form = useForm({ resolver, defaultValues: { code: '' } });
  const { submit, busy, failure } = useSubmit(form, ({ code }) => onConfirm(code).catch(blameField(form, 'code')));
  useCloseGuard('secret');
  return (
    <>
      <Text tone="secondary">{t('scan')}</Text>
      <AuthenticatorKey setUp={setUp} />
      <FormField
        {...codeInput}
        inputMode="numeric"
        control={form.control}
        name="code"
        label={t('code')}
        onSubmitEditing={submit}
      />
      <Notice kind="error" message={failure} />
      <Button label={t('turnOn')} busy={busy} onPress={submit} />
    </>
  );
}
