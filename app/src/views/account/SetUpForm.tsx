import { planSchema, routes } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EntryForm } from '@/components/account/EntryForm';
import { emailInput, nameInput } from '@/components/account/fieldProps';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { RadioChoices } from '@/components/common/RadioChoices';
import { Section } from '@/components/common/Section';
import { SelectField } from '@/components/common/SelectField';
import { UsualHoursStep } from '@/components/hours/UsualHoursStep';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { setUp } from '@/sync/entry';
import { countryChoices, likelyCountry, localTimeZone, timeZoneChoices } from '@/utils/places';

interface SetUpFormProps {
  serverUrl: string;
  token: string;
}

/** Creates the first organisation and its administrator. */
export function SetUpForm({ serverUrl, token }: SetUpFormProps): ReactElement {
  const { t, i18n } = useTranslation('account');
  const countries = useMemo(() => countryChoices(i18n.language), [i18n.language]);
  const timeZones = useMemo(() => timeZoneChoices(), []);
  const form = useForm({
    resolver: zodResolver(routes.setUp.body),
    defaultValues: {
      token,
      organisation: { name: '', plan: 'premium', country: likelyCountry(), timeZone: localTimeZone() },
      displayName: '',
      email: '',
      password: '',
    },
  });
  const { control } = form;
  const { field: plan } = useController({ control, name: 'organisation.plan' });
  const { field: usualHours } = useController({ control, name: 'usualHours' });
  const { submit, busy, failure } = useSubmit(form, (values) => setUp(serverUrl, values));
  const field = { control, onSubmitEditing: submit };
  const plans = planSchema.options.map((value) => ({
    value,
    label: t(`setUp.plans.${value}`),
    detail: t(`setUp.planDetails.${value}`),
  }));
  return (
    <EntryForm title={t('setUp.title')} intro={t('setUp.intro')}>
      <FormField {...field} name="organisation.name" label={t('setUp.organisation')} autoCapitalize="words" />
      <SelectField control={control} name="organisation.country" label={t('setUp.country')} options={countries} />
      <SelectField control={control} name="organisation.timeZone" label={t('setUp.timeZone')} options={timeZones} />
      <Section title={t('setUp.plan')}>
        <RadioChoices label={t('setUp.plan')} options={plans} value={plan.value} onChange={plan.onChange} />
      </Section>
      <Notice message={t('setUp.simulated')} />
      <UsualHoursStep week={usualHours.value?.shifts} onChange={usualHours.onChange} />
      <Section title={t('setUp.administrator')}>
        <FormField {...field} {...nameInput} name="displayName" label={t('fields.yourName')} />
      </Section>
      <FormField {...field} {...emailInput} name="email" label={t('fields.email')} />
      <NewPasswordField {...field} name="password" />
      <Notice kind="error" message={failure} />
      <Button label={t('setUp.submit')} busy={busy} onPress={submit} />
    </EntryForm>
  );
}
