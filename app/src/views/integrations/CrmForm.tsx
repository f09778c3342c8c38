import { type CrmConnection, crmConnectionSchema, type CrmProvider } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { addressInput, newPasswordInput } from '@/components/account/fieldProps';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { FormFoot } from '@/components/common/FormFoot';
import { FormScroll } from '@/components/common/FormScroll';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import type { Crm } from '@/hooks/integrations/useCrm';
import { useCrmActions } from '@/hooks/integrations/useCrmActions';
import { useDiscardGuard } from '@/hooks/rooms/useDiscardGuard';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { type CrmField, crmFields, secretFields } from './crmFields';

interface CrmFormProps {
  provider: CrmProvider;
  /** The CRM whose settings are being changed. */
  saved?: Crm;
  onDone: (integrationId: string) => void;
}

const plainInput = { ...addressInput, autoComplete: 'off' } as const;

function inputFor(field: CrmField): object {
  if (secretFields.includes(field)) return newPasswordInput;
  return field === 'url' ? plainInput : { ...plainInput, inputMode: 'text' };
}

/** A CRM's address and secret. The server tests them, and saves nothing unless they work. */
export function CrmForm({ provider, saved, onDone }: CrmFormProps): ReactElement {
  const { t } = useTranslation('integrations', { keyPrefix: 'form' });
  const { connect } = useCrmActions();
  const [doneId, setDoneId] = useState<string>();
  const fields: CrmField[] = crmFields[provider];
  const blanks = Object.fromEntries(fields.map((field) => [field, '']));
  const form = useForm<z.input<typeof crmConnectionSchema>, unknown, CrmConnection>({
    resolver: zodResolver(crmConnectionSchema),
    defaultValues: { ...blanks, ...saved?.crm.settings, provider } as CrmConnection,
  });
  const { submit, busy, failure } = useSubmit(form, async (body) => setDoneId((await connect(body, saved?.id)).id));
  useDiscardGuard(form.formState.isDirty && !doneId, { title: t('discard') });
  // It waits for a render, by which the guard is down.
  useEffect(() => {
    if (doneId) onDone(doneId);
  }, [doneId, onDone]);
  return (
    <>
      <FormScroll>
        <Text tone="secondary">{t(saved ? 'again' : `intro.${provider}`)}</Text>
        {fields.map((field) => (
          <FormField
            key={field}
            {...inputFor(field)}
            control={form.control}
            name={field}
            label={t(`labels.${field}`)}
            hint={t(field === 'url' ? `addressHints.${provider}` : `hints.${field}`)}
            onSubmitEditing={submit}
          />
        ))}
      </FormScroll>
      <FormFoot width="form">
        <Notice kind="error" message={failure} />
        <Button label={t(saved ? 'save' : 'connect')} busy={busy} onPress={submit} />
      </FormFoot>
    </>
  );
}
