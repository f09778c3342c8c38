import { ssoConnectionSchema, type SsoConnection } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addressInput, newPasswordInput } from '@/components/account/fieldProps';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { useSsoActions } from '@/hooks/admin/useSsoActions';
import { useDiscardGuard } from '@/hooks/rooms/useDiscardGuard';
import { useSubmit } from '@/hooks/shell/useSubmit';

interface SsoFormProps {
  saved?: Omit<SsoConnection, 'clientSecret'>;
  /** The saved secret cannot be kept. */
  needsSecret?: boolean;
  onDone: () => void;
}

/** The three values that a provider gives out. The server checks the address before it saves them. */
export function SsoForm({ saved, needsSecret, onDone }: SsoFormProps): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const { connect } = useSsoActions();
  const kept = needsSecret ? undefined : saved;
  const schema = ssoConnectionSchema.refine(({ issuer, clientSecret }) => clientSecret || issuer === kept?.issuer, {
    path: ['clientSecret'],
    error: t('sso.secretMissing'),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { issuer: saved?.issuer ?? '', clientId: saved?.clientId ?? '', clientSecret: '' },
  });
  useDiscardGuard(form.formState.isDirty);
  const { submit, busy, failure } = useSubmit(form, (connection) => connect(connection).then(onDone));
  const field = { control: form.control, onSubmitEditing: submit };
  const plainField = { ...field, ...addressInput, autoComplete: 'off' } as const;
  return (
    <>
      <FormField {...plainField} name="issuer" label={t('sso.issuer')} hint={t('sso.issuerHint')} />
      <FormField {...plainField} inputMode="text" name="clientId" label={t('sso.clientId')} />
      <FormField
        {...field}
        {...newPasswordInput}
        name="clientSecret"
        label={t('sso.secret')}
        hint={t(kept ? 'sso.secretKept' : 'sso.secretHint')}
      />
      <Notice kind="error" message={failure} />
      <Button label={t('sso.save')} busy={busy} onPress={submit} />
      {saved && <Button variant="secondary" label={t('common:cancel')} onPress={onDone} />}
    </>
  );
}
