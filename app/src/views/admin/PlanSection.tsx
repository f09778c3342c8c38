import { entitlementsOf, type Organisation, planSchema } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { RadioChoices } from '@/components/common/RadioChoices';
import { Section } from '@/components/common/Section';
import { useBilling } from '@/hooks/admin/useBilling';
import { CapacityNote } from '../meetings/CapacityNote';

interface PlanSectionProps {
  organisation: Organisation;
}

/** The three plans, of which picking another buys it. */
export function PlanSection({ organisation }: PlanSectionProps): ReactElement {
  const { t } = useTranslation(['plans', 'account']);
  const { choose, restore, busy, failure } = useBilling(organisation);
  const title = t('account:setUp.plan');
  const options = planSchema.options.map((plan) => ({
    value: plan,
    label: t(`account:setUp.plans.${plan}`),
    detail: t(`details.${plan}`, { count: entitlementsOf({ ...organisation, plan }).limits.meetingParticipants }),
  }));
  return (
    <>
      <Notice title={t('simulatedTitle')} message={t('simulated')} />
      <Section title={title}>
        <RadioChoices
          label={title}
          options={options}
          value={organisation.plan}
          onChange={(plan) => void choose(plan)}
        />
      </Section>
      <CapacityNote />
      <Notice kind="error" message={failure} />
      <Button variant="link" label={t('restore.label')} busy={busy} onPress={restore} />
    </>
  );
}
