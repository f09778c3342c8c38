import { routes, type UsualHours, usualHoursSchema } from '@bpc/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { keyOf } from '@/api/queryKeys';
import { FormScroll } from '@/components/common/FormScroll';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { DaysOffEditor } from '@/components/hours/DaysOffEditor';
import { SaveFoot } from '@/components/hours/SaveFoot';
import { WeekEditor } from '@/components/hours/WeekEditor';
import { markSaved, useFollowedForm } from '@/hooks/hours/useFollowedForm';
import { useApi } from '@/hooks/session/useWorkspace';
import { useSubmit } from '@/hooks/shell/useSubmit';
import { notify } from '@/utils/notify';

const resolver = zodResolver(usualHoursSchema);

interface UsualHoursFormProps {
  saved: UsualHours;
}

/** The organisation's usual week and its holidays. */
export function UsualHoursForm({ saved }: UsualHoursFormProps): ReactElement {
  const { t } = useTranslation('hours');
  const api = useApi();
  const queries = useQueryClient();
  const form = useForm({ resolver, defaultValues: saved });
  useFollowedForm(form, saved);
  const { control, formState } = form;
  const shifts = useController({ control, name: 'shifts' }).field;
  const holidays = useController({ control, name: 'holidays' }).field;
  const submission = useSubmit(form, async (body) => {
    queries.setQueryData(keyOf(routes.getUsualHours), await api.call(routes.setUsualHours, { body }));
    markSaved(form, body);
    notify(t('usual.saved'));
  });
  return (
    <>
      <FormScroll>
        <Notice message={t('usual.explained')} />
        <Section title={t('week.title')}>
          <WeekEditor week={shifts.value} onChange={shifts.onChange} />
        </Section>
        <Section title={t('usual.holidays')}>
          <Text variant="small" tone="secondary">
            {t('usual.holidaysDetail')}
          </Text>
          <DaysOffEditor spells={holidays.value ?? []} addLabel={t('usual.addHoliday')} onChange={holidays.onChange} />
        </Section>
      </FormScroll>
      <SaveFoot {...submission} invalid={Object.keys(formState.errors).length > 0} />
    </>
  );
}
