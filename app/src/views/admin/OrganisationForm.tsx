import { countryGaps, type Organisation, routes } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { SelectField } from '@/components/common/SelectField';
import { useApplyOrganisation } from '@/hooks/admin/useApplyOrganisation';
import { useCountries } from '@/hooks/admin/useCountries';
import { useLossWarning } from '@/hooks/admin/useLossWarning';
import { useDiscardGuard } from '@/hooks/rooms/useDiscardGuard';
import { useApi } from '@/hooks/session/useWorkspace';
import { useTimeZones } from '@/hooks/settings/useTimeZones';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { confirm } from '@/stores/confirmStore';
import { notify } from '@/utils/notify';

const resolver = zodResolver(routes.updateOrganisation.body.required());

interface OrganisationFormProps {
  organisation: Organisation;
}

/** The organisation's name, country and time zone. A country that takes something away is asked about first. */
export function OrganisationForm({ organisation }: OrganisationFormProps): ReactElement {
  const { t } = useTranslation(['plans', 'account', 'common']);
  const { name, country, timeZone } = organisation;
  const api = useApi();
  const apply = useApplyOrganisation();
  const lossesOf = useLossWarning(organisation);
  const zones = useTimeZones(timeZone);
  const names = useCountries();
  const countries = useMemo(
    () => [...(names.size > 0 ? names : [[country, country] as const])].map(([value, label]) => ({ value, label })),
    [names, country],
  );
  // Another administrator's change must not undo what is being typed here.
  const form = useForm({ resolver, values: { name, country, timeZone }, resetOptions: { keepDirtyValues: true } });
  const { control } = form;
  const typed = useWatch({ control });
  const chosen = typed.country ?? country;
  const chosenName = names.get(chosen) ?? chosen;
  useDiscardGuard(typed.name !== name || chosen !== country || typed.timeZone !== timeZone);
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    const message = lossesOf({ country: body.country });
    const question = { title: t('change.title', { name: chosenName }), confirmLabel: t('change.confirm') };
    if (message && !(await confirm({ ...question, message, destructive: true }))) return;
    apply(await api.call(routes.updateOrganisation, { body }));
    form.reset(body, { keepDirtyValues: false });
    notify(t('form.saved'));
  });
  const features = countryGaps[chosen]?.map((feature) => t(`features.${feature}`)).join(', ');
  return (
    <>
      <Section title={t('account:settings.organisation')}>
        <FormField
          control={control}
          name="name"
          label={t('account:setUp.organisation')}
          autoCapitalize="words"
          onSubmitEditing={submit}
        />
      </Section>
      <SelectField control={control} name="country" label={t('account:setUp.country')} options={countries} />
      <Notice kind="warning" message={features && t('form.notOffered', { features })} />
      <SelectField control={control} name="timeZone" label={t('account:setUp.timeZone')} options={zones} />
      <Notice kind="error" message={failure} />
      <Button label={t('common:save')} busy={busy} onPress={submit} />
    </>
  );
}
