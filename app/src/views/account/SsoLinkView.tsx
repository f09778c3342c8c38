import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EntryForm } from '@/components/account/EntryForm';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { servingOrigin } from '@/device/servingOrigin';
import { openInApp } from '@/device/thisDevice';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { signInFromLink } from '@/sync/entry';
import { shortAddress } from '@/utils/serverAddress';
import type { AcceptLinkFormProps } from './AcceptLinkForm';

/** What a link opens in place of the password form, where single sign-on is the only way. */
export function SsoLinkView({ serverUrl, link }: AcceptLinkFormProps): ReactElement {
  const { t } = useTranslation(['signIn', 'account']);
  const { email, organisationName } = link;
  const { submit, busy, failure } = useSubmit(useForm(), () => signInFromLink(serverUrl, email));
  return (
    <EntryForm
      title={t(link.purpose === 'invite' ? 'account:link.inviteTitle' : 'link.title', { organisationName })}
      intro={t('link.intro', { email, organisationName })}
    >
      {!servingOrigin && <Notice message={t('account:link.onServer', { host: shortAddress(serverUrl) })} />}
      <Notice kind="error" message={failure} />
      <Button label={t('link.submit')} busy={busy} onPress={submit} />
      {openInApp && <Button compact variant="link" label={t('account:link.openApp')} onPress={openInApp} />}
    </EntryForm>
  );
}
