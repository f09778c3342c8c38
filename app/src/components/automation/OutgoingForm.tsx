import { type OutgoingWebhook, outgoingWebhookSchema, type WebhookEvent } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEventLabel } from '@/hooks/automation/useEventLabel';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { addressInput } from '../account/fieldProps';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';

interface OutgoingFormProps {
  offered: readonly WebhookEvent[];
  onSave: (webhook: OutgoingWebhook) => Promise<void>;
}

const resolver = zodResolver(outgoingWebhookSchema);

/** A new outgoing webhook's name, address and events. */
export function OutgoingForm({ offered, onSave }: OutgoingFormProps): ReactElement {
  const { t } = useTranslation('automation');
  const labelOf = useEventLabel();
  const form = useForm({ resolver, defaultValues: { name: '', url: '', events: [...offered] } });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'events' });
  const { submit, busy, failure } = useSubmit(form, onSave);
  return (
    <>
      <FormField autoFocus control={control} name="name" label={t('name')} hint={t('outgoing.nameHint')} />
      <FormField
        {...addressInput}
        control={control}
        name="url"
        label={t('webhooks.address')}
        hint={t('webhooks.addressHint')}
        onSubmitEditing={submit}
      />
      <Section title={t('webhooks.events')}>
        {offered.map((event) => (
          <SwitchRow
            key={event}
            label={labelOf(event)}
            value={field.value.includes(event)}
            onChange={(on) =>
              field.onChange(on ? [...field.value, event] : field.value.filter((each) => each !== event))
            }
          />
        ))}
      </Section>
      <Notice kind="error" message={fieldState.error?.message ?? failure} />
      <Button label={t('webhooks.save')} busy={busy} onPress={submit} />
    </>
  );
}
