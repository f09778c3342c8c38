import { routes } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isRefusedAs } from '@/api/failure';
import { EntryForm } from '@/components/account/EntryForm';
import { codeInput, nameInput } from '@/components/account/fieldProps';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { FactorOfferSteps } from '@/components/security/FactorOfferSteps';
import { servingOrigin } from '@/device/servingOrigin';
import { openInApp } from '@/device/thisDevice';
import { blameField } from '@/hooks/security/blameField';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { acceptLink, describeLink } from '@/sync/entry';
import { shortAddress } from '@/utils/serverAddress';
import type { PersonalLink } from './LinkGate';

export interface AcceptLinkFormProps {
  serverUrl: string;
  token: string;
  link: PersonalLink;
}

/** Chooses a password, on joining or after a reset, and signs in. */
export function AcceptLinkForm({ serverUrl, token, link }: AcceptLinkFormProps): ReactElement {
  const { t } = useTranslation(['account', 'signIn']);
  const { purpose, email, organisationName, displayName, needsCode } = link;
  const [offer, setOffer] = useState(link.offer);
  const form = useForm({
    resolver: zodResolver(routes.acceptLink.body),
    defaultValues: { token, displayName, password: '', code: '' },
  });
  /** The offer has run out, or a second factor has only just become required. What was typed stays. */
  async function renewOffer(error: unknown): Promise<never> {
    const fresh = isRefusedAs(error, 'conflict') && (await describeLink(serverUrl, token));
    if (fresh && fresh.purpose !== 'setup') setOffer(fresh.offer);
    throw error;
  }
  const { submit, busy, failure } = useSubmit(form, (values) =>
    acceptLink(serverUrl, { ...values, ticket: offer?.ticket })
      .catch(renewOffer)
      .catch(needsCode || offer ? blameField(form, 'code') : undefined),
  );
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
      {offer && (
        <>
          <FactorOfferSteps key={offer.ticket} offer={offer} organisationName={organisationName} />
          <FormField
            {...field}
            {...codeInput}
            inputMode="numeric"
            name="code"
            label={t('signIn:twoStep.code')}
            hint={t('signIn:twoStep.codeHint')}
          />
        </>
      )}
      {needsCode && !offer && (
        <FormField
          {...field}
          {...codeInput}
          name="code"
          label={t('signIn:link.code')}
          hint={t('signIn:link.codeHint')}
        />
      )}
      <Notice kind="error" message={failure} />
      <Button label={t(`link.${purpose}Submit`)} busy={busy} onPress={submit} />
      {openInApp && <Button compact variant="link" label={t('link.openApp')} onPress={openInApp} />}
    </EntryForm>
  );
}
