import { numberTrialSchema, type RouteAnswer, routes } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FormField } from '@/components/common/FormField';
import { Notice } from '@/components/common/Notice';
import { SettingRow } from '@/components/common/SettingRow';
import { useApi } from '@/hooks/session/useWorkspace';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { joinFacts } from '@/i18n/direction';

interface NumberTrialProps {
  integrationId: string;
}

/** Shows whom a CRM would name if a number rang. */
export function NumberTrial({ integrationId: id }: NumberTrialProps): ReactElement {
  const { t } = useTranslation('integrations', { keyPrefix: 'trial' });
  const api = useApi();
  const [answer, setAnswer] = useState<RouteAnswer<typeof routes.tryCrm>>();
  const form = useForm({ resolver: zodResolver(numberTrialSchema), defaultValues: { number: '' } });
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    setAnswer(undefined);
    setAnswer(await api.call(routes.tryCrm, { params: { id }, body }));
  });
  return (
    <>
      <FormField
        control={form.control}
        name="number"
        inputMode="tel"
        autoComplete="off"
        label={t('label')}
        hint={t('hint')}
        onSubmitEditing={submit}
      />
      <Button variant="secondary" icon="search-outline" label={t('submit')} busy={busy} onPress={submit} />
      <Notice kind="error" message={failure} />
      <View aria-live="polite">
        <Notice message={answer?.items.length === 0 ? t('nobody') : undefined} />
        {answer?.items.map(({ name, title, company }, index) => (
          <SettingRow
            key={index}
            icon="person-outline"
            label={name}
            detail={joinFacts([title, company].filter((part) => part && part !== name))}
          />
        ))}
      </View>
    </>
  );
}
