import { passwordChangeSchema, routes } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { currentPasswordInput } from '@/components/account/fieldProps';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { Sheet } from '@/components/common/Sheet';
import { CredentialsForm } from '@/device/CredentialsForm';
import { blameField } from '@/hooks/security/blameField';
import { useSecurity } from '@/hooks/security/useSecurity';
import { useMe } from '@/hooks/session/useMe';
import { useApi } from '@/hooks/session/useWorkspace';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { notify } from '@/utils/notify';

const resolver = zodResolver(passwordChangeSchema);

/** Changing my password, in a sheet. Closing it forgets what was typed, which others must not find there. */
export function PasswordSection(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'password' });
  const api = useApi();
  const email = useMe()?.user.email ?? '';
  const { hasPassword = true, ssoOnly } = useSecurity() ?? {};
  const [open, setOpen] = useState(false);
  const form = useForm({ resolver, defaultValues: { currentPassword: '', newPassword: '' } });
  function close(): void {
    setOpen(false);
    form.reset();
  }
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    try {
      await api.call(routes.changePassword, { body });
    } catch (error) {
      return blameField(form, 'currentPassword')(error);
    }
    close();
    notify(t('changed'));
  });
  return (
    <Section title={t('section')}>
      {ssoOnly ? (
        <SettingRow icon="business-outline" label={t('ssoOnly')} detail={t('ssoOnlyDetail')} />
      ) : hasPassword ? (
        <SettingRow
          chevron
          icon="key-outline"
          label={t('change')}
          detail={t('changeDetail')}
          onPress={() => setOpen(true)}
        />
      ) : (
        <SettingRow icon="key-outline" label={t('none')} detail={t('noneDetail')} />
      )}
      <Sheet visible={open} title={t('change')} onClose={close}>
        <CredentialsForm email={email}>
          <FormField
            {...currentPasswordInput}
            autoFocus
            control={form.control}
            name="currentPassword"
            label={t('current')}
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <NewPasswordField control={form.control} name="newPassword" label={t('new')} onSubmitEditing={submit} />
          <Notice kind="error" message={failure} />
          <Button label={t('change')} busy={busy} onPress={submit} />
        </CredentialsForm>
      </Sheet>
    </Section>
  );
}
