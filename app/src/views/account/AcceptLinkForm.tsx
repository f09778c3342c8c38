import { routes } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EntryForm } from '@/components/account/EntryForm';
import { nameInput } from '@/components/account/fieldProps';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { servingOrigin } from '@/device/servingOrigin';
import { openInApp } from '@/device/thisDevice';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { acceptLink } from '@/sync/entry';
import { shortAddress } from '@/utils/serverAddress';
import type { PersonalLink } from './LinkGate';

export interface AcceptLinkFormProps {
  serverUrl: string;
  token: string;
  link: PersonalLink;
}

/** Chooses a password, on joining or after a reset, and signs in. */
export function AcceptLinkForm({ serverUrl, token, link }: AcceptLinkFormProps): ReactElement {
  const { t } = useTranslation('account');
  const { purpose, email, organisationName, displayName } = link;
  const form = useForm({
    resolver: zodResolver(routes.acceptLink.body),
    defaultValues: { token, displayName, password: '' },
  });
  const { submit, busy, failure } = useSubmit(form, (values) => acceptLink(serverUrl, values));
  const field = { control: form.control, onSubmitEditing: submit };
  return (
    <EntryForm
      email={email}
      title={t(`link.${purpose}Title`, { organisationName })}
      intro={t(`link.${purpose}Intro`, { email, organisationName })}
    >
      {/* The phone app has no address bar to show who gets the password. */}
      {!servingOrigin && <Notice message={t('link.onServer', { host: shortAddress(serverUrl) })} />}
      {purpose === 'invite' && <FormField {...field} {...nameInput} name="displayName" label={t('fields.yourName')} />}
      <NewPasswordField {...field} name="password" />
      <Notice kind="error" message={failure} />
      <Button label={t(`link.${purpose}Submit`)} busy={busy} onPress={submit} />
      {openInApp && <Button compact variant="link" label={t('link.openApp')} onPress={openInApp} />}
    </EntryForm>
  );
}
