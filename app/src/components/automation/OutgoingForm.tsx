import { type OutgoingWebhook, outgoingWebhookSchema, type Webhook, type WebhookEvent } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCloseGuard } from '@/hooks/automation/useCloseGuard';
import { useEventLabel } from '@/hooks/automation/useEventLabel';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { addressInput } from '../account/fieldProps';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import * as z from 'zod';

interface OutgoingFormProps {
  offered: readonly WebhookEvent[];
  /** The webhook being changed. Its address is not known here, so a blank one keeps it. */
  saved?: Webhook;
  onSave: (webhook: OutgoingWebhook) => Promise<void>;
}

const addressIfAny = z.string().trim().pipe(z.literal('').or(outgoingWebhookSchema.shape.url));
const resolvers = {
  new: zodResolver(outgoingWebhookSchema),
  saved: zodResolver(outgoingWebhookSchema.extend({ url: addressIfAny })),
};

/** An outgoing webhook's name, address and events. */
export function OutgoingForm({ offered, saved, onSave }: OutgoingFormProps): ReactElement {
  const { t } = useTranslation('automation');
  const labelOf = useEventLabel();
  const form = useForm({
    resolver: resolvers[saved ? 'saved' : 'new'],
    defaultValues: { name: saved?.name ?? '', url: '', events: saved?.events ?? [...offered] },
  });
  useCloseGuard(form.formState.isDirty ? 'form' : undefined);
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
        hint={saved ? t('webhooks.keptAddressHint', { host: saved.host ?? '' }) : t('webhooks.addressHint')}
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
      <Button label={t(saved ? 'webhooks.saveChanges' : 'webhooks.save')} busy={busy} onPress={submit} />
    </>
  );
}
